import { defineCallable } from '../platform/callables';
import { runTransaction } from '../platform/documents';
import { readUnredeemedInvite } from './readUnredeemedInvite';

export const revokeInvite = defineCallable(
  'revokeInvite',
  ['psychologist'],
  ({ linkId }, { user }) =>
    runTransaction(async (transaction, writer) => {
      await readUnredeemedInvite(transaction, linkId, user.id);
      // Only the code remains, so that its holder gets a specific message.
      writer.update('careLinks', linkId, {
        status: 'revoked',
        patient_name: null,
        patient_email: null,
        invite_email: null,
      });
    }),
);
