import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { MINUTE_MS, selectMailTo } from '@entretempo/domain';
import { expect, onTestFinished, test } from 'vitest';
import { getPorts, LOOPBACK_HOST } from '../../dev/environment';
import { deliverDueMail } from '../../functions/src/mail/deliverMail';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { callAs } from '../support/functionCalls';
import { runQuery, seedUser } from '../support/scenario';

const INBOX_PORT = getPorts(Number(process.env.ENTRETEMPO_PORT)).smtp;

async function queueResetMail() {
  const { email } = await seedUser('patient');
  await callAs(null, 'requestPasswordReset', { requestId: randomUUID(), email, language: 'pt' });
  return email;
}

/** Returns how many e-mails to `email` are still queued after one delivery attempt. */
async function attemptDelivery(email, { port = INBOX_PORT, requireTLS = false, now = Date.now() }) {
  const mailer = createSmtpMailer({
    from: 'no-reply@entretempo.test',
    host: LOOPBACK_HOST,
    port,
    requireTLS,
  });
  await deliverDueMail({ mailer, appUrl: 'https://app.example.com' }, now);
  return (await runQuery(selectMailTo(email))).length;
}

test('a reset e-mail outlasts an SMTP server that drops the connection', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const email = await queueResetMail();

  expect(await attemptDelivery(email, { port: server.address().port })).toBe(1);
  expect(await attemptDelivery(email, { now: Date.now() + 2 * MINUTE_MS })).toBe(0);
});

test('with TLS required, nothing is sent to a server without it', async () => {
  expect(await attemptDelivery(await queueResetMail(), { requireTLS: true })).toBe(1);
});
