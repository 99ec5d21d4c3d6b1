// Release entry: every function, with mail delivered through the configured SMTP server.
export * from './coreFunctions';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createMailFunctions } from './mail/mailFunctions';
import { createSmtpMailer } from './mail/smtpMailer';

const appUrl = defineString('APP_URL', { description: 'Public address of the web app' });
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of e-mails' });
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');

export const { onMailQueued, retryMail } = createMailFunctions(
  () => ({
    appUrl: appUrl.value(),
    mailer: createSmtpMailer({
      from: mailFrom.value(),
      host: smtpHost.value(),
      port: smtpPort.value(),
      auth: { user: smtpUser.value(), pass: smtpPassword.value() },
      requireTLS: true,
    }),
  }),
  [smtpPassword],
);
