import { randomUUID } from 'node:crypto';
import {
  EMPTY_PROGRESS,
  type CareLink,
  type Instant,
  type Role,
  type Stored,
  type User,
} from '@entretempo/domain';
import { buildUser } from '../../functions/src/accounts/completeSignUp';
import { buildInviteLink } from '../../functions/src/links/createInvite';
import { buildIssuedInvite, generateInviteCode } from '../../functions/src/links/inviteCodes';
import { writeLinkActivation } from '../../functions/src/links/inviteRedemption';
import { commitBatch } from '../../functions/src/platform/documents';
import { auth } from '../../functions/src/platform/firebase';
import { TEST_PASSWORD } from '../environment';
import { SAMPLE_TIME_ZONE, type Care } from './records';

const SIGN_UP_DETAILS = {
  patient: {
    role: 'patient',
    name: 'Paula Teste',
    cpf: '52998224725',
    inviteCode: '',
    acceptsSharing: true,
  },
  psychologist: {
    role: 'psychologist',
    name: 'Sofia Teste',
    taxId: '11222333000181',
    crp: '06/123456',
  },
} as const;

/** Creates a login and its profile, as a finished sign-up leaves them. */
export async function seedUser(role: Role, overrides: Partial<User> = {}): Promise<Stored<User>> {
  const input = {
    ...SIGN_UP_DETAILS[role],
    phone: '11900000000',
    acceptsDisclaimer: true,
    language: 'pt',
    timeZone: SAMPLE_TIME_ZONE,
  } as const;
  const user = { ...buildUser(input, `${randomUUID()}@entretempo.test`, Date.now()), ...overrides };

  const { uid } = await auth.createUser({ email: user.email, password: TEST_PASSWORD });
  await auth.setCustomUserClaims(uid, { role });
  await commitBatch((writer) => {
    writer.set('users', uid, user);
    if (role === 'patient') writer.set('progress', uid, EMPTY_PROGRESS);
  });
  return { ...user, id: uid };
}

export async function seedInvite(
  psychologist: Stored<User>,
  { name, email }: Pick<User, 'name' | 'email'>,
  invitedAt: Instant,
): Promise<Stored<CareLink>> {
  const id = randomUUID();
  const link: CareLink = {
    ...buildInviteLink(
      psychologist,
      { name, email, requestId: id },
      buildIssuedInvite(generateInviteCode(), invitedAt),
    ),
    mail_status: 'sent',
  };
  await commitBatch((writer) => writer.set('careLinks', id, link));
  return { ...link, id };
}

export async function seedLink(
  psychologist: Stored<User>,
  patient: Stored<User>,
  linkedAt: Instant,
): Promise<Care> {
  const invite = await seedInvite(psychologist, patient, linkedAt);
  await commitBatch((writer) => {
    writeLinkActivation(writer, invite, patient, linkedAt);
    writer.update('users', patient.id, { active_link_id: invite.id });
  });
  return { psychologist, patient: { ...patient, active_link_id: invite.id }, linkId: invite.id };
}
