import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

// `extract*` keeps the significant characters of partial input, for masks.
// `normalize*` returns the stored form of complete input, or null when it is invalid.

export const INVITE_CODE_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function extractAlphanumerics(text: string): string {
  return text.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

export function extractTaxId(text: string): string {
  return extractAlphanumerics(text.replace(/^\s*(cpf|cnpj)\b/i, ''));
}

export function extractCrpDigits(text: string): string {
  const hasOneDigitRegion = /^\D*[1-9][\s/.-]/.test(text);
  return (hasOneDigitRegion ? '0' : '') + extractDigits(text);
}

export function extractPhoneDigits(text: string): string {
  const digits = extractDigits(text).replace(/^0+/, '');
  // 55 is also an area code, so it is a country code only after "+" or in an overlong number.
  const hasCountryCode = digits.startsWith('55') && (text.includes('+') || digits.length > 11);
  return hasCountryCode ? digits.slice(2).replace(/^0+/, '') : digits;
}

export function hasForeignCountryCode(text: string): boolean {
  return /^\W*\+(?!\W*55)/.test(text);
}

export function normalizeCpf(text: string): string | null {
  const cpf = extractTaxId(text);
  return /^\d{11}$/.test(cpf) && isValidCpf(cpf) ? cpf : null;
}

export function normalizeCnpj(text: string): string | null {
  const cnpj = extractTaxId(text);
  return isValidCnpj(cnpj, { version: 2 }) ? cnpj : null;
}

export function normalizeCrp(text: string): string | null {
  const digits = extractCrpDigits(text);
  return /^\d{6,8}$/.test(digits) ? `${digits.slice(0, 2)}/${digits.slice(2)}` : null;
}

export function normalizePhone(text: string): string | null {
  const digits = extractPhoneDigits(text);
  return !hasForeignCountryCode(text) && /^\d{10,11}$/.test(digits) ? digits : null;
}

export function normalizeInviteCode(text: string): string | null {
  const code = extractAlphanumerics(text);
  return code.length === INVITE_CODE_LENGTH ? code : null;
}

export function normalizeResetCode(text: string): string | null {
  const code = extractDigits(text);
  return code.length === RESET_CODE_LENGTH ? code : null;
}

/** Accepts "8", "830", "8h30", "20:30" and "8:30 pm". Returns `HH:mm`. */
export function normalizeClockTime(text: string): string | null {
  const match = /^(\d{1,2}?)[:h.]?([0-5]\d)?(am|pm)?$/.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  if (typedHour > (meridiem ? 12 : 23)) return null;
  const hour = meridiem ? (typedHour % 12) + (meridiem === 'pm' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
