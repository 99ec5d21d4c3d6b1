import { z } from 'zod';
import { RECURRENCES } from '../activities/assignment';
import {
  documentIdField,
  emailField,
  languageField,
  newPasswordField,
  resetCodeField,
  timeZoneField,
} from '../input/fields';
import {
  inviteRedemptionSchema,
  inviteSchema,
  patientDetailsSchema,
  psychologistDetailsSchema,
} from '../input/forms';
import { LIMITS } from '../input/limits';

/** Long enough to erase a large practice. */
export const CALLABLE_TIMEOUT_SECONDS = 300;

const deviceFields = { language: languageField, timeZone: timeZoneField };

/** An idempotency key: a repeated call with the same value has no further effect. */
const requestId = z.uuid();

/** The input schema of each callable function. */
export const CALLABLE_SCHEMAS = {
  completeSignUp: z.discriminatedUnion('role', [
    patientDetailsSchema.extend(deviceFields).strict(),
    psychologistDetailsSchema.extend(deviceFields).strict(),
  ]),
  requestPasswordReset: z.strictObject({ requestId, email: emailField, language: languageField }),
  verifyResetCode: z.strictObject({ email: emailField, code: resetCodeField }),
  finishPasswordReset: z.strictObject({ password: newPasswordField }),
  eraseAccount: z.strictObject({}),
  createInvite: inviteSchema.extend({ requestId }).strict(),
  resendInvite: z.strictObject({ requestId, linkId: documentIdField }),
  revokeInvite: z.strictObject({ linkId: documentIdField }),
  redeemInvite: inviteRedemptionSchema.strict(),
  archiveLink: z.strictObject({ linkId: documentIdField }),
  assignActivity: z.strictObject({
    requestId,
    templateId: documentIdField,
    linkIds: z.array(documentIdField).min(1).max(LIMITS.assigneeCount),
    dueDate: z.iso.date(),
    recurrence: z.enum(RECURRENCES),
  }),
  cancelAssignment: z.strictObject({ assignmentId: documentIdField }),
  stopSeries: z.strictObject({ seriesId: documentIdField }),
  markMessagesRead: z.strictObject({ lastSeenMessageId: documentIdField }),
};

export type CallableName = keyof typeof CALLABLE_SCHEMAS;
export type CallableInput<N extends CallableName> = z.output<(typeof CALLABLE_SCHEMAS)[N]>;

interface CallableResults {
  createInvite: { linkId: string; code: string };
  verifyResetCode: { customToken: string };
}

export type CallableResult<N extends CallableName> = N extends keyof CallableResults
  ? CallableResults[N]
  : void;
