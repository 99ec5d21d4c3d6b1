import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@entretempo/domain';
import { beforeEach, expect, test } from 'vitest';
import { getResetCodeId } from '../../functions/src/passwordReset/resetCodes';
import { callAs, collectMail, countOutcomes, getOutcome, setClock } from '../support/functionCalls';
import { readDocument, seedUser } from '../support/scenario';

let user;
beforeEach(async () => {
  user = await seedUser('psychologist', { language: 'en' });
});

const requestReset = (email = user.email) =>
  callAs(null, 'requestPasswordReset', { requestId: randomUUID(), email, language: 'pt' });
const verifyCode = (code, email = user.email) => callAs(null, 'verifyResetCode', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode() {
  await requestReset();
  return (await collectMail(user.email))[0].code;
}

async function openResetSession(code) {
  const { customToken } = await verifyCode(code);
  const { claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
  return { ...user, claims: { ...claims, firebase: { sign_in_provider: 'custom' } } };
}

const finishReset = (session, password = 'newpassword1') =>
  getOutcome(callAs(session, 'finishPasswordReset', { password }));

test("the e-mail is in the account's language", async () => {
  await requestReset();
  expect((await collectMail(user.email))[0].subject).toBe('Your password reset code');
});

test('overlapping retries of one request queue one e-mail', async () => {
  const input = { requestId: randomUUID(), email: user.email, language: 'pt' };
  await Promise.all([1, 2].map(() => callAs(null, 'requestPasswordReset', input)));
  expect(await collectMail(user.email)).toHaveLength(1);
});

test('the code is stored only as a hash', async () => {
  const code = await requestCode();
  const stored = await readDocument('resetCodes', getResetCodeId(user.email));
  expect(stored.code_hash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(stored)).not.toContain(code);
});

test('of 30 simultaneous guesses, five are checked and the right code is then locked', async () => {
  const code = await requestCode();
  const outcomes = await Promise.all(
    Array.from({ length: 30 }, () => getOutcome(verifyCode(getWrongCode(code)))),
  );
  expect(countOutcomes(outcomes)).toEqual({ reset_code_wrong: 4, reset_code_locked: 26 });
  expect(await getOutcome(verifyCode(code))).toBe('reset_code_locked');
});

test('the right code works on the fifth attempt, and again after a dropped connection', async () => {
  const code = await requestCode();
  for (let attempt = 0; attempt < 4; attempt += 1) await getOutcome(verifyCode(getWrongCode(code)));
  expect([await getOutcome(verifyCode(code)), await getOutcome(verifyCode(code))]).toEqual([
    'ok',
    'ok',
  ]);
});

test('of 10 simultaneous requests, three are accepted', async () => {
  expect(
    countOutcomes(await Promise.all(Array.from({ length: 10 }, () => getOutcome(requestReset())))),
  ).toEqual({ ok: 3, reset_rate_limited: 7 });
});

test('the request limit is a sliding hour', async () => {
  const start = setClock('2027-03-01T10:50Z');
  for (let request = 0; request < 3; request += 1) await requestReset();
  setClock(start + HOUR_MS - 1);
  expect(await getOutcome(requestReset())).toBe('reset_rate_limited');
  setClock(start + HOUR_MS);
  expect(await getOutcome(requestReset())).toBe('ok');
});

test('a code expires after 15 minutes', async () => {
  const code = await requestCode();
  setClock(Date.now() + 15 * MINUTE_MS);
  expect(await getOutcome(verifyCode(code))).toBe('reset_code_expired');
});

test('a weak password does not use up the code', async () => {
  const session = await openResetSession(await requestCode());
  expect([await finishReset(session, 'weak'), await finishReset(session)]).toEqual([
    'invalid_input',
    'ok',
  ]);
});

test('a code changes the password once, also under simultaneous requests', async () => {
  const session = await openResetSession(await requestCode());
  expect(countOutcomes(await Promise.all([finishReset(session), finishReset(session)]))).toEqual({
    ok: 1,
    reset_code_expired: 1,
  });
});

test('an ordinary session cannot finish a reset', async () => {
  await requestCode();
  expect(await finishReset(user)).toBe('reset_code_expired');
});

test('a token from before the reset can no longer call functions', async () => {
  const earlierSession = { ...user, claims: { auth_time: Math.floor(Date.now() / 1000) - 5 } };
  await finishReset(await openResetSession(await requestCode()));
  expect(await getOutcome(callAs(earlierSession, 'stopSeries', { seriesId: 'any' }))).toBe(
    'session_expired',
  );
});

test('an unknown address gets the same replies and lock-outs, and no e-mail', async () => {
  async function recordReplies(email) {
    const replies = [await getOutcome(verifyCode('000000', email))];
    for (let request = 0; request < 4; request += 1)
      replies.push(await getOutcome(requestReset(email)));
    const mails = await collectMail(email);
    for (let attempt = 0; attempt < 6; attempt += 1)
      replies.push(await getOutcome(verifyCode(getWrongCode(mails[0]?.code), email)));
    return { replies, mailCount: mails.length };
  }
  const known = await recordReplies(user.email);
  expect(await recordReplies('nobody@entretempo.test')).toEqual({
    replies: known.replies,
    mailCount: 0,
  });
});
