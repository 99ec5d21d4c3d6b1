import { randomUUID } from 'node:crypto';
import { afterEach, vi } from 'vitest';
import { TEST_PASSWORD } from '../../dev/environment';
import * as functions from '../../functions/src/coreFunctions';
import { deliverDueMail } from '../../functions/src/mail/deliverMail';
import { getReference } from '../../functions/src/platform/documents';
import { auth } from '../../functions/src/platform/firebase';

// Runs the functions in this process, against the emulators, so that tests control the clock.

afterEach(() => void vi.useRealTimers());

export function setClock(time) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(time) });
  return Date.now();
}

/** `caller` is null, or `{ id, email, claims?, forwardedFor? }`. */
export function callAs(caller, name, data) {
  const token = caller && {
    uid: caller.id,
    email: caller.email,
    auth_time: Math.floor(Date.now() / 1000),
    firebase: { sign_in_provider: 'password' },
    ...caller.claims,
  };
  return functions[name].run({
    data,
    auth: caller ? { uid: caller.id, token } : undefined,
    rawRequest: { get: () => caller?.forwardedFor ?? randomUUID() },
  });
}

/** Resolves to "ok" or to the refusal code. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.details?.code ?? Promise.reject(error),
  );
}

export function countOutcomes(outcomes) {
  return Object.fromEntries(
    Object.entries(Object.groupBy(outcomes, String)).map(([outcome, group]) => [
      outcome,
      group.length,
    ]),
  );
}

/** Performs `write` and returns a function that delivers its event to a trigger, any number of times. */
export async function captureEvent(triggerName, { collection, id }, write) {
  const before = await getReference(collection, id).get();
  await write();
  const after = await getReference(collection, id).get();
  return () =>
    functions[triggerName].run({
      params: { id },
      data: triggerName.endsWith('Created') ? after : { before, after },
    });
}

export async function createLogin() {
  const { uid, email } = await auth.createUser({
    email: `${randomUUID()}@entretempo.test`,
    password: TEST_PASSWORD,
  });
  return { id: uid, email };
}

/** Delivers the due mail, or fails to, and returns what was sent to `address`. */
export async function collectMail(address, { isSmtpDown = false } = {}) {
  const sent = [];
  async function send(to, content) {
    if (isSmtpDown) throw Object.assign(new Error('Connection refused'), { code: 'ECONNREFUSED' });
    sent.push({ to, ...content, code: /^[A-Z0-9]{6,8}$/m.exec(content.text)[0] });
  }
  await deliverDueMail({ mailer: { send }, appUrl: 'https://app.example.com' }, Date.now());
  return sent.filter((mail) => mail.to === address);
}
