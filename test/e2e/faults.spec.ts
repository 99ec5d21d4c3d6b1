import {
  selectActiveSummaries,
  selectInvites,
  selectLinkAssignments,
  selectMessages,
  selectOwnAssignments,
  selectPsychologistRecords,
} from '@entretempo/domain';
import { TEST_PASSWORD } from '../../dev/environment';
import { endLink } from '../../functions/src/links/archiveLink';
import { auth, ignoreMissingUser } from '../../functions/src/platform/firebase';
import {
  buildAssignmentRecord,
  buildTemplateRecord,
  getDate,
  readDocument,
  runQuery,
  seedCare,
  seedInvite,
  seedRecord,
  seedUser,
} from '../support/scenario';
import {
  blockServices,
  clickButton,
  dropNextReply,
  expect,
  expectNoText,
  expectText,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  openTab,
  submitSignIn,
  test,
} from './fixtures';
import { createEmailAddress, getPatientRow, submitPatientSignUp, waitUntilStored } from './flows';

const COMMIT_URL = /documents:commit/;

// `prepare` fills the form; `countEffects` returns how many times the write took effect.
const WRITE_FLOWS = [
  {
    name: 'inviting',
    role: 'psychologist',
    services: ['functions'],
    url: /createInvite/,
    button: 'Send invite',
    prepare: async (page) => {
      await clickButton(page, 'Invite patient');
      await fillFields(page, {
        'Patient’s name': 'Rita',
        'Patient’s e-mail': createEmailAddress(),
      });
    },
    countEffects: async (care) => (await runQuery(selectInvites(care.psychologist.id))).length,
  },
  {
    name: 'assigning',
    role: 'psychologist',
    services: ['functions'],
    url: /assignActivity/,
    button: 'Send to 1 patient',
    prepare: async (page, care) => {
      await seedRecord(buildTemplateRecord(care.psychologist));
      await openTab(page, 'Library');
      await clickButton(page, 'Assign');
      await getCheckbox(page, 'Paula Teste').click();
    },
    countEffects: async (care) => (await runQuery(selectLinkAssignments(care.linkId))).length,
  },
  {
    name: 'saving a template',
    role: 'psychologist',
    services: ['firestore'],
    button: 'Save activity',
    prepare: async (page) => {
      await openTab(page, 'Library');
      await clickButton(page, /Sleep diary/);
    },
    countEffects: async (care) =>
      (await runQuery(selectPsychologistRecords('templates', care.psychologist.id))).length,
  },
  {
    name: 'editing the profile',
    role: 'psychologist',
    services: ['firestore'],
    button: 'Save',
    prepare: async (page) => {
      await page.goto('/settings/profile');
      await getField(page, 'Full name').fill('Sofia Nova');
    },
    countEffects: async (care) =>
      Number((await readDocument('users', care.psychologist.id)).name === 'Sofia Nova'),
  },
  {
    name: 'ending a link',
    role: 'patient',
    services: ['functions'],
    button: 'End link',
    prepare: async (page) => {
      await page.goto('/settings/psychologist');
      await clickButton(page, 'End link');
    },
    countEffects: async (care) =>
      Number((await readDocument('careLinks', care.linkId)).status === 'archived'),
  },
  {
    name: 'redeeming an invite',
    role: 'patient',
    services: ['functions'],
    button: 'Accept invitation',
    prepare: async (page, care) => {
      await endLink(care.linkId, Date.now());
      const invite = await seedInvite(care.psychologist, care.patient, Date.now());
      await page.goto(`/invite?code=${invite.invite_code}`);
      await getCheckbox(page, 'I agree to share').click();
    },
    countEffects: async (care) =>
      (await runQuery(selectActiveSummaries(care.psychologist.id))).length,
  },
  {
    name: 'cancelling an activity',
    role: 'psychologist',
    services: ['functions'],
    button: 'Cancel activity',
    prepare: async (page, care) => {
      await seedRecord(buildAssignmentRecord(care, getDate(1)));
      await getPatientRow(page).click();
      await openTab(page, 'Activities');
      await clickButton(page, 'Cancel activity');
    },
    countEffects: async (care) =>
      (await runQuery(selectOwnAssignments(care.patient.id, ['cancelled']))).length,
  },
  {
    name: 'deleting the account',
    role: 'patient',
    services: ['auth', 'functions'],
    url: /eraseAccount/,
    button: 'Delete permanently',
    prepare: async (page) => {
      await page.goto('/settings/delete-account');
      await clickButton(page, 'Delete my account');
      await getField(page, 'Password').fill(TEST_PASSWORD);
    },
    countEffects: async (care) =>
      Number((await auth.getUser(care.patient.id).catch(ignoreMissingUser)) === null),
  },
];

for (const flow of WRITE_FLOWS) {
  const faults = flow.services.map((service) => [
    `${service} is unreachable`,
    (page) => blockServices(page, [service]),
  ]);
  if (flow.url) faults.push(['the reply is lost', (page) => dropNextReply(page, flow.url)]);

  for (const [faultName, startFault] of faults) {
    test(`${flow.name} takes effect once after a retry when ${faultName}`, async ({
      openDevice,
    }) => {
      const care = await seedCare();
      const page = await openDevice(care[flow.role]);
      await flow.prepare(page, care);
      const endFault = await startFault(page);
      await getButton(page, flow.button).last().click();
      await expectText(page, 'Cannot connect');

      await endFault?.();
      await clickButton(page, 'Try again');
      await expect(getButton(page, flow.button)).toHaveCount(0);
      await expect.poll(() => flow.countEffects(care)).toBe(1);
    });
  }
}

for (const [faultName, startFault] of [
  ['auth is unreachable', (page) => blockServices(page, ['auth'])],
  ['functions is unreachable', (page) => blockServices(page, ['functions'])],
  ['the reply is lost', (page) => dropNextReply(page, /completeSignUp/)],
]) {
  test(`a sign-up is finished by a retry when ${faultName}`, async ({ openDevice }) => {
    const invite = await seedInvite(
      await seedUser('psychologist'),
      { name: 'Paula', email: createEmailAddress() },
      Date.now(),
    );
    const page = await openDevice();
    const endFault = await startFault(page);
    await submitPatientSignUp(page, invite.invite_code);
    await expectText(page, 'Cannot connect');

    await endFault?.();
    await clickButton(page, 'Try again');
    await expectText(page, 'How are you?');
  });
}

test('sign-in says "Cannot connect" when auth is unreachable', async ({ openDevice }) => {
  const page = await openDevice();
  await blockServices(page, ['auth']);
  await clickButton(page, 'Sign in');
  await submitSignIn(page, await seedUser('patient'));
  await expectText(page, 'Cannot connect');
});

test('a slow sign-in shows a spinner and a retry that works', async ({ openDevice }) => {
  const page = await openDevice();
  await page.route(/signInWithPassword/, () => new Promise(() => undefined), { times: 1 });
  await clickButton(page, 'Sign in');
  await submitSignIn(page, await seedUser('patient'));
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await clickButton(page, 'Try again');
  await expectText(page, 'How are you?');
});

test('a failed message is kept through a reload and its retry sends it once', async ({
  openDevice,
}) => {
  const care = await seedCare();
  const page = await openDevice(care.patient);
  await openTab(page, 'Messages');
  await page.route(COMMIT_URL, (route) => route.abort());
  await getField(page, 'Message').fill('Only once');
  await clickButton(page, 'Send');
  await expectText(page, /· Not sent$/);

  await page.unroute(COMMIT_URL);
  await waitUntilStored(page, 'unconfirmedMessages');
  await page.reload();
  await clickButton(page, 'Try again');
  await expectText(page, /· Sent$/);
  await expectNoText(page, /· Not sent$/);
  expect(await runQuery(selectMessages(care.linkId))).toMatchObject([{ body: 'Only once' }]);
});
