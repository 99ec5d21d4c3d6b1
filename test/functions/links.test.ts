import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@entretempo/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { propagateProfile } from '../../functions/src/accounts/onUserUpdated';
import { runDueJobs } from '../../functions/src/jobs/runHourly';
import { recountActivities } from '../../functions/src/progress/refreshProgress';
import { callAs, collectMail, countOutcomes, getOutcome, setClock } from '../support/functionCalls';
import {
  buildAssignmentRecord,
  getDate,
  readDocument,
  seedCare,
  seedRecord,
  seedUser,
  updateDocument,
} from '../support/scenario';

let care;
let email;
beforeEach(async () => {
  care = await seedCare();
  email = `${randomUUID()}@entretempo.test`;
});

const sendInvite = (overrides = {}, psychologist = care.psychologist) =>
  callAs(psychologist, 'createInvite', {
    requestId: randomUUID(),
    name: 'Ana',
    email,
    ...overrides,
  });
const redeemCode = (inviteCode) =>
  getOutcome(callAs(care.patient, 'redeemInvite', { inviteCode, acceptsSharing: true }));

test.each(['Nowhere/Unknown', 'constructor', '+99:99'])(
  'a link in the time zone %s is archived on the default date',
  async (timeZone) => {
    await updateDocument('careLinks', care.linkId, { time_zone: timeZone });
    await callAs(care.psychologist, 'archiveLink', { linkId: care.linkId });
    expect((await readDocument('careLinks', care.linkId)).archived_on).toBe(getDate());
  },
);

describe('invites', () => {
  test('a retried request yields one code and one e-mail', async () => {
    const requestId = randomUUID();
    const first = await sendInvite({ requestId });
    expect(await sendInvite({ requestId })).toEqual(first);
    expect((await collectMail(email)).map((mail) => mail.code)).toEqual([first.code]);
  });

  test('a patient cannot invite', async () => {
    expect(await getOutcome(sendInvite({}, care.patient))).toBe('not_allowed');
  });

  test('inviting an own active patient is refused at once', async () => {
    expect(await getOutcome(sendInvite({ email: care.patient.email.toUpperCase() }))).toBe(
      'already_your_patient',
    );
  });

  test("another psychologist's patient can be invited, and redeems only after archiving", async () => {
    const { code } = await sendInvite(
      { email: care.patient.email },
      await seedUser('psychologist'),
    );
    expect(await redeemCode(code)).toBe('already_linked');
    await callAs(care.patient, 'archiveLink', { linkId: care.linkId });
    expect([await redeemCode(code), await redeemCode(code)]).toEqual(['ok', 'ok']);
  });

  test('a revoked invite is neither e-mailed nor redeemable', async () => {
    const { linkId, code } = await sendInvite();
    await callAs(care.psychologist, 'revokeInvite', { linkId });
    expect([await collectMail(email), await redeemCode(code)]).toEqual([[], 'invite_revoked']);
  });

  test('the job expires an invite after 14 days', async () => {
    const { linkId } = await sendInvite();
    await runDueJobs(Date.now() + 14 * DAY_MS);
    expect((await readDocument('careLinks', linkId)).status).toBe('expired');
  });

  test('resending an expired invite replaces its code', async () => {
    const { linkId, code } = await sendInvite();
    setClock(Date.now() + 15 * DAY_MS);
    await callAs(care.psychologist, 'resendInvite', { linkId, requestId: randomUUID() });
    const [mail] = await collectMail(email);
    expect([await redeemCode(code), await redeemCode(mail.code)]).toEqual([
      'invite_unknown',
      'already_linked',
    ]);
  });

  test('an expired invite is not renewed while another to its address is open', async () => {
    const { linkId } = await sendInvite();
    setClock(Date.now() + 15 * DAY_MS);
    await sendInvite();
    expect(
      await getOutcome(
        callAs(care.psychologist, 'resendInvite', { linkId, requestId: randomUUID() }),
      ),
    ).toBe('invite_already_open');
  });

  test('a failed e-mail is visible, and is sent on a later retry', async () => {
    const { linkId } = await sendInvite();
    await collectMail(email, { isSmtpDown: true });
    expect((await readDocument('careLinks', linkId)).mail_status).toBe('failed');

    setClock(Date.now() + 2 * MINUTE_MS);
    expect(await collectMail(email)).toHaveLength(1);
    expect((await readDocument('careLinks', linkId)).mail_status).toBe('sent');
  });

  test('simultaneous deliveries send one e-mail', async () => {
    await sendInvite();
    expect(
      (await Promise.all([collectMail(email), collectMail(email), collectMail(email)])).flat(),
    ).toHaveLength(1);
  });

  test('a psychologist can send 60 a day', async () => {
    const outcomes = [];
    for (let index = 0; index < 61; index += 1)
      outcomes.push(await getOutcome(sendInvite({ email: `${index}${email}` })));
    expect(countOutcomes(outcomes)).toEqual({ ok: 60, rate_limited: 1 });
  });
});

describe('archiving', () => {
  test('cancels open assignments and ends their series', async () => {
    const { id } = await seedRecord(
      buildAssignmentRecord(care, getDate(1), { recurrence: 'daily' }),
    );
    await callAs(care.psychologist, 'archiveLink', { linkId: care.linkId });
    expect(await readDocument('assignments', id)).toMatchObject({
      status: 'cancelled',
      is_series_head: false,
    });
  });

  test('keeps missed activities in adherence and in the completion rate', async () => {
    await seedRecord(buildAssignmentRecord(care, getDate(-2), { status: 'overdue' }));
    await callAs(care.patient, 'archiveLink', { linkId: care.linkId });
    await recountActivities(care.patient.id, Date.now());
    expect((await readDocument('summaries', care.linkId)).indicators.adherenceTerms.dueCount).toBe(
      1,
    );
    expect((await readDocument('progress', care.patient.id)).overdue_activity_count).toBe(1);
  });

  test('takes the summary off the dashboard and closes its episodes', async () => {
    await runDueJobs(Date.now());
    await callAs(care.psychologist, 'archiveLink', { linkId: care.linkId });
    expect(await readDocument('summaries', care.linkId)).toMatchObject({
      status: 'archived',
      episodes: [],
      episode_count: 1,
    });
  });
});

test.each(['archiveLink', 'revokeInvite'])(
  '%s refuses a psychologist outside the link',
  async (name) => {
    expect(
      await getOutcome(callAs(await seedUser('psychologist'), name, { linkId: care.linkId })),
    ).toBe('not_allowed');
  },
);

describe('profile changes', () => {
  async function renameUser(user) {
    await updateDocument('users', user.id, { name: 'Novo Nome' });
    await propagateProfile(user.id, Date.now());
    return readDocument('careLinks', care.linkId);
  }

  test.each(['patient', 'psychologist'])("a %s's new name reaches the link", async (role) => {
    expect((await renameUser(care[role]))[`${role}_name`]).toBe('Novo Nome');
  });

  test("a patient's new name does not reach a former psychologist", async () => {
    await callAs(care.patient, 'archiveLink', { linkId: care.linkId });
    expect((await renameUser(care.patient)).patient_name).toBe(care.patient.name);
  });
});
