import { DAY_MS } from '@entretempo/domain';
import { expect, test } from 'vitest';
import { auth } from '../../functions/src/platform/firebase';
import { callAs, countOutcomes, createLogin, getOutcome, setClock } from '../support/functionCalls';
import { readDocument, seedInvite, seedUser } from '../support/scenario';

const DETAILS = {
  name: ' Ana  Souza ',
  phone: '+55 11 98765-4321',
  acceptsDisclaimer: true,
  language: 'pt',
  timeZone: 'America/Manaus',
};
const PSYCHOLOGIST = {
  ...DETAILS,
  role: 'psychologist',
  taxId: '12.abc.345/01de-35',
  crp: '6/12345',
};
const PATIENT = { ...DETAILS, role: 'patient', cpf: '529.982.247-25', acceptsSharing: true };

const psychologist = await seedUser('psychologist');
const createInvite = (invitedAt = Date.now()) =>
  seedInvite(psychologist, { name: 'Ana', email: 'ana@entretempo.test' }, invitedAt);
const signUpPatient = (login, inviteCode) =>
  getOutcome(callAs(login, 'completeSignUp', { ...PATIENT, inviteCode }));

test('a psychologist is stored in normalised form, with the role claim', async () => {
  const login = await createLogin();
  await callAs(login, 'completeSignUp', PSYCHOLOGIST);
  expect(await readDocument('users', login.id)).toMatchObject({
    role: 'psychologist',
    name: 'Ana Souza',
    phone: '11987654321',
    cpf: null,
    cnpj: '12ABC34501DE35',
    crp: '06/12345',
  });
  expect((await auth.getUser(login.id)).customClaims).toEqual({ role: 'psychologist' });
});

test('a session revoked before sign-up was finished cannot use the new account', async () => {
  const login = await createLogin();
  const revokedSession = { ...login, claims: { auth_time: Math.floor(Date.now() / 1000) } };
  setClock(Date.now() + 5000);
  await auth.revokeRefreshTokens(login.id);
  await callAs(login, 'completeSignUp', PSYCHOLOGIST);
  expect(await getOutcome(callAs(revokedSession, 'revokeInvite', { linkId: 'any' }))).toBe(
    'session_expired',
  );
});

test.each([
  { taxId: '529.982.247-26' },
  { crp: '06/123' },
  { acceptsDisclaimer: false },
  { role: 'admin' },
  { plan: 'premium' },
])('sign-up with %j is refused', async (changes) => {
  expect(
    await getOutcome(
      callAs(await createLogin(), 'completeSignUp', { ...PSYCHOLOGIST, ...changes }),
    ),
  ).toBe('invalid_input');
});

test('simultaneous sign-ups with one code yield exactly one link', async () => {
  const invite = await createInvite();
  const logins = await Promise.all(Array.from({ length: 5 }, createLogin));

  const outcomes = await Promise.all(
    logins.map((login) => signUpPatient(login, invite.invite_code)),
  );

  const users = (await Promise.all(logins.map((login) => readDocument('users', login.id)))).filter(
    Boolean,
  );
  expect(countOutcomes(outcomes)).toEqual({ ok: 1, invite_used: 4 });
  expect(users.map((user) => user.id)).toEqual([
    (await readDocument('careLinks', invite.id)).patient_id,
  ]);
});

test('an expired code is refused even before the job has run', async () => {
  expect(
    await signUpPatient(
      await createLogin(),
      (await createInvite(Date.now() - 14 * DAY_MS)).invite_code,
    ),
  ).toBe('invite_expired');
});

test('a refused sign-up can be corrected on the same login', async () => {
  const login = await createLogin();
  expect([
    await signUpPatient(login, 'AAAAAAAA'),
    await signUpPatient(login, (await createInvite()).invite_code),
  ]).toEqual(['invite_unknown', 'ok']);
});

test('repeating an interrupted sign-up restores the claim', async () => {
  const [login, { invite_code: code }] = [await createLogin(), await createInvite()];
  await signUpPatient(login, code);
  await auth.setCustomUserClaims(login.id, null);
  await signUpPatient(login, code);
  expect((await auth.getUser(login.id)).customClaims).toEqual({ role: 'patient' });
});

test('an existing patient cannot sign up as a psychologist', async () => {
  expect(await getOutcome(callAs(await seedUser('patient'), 'completeSignUp', PSYCHOLOGIST))).toBe(
    'email_in_use',
  );
});

test('an existing patient who signs up with a new code is told, not silently signed in', async () => {
  expect(await signUpPatient(await seedUser('patient'), (await createInvite()).invite_code)).toBe(
    'email_in_use',
  );
});

test('after ten wrong codes, a login is refused even a right one', async () => {
  const login = await createLogin();
  for (let guess = 0; guess < 10; guess += 1) await signUpPatient(login, 'AAAAAAAA');
  expect(await signUpPatient(login, (await createInvite()).invite_code)).toBe('rate_limited');
});

test('guesses are limited per address across logins and forged header prefixes', async () => {
  const outcomes = [];
  for (let guess = 0; guess < 31; guess += 1) {
    outcomes.push(
      await signUpPatient(
        { ...(await createLogin()), forwardedFor: `forged-${guess}, real-address` },
        'AAAAAAAA',
      ),
    );
  }
  expect(countOutcomes(outcomes)).toEqual({ invite_unknown: 30, rate_limited: 1 });
});
