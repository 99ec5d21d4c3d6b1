import { FUNCTIONS_REGION } from '@entretempo/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import { createTriggerOptions } from '../platform/triggers';
import { deliverDueMail, deliverMail } from './deliverMail';
import type { MailServices } from './mailer';

/** `getServices` is a function because parameter values are readable only during an invocation. */
export function createMailFunctions(
  getServices: () => MailServices,
  secrets: ScheduleOptions['secrets'],
): Record<'onMailQueued' | 'retryMail', unknown> {
  return {
    onMailQueued: onDocumentCreated(
      { ...createTriggerOptions('mailQueue'), secrets },
      ({ params }) => deliverMail(params.id, getServices(), Date.now()),
    ),
    retryMail: onSchedule(
      { schedule: '* * * * *', region: FUNCTIONS_REGION, secrets },
      async () => {
        await deliverDueMail(getServices(), Date.now());
      },
    ),
  };
}
