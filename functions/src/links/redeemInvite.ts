import { AppError } from '@entretempo/domain';
import { defineCallable } from '../platform/callables';
import { readDocument, runTransaction } from '../platform/documents';
import { activateInvite, findRedeemableInvite } from './inviteRedemption';

export const redeemInvite = defineCallable(
  'redeemInvite',
  ['patient'],
  async ({ inviteCode }, context) => {
    const { user, now } = context;
    const linkId = await findRedeemableInvite(inviteCode, user.id, context);

    await runTransaction(async (transaction, writer) => {
      const patient = await readDocument('users', user.id, transaction);
      if (patient?.deleted_at !== null) throw new AppError('session_expired');
      if (patient.active_link_id === linkId) return;
      if (patient.active_link_id !== null) throw new AppError('already_linked');

      await activateInvite({ transaction, writer }, linkId, patient, now);
      writer.update('users', user.id, { active_link_id: linkId, sharing_accepted_at: now });
    });
  },
);
