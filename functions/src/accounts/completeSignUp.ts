import {
  AppError,
  EMPTY_PROGRESS,
  normalizeCnpj,
  normalizeCpf,
  type CallableInput,
  type Instant,
  type Role,
  type User,
} from '@entretempo/domain';
import type { UserRecord } from 'firebase-admin/auth';
import { activateInvite, findRedeemableInvite } from '../links/inviteRedemption';
import { definePublicCallable, requireSignIn, type CallContext } from '../platform/callables';
import { readDocument, runTransaction } from '../platform/documents';
import { auth, ignoreMissingUser } from '../platform/firebase';

type SignUpInput = CallableInput<'completeSignUp'>;

export function buildUser(input: SignUpInput, email: string, now: Instant): User {
  const isPatient = input.role === 'patient';
  return {
    role: input.role,
    name: input.name,
    email,
    phone: input.phone,
    cpf: isPatient ? input.cpf : normalizeCpf(input.taxId),
    cnpj: isPatient ? null : normalizeCnpj(input.taxId),
    crp: isPatient ? null : input.crp,
    language: input.language,
    time_zone: input.timeZone,
    reminder_time: null,
    notifications_enabled: false,
    push_token: null,
    emergency_contact: null,
    active_link_id: null,
    disclaimer_accepted_at: now,
    sharing_accepted_at: isPatient ? now : null,
    password_reset_at: null,
    created_at: now,
    deleted_at: null,
  };
}

function hasRevokedSessions({ tokensValidAfterTime = '', metadata }: UserRecord): boolean {
  return Date.parse(tokensValidAfterTime) > Date.parse(metadata.creationTime);
}

/** Returns the role of the stored user, which a concurrent call may have created first. */
async function createUser(
  userId: string,
  profile: User,
  input: SignUpInput,
  context: CallContext,
): Promise<Role> {
  const linkId =
    input.role === 'patient' ? await findRedeemableInvite(input.inviteCode, userId, context) : null;
  const user = { ...profile, active_link_id: linkId };

  return runTransaction(async (transaction, writer) => {
    const existingUser = await readDocument('users', userId, transaction);
    if (existingUser) return existingUser.role;
    if (linkId) {
      await activateInvite({ transaction, writer }, linkId, { ...user, id: userId }, context.now);
      writer.set('progress', userId, EMPTY_PROGRESS);
    }
    writer.set('users', userId, user);
    return user.role;
  });
}

/** Distinguishes a retry from a new sign-up, whose invite must not be silently ignored. */
async function isRepeatedSignUp(user: User, input: SignUpInput): Promise<boolean> {
  if (input.role === 'psychologist') return user.crp === input.crp;
  const link = user.active_link_id ? await readDocument('careLinks', user.active_link_id) : null;
  return link?.invite_code === input.inviteCode;
}

/** Idempotent: a repeated call only restores the role claim, and never changes the role. */
export const completeSignUp = definePublicCallable('completeSignUp', async (input, context) => {
  const { userId, signedInAt } = requireSignIn(context.request);
  const [login, existingUser] = await Promise.all([
    auth.getUser(userId).catch(ignoreMissingUser),
    readDocument('users', userId),
  ]);
  if (!login?.email || existingUser?.deleted_at) throw new AppError('session_expired');
  if (existingUser && !(await isRepeatedSignUp(existingUser, input)))
    throw new AppError('email_in_use');

  const profile = {
    ...buildUser(input, login.email, context.now),
    // A reset before sign-up had no profile to stamp, and older ID tokens are still valid.
    password_reset_at: hasRevokedSessions(login) ? signedInAt : null,
  };
  const role = existingUser?.role ?? (await createUser(userId, profile, input, context));
  await auth.setCustomUserClaims(userId, { role });
});
