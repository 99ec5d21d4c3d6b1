import { z } from 'zod';
import { normalizeLine, normalizeText } from '../text';
import {
  normalizeCnpj,
  normalizeCpf,
  normalizeCrp,
  normalizeInviteCode,
  normalizePhone,
  normalizeResetCode,
} from './identifiers';
import { LIMITS } from './limits';

/** Schema issues carry one of these as their message; the app translates it. */
export type ValidationCode =
  | 'required'
  | 'too_long'
  | 'name'
  | 'email'
  | 'password'
  | 'cpf'
  | 'tax_id'
  | 'crp'
  | 'phone'
  | 'invite_code'
  | 'reset_code'
  | 'acceptance'
  | 'no_items'
  | 'no_options'
  | 'too_many_options'
  | 'long_option';

// The form and the server both parse, so each field's output is also valid input.
type TextField = z.ZodType<string, string>;

export function reportAs(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

function createNormalizedField(
  normalize: (text: string) => string | null,
  code: ValidationCode,
): TextField {
  return z
    .string()
    .trim()
    .min(1, reportAs('required'))
    .transform(normalize)
    .pipe(z.string(reportAs(code)));
}

/** Optional multi-line text. `refine` replaces `max`, which counts code points. */
export function createTextField(maximumLength: number): TextField {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => text.length <= maximumLength, reportAs('too_long'));
}

/** Required single-line text. */
export function createLineField(maximumLength: number): TextField {
  return createTextField(maximumLength)
    .transform(normalizeLine)
    .refine((text) => text !== '', reportAs('required'));
}

export const nameField = createLineField(LIMITS.name).refine(
  (name) => name === '' || /\p{L}/u.test(name),
  reportAs('name'),
);

export const emailField = z
  .string()
  .transform((text) => normalizeLine(text).toLowerCase())
  .refine((text) => text !== '', reportAs('required'))
  .pipe(z.email(reportAs('email')).max(LIMITS.email, reportAs('too_long')));

export const currentPasswordField = z.string().min(1, reportAs('required'));

export const newPasswordField = z
  .string()
  .min(8, reportAs('password'))
  .max(LIMITS.password, reportAs('too_long'))
  .regex(/\p{L}/u, reportAs('password'))
  .regex(/\d/, reportAs('password'));

export const cpfField = createNormalizedField(normalizeCpf, 'cpf');
export const taxIdField = createNormalizedField(
  (text) => normalizeCpf(text) ?? normalizeCnpj(text),
  'tax_id',
);
export const crpField = createNormalizedField(normalizeCrp, 'crp');
export const phoneField = createNormalizedField(normalizePhone, 'phone');
export const inviteCodeField = createNormalizedField(normalizeInviteCode, 'invite_code');
export const resetCodeField = createNormalizedField(normalizeResetCode, 'reset_code');
export const acceptanceField = z
  .boolean()
  .refine((isAccepted): boolean => isAccepted, reportAs('acceptance'));
export const languageField = z.enum(['pt', 'en']);
export const timeZoneField = z.string().regex(/^[\w/+:-]{1,64}$/);

/** Excludes "/", so a caller cannot address another path. */
export const documentIdField = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
