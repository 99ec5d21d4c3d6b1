import {
  extractAlphanumerics,
  extractCrpDigits,
  extractDigits,
  extractPhoneDigits,
  extractTaxId,
  hasForeignCountryCode,
} from '@entretempo/domain';
import { mask } from 'react-native-mask-text';

/** Formats partial or complete input for display. */
export type Mask = (text: string) => string;

const CPF_PATTERN = '999.999.999-99';

/** Keeps surplus characters, so that overlong input is refused rather than cut to a valid value. */
function applyPattern(characters: string, pattern: string): string {
  const capacity = pattern.replace(/[^9S]/g, '').length;
  return characters === ''
    ? ''
    : mask(characters.slice(0, capacity), pattern) + characters.slice(capacity);
}

export function formatCpf(text: string): string {
  return applyPattern(extractDigits(text), CPF_PATTERN);
}

export function formatTaxId(text: string): string {
  const characters = extractTaxId(text);
  return applyPattern(
    characters,
    /^\d{0,11}$/.test(characters) ? CPF_PATTERN : 'SS.SSS.SSS/SSSS-SS',
  );
}

export function formatCrp(text: string): string {
  return applyPattern(extractCrpDigits(text), '99/999999');
}

export function formatPhone(text: string): string {
  // Also covers "+" and "+5" on the way to "+55".
  if (hasForeignCountryCode(text)) return text;
  const digits = extractPhoneDigits(text);
  const isLandline = digits.length <= 10 && digits[2] !== '9';
  return applyPattern(digits, isLandline ? '(99) 9999-9999' : '(99) 99999-9999');
}

export function formatInviteCode(text: string): string {
  return extractAlphanumerics(text);
}

/** Returns the index in `formatted` that is followed by as many letters and digits as `textAfterCaret`. */
export function findCaretIndex(formatted: string, textAfterCaret: string): number {
  const positions = [...formatted.matchAll(/[0-9A-Z]/g)].map((match) => match.index + 1);
  return positions[positions.length - extractAlphanumerics(textAfterCaret).length - 1] ?? 0;
}
