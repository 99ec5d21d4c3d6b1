// Development entry: the release functions, with mail sent to the local inbox.
export * from '../../functions/src/coreFunctions';
import { FUNCTIONS_REGION } from '@entretempo/domain';
import { onRequest } from 'firebase-functions/https';
import { runDueJobs } from '../../functions/src/jobs/runHourly';
import { deliverDueMail } from '../../functions/src/mail/deliverMail';
import { createMailFunctions } from '../../functions/src/mail/mailFunctions';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { getPorts, LOOPBACK_HOST } from '../environment';

const ports = getPorts(Number(process.env.ENTRETEMPO_PORT));

const mailServices = {
  appUrl: `http://localhost:${ports.web}`,
  mailer: createSmtpMailer({
    from: 'no-reply@entretempo.test',
    host: LOOPBACK_HOST,
    port: ports.smtp,
    requireTLS: false,
  }),
};

export const { onMailQueued } = createMailFunctions(() => mailServices, []);

/** Schedules never fire in the emulator. This runs their work at `?now=<epoch ms>`, or at present. */
export const runSchedules = onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
  const now = Number(request.query.now ?? Date.now());
  response.json({
    failureCount: (await runDueJobs(now)) + (await deliverDueMail(mailServices, now)),
  });
});
