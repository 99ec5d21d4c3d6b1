import {
  countCharacters,
  createTextMatcher,
  emailField,
  getInitials,
  nameField,
  newPasswordField,
  normalizeClockTime,
  normalizeCpf,
  normalizeInviteCode,
  normalizePhone,
  normalizeText,
} from '@entretempo/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

function appendCpfCheckDigit(digits) {
  const sum = digits.reduce(
    (total, digit, index) => total + digit * (digits.length + 1 - index),
    0,
  );
  return [...digits, ((sum * 10) % 11) % 10];
}

const validCpf = fc
  .array(fc.nat(9), { minLength: 9, maxLength: 9 })
  .filter((digits) => new Set(digits).size > 1)
  .map((digits) => appendCpfCheckDigit(appendCpfCheckDigit(digits)));

test('a valid CPF is accepted with any separator', () => {
  return fc.assert(
    fc.property(validCpf, fc.constantFrom('', ' ', '.', '-', '\u00a0'), (digits, separator) => {
      expect(normalizeCpf(digits.join(separator))).toBe(digits.join(''));
    }),
  );
});

test('a CPF with a changed check digit is refused', () => {
  return fc.assert(
    fc.property(validCpf, fc.integer({ min: 1, max: 9 }), (digits, offset) => {
      expect(normalizeCpf(digits.with(10, (digits[10] + offset) % 10).join(''))).toBeNull();
    }),
  );
});

test('a phone number is the same with any dialling prefix', () => {
  return fc.assert(
    fc.property(
      fc.stringMatching(/^[1-9]{2}9?[2-9]\d{7}$/),
      fc.constantFrom('', '0', '+55 ', '55', '0055', '(+55) '),
      (phone, prefix) => {
        expect(normalizePhone(prefix + phone)).toBe(phone);
      },
    ),
  );
});

test('a foreign number is not read as a Brazilian one', () => {
  expect(normalizePhone('+1 415 555 0134')).toBeNull();
});

test('an invite code is accepted in any case, with spaces or hyphens', () => {
  expect(normalizeInviteCode(' acde-23 45\n')).toBe('ACDE2345');
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailField.parse(' \u200bAna.Souza@Example.COM ')).toBe('ana.souza@example.com');
});

test('a name becomes a single line', () => {
  expect(nameField.parse('  Ana \r\n Souza\t')).toBe('Ana Souza');
});

test.each([
  ['abcdefg1', true],
  ['abcdef1', false],
  ['abcdefgh', false],
  ['12345678', false],
])('password %s is valid: %s', (password, isValid) => {
  expect(newPasswordField.safeParse(password).success).toBe(isValid);
});

test.each([
  ['8', '08:00'],
  ['20', '20:00'],
  ['830', '08:30'],
  ['2030', '20:30'],
  ['20h', '20:00'],
  ['8h30', '08:30'],
  [' 8:30 PM', '20:30'],
  ['12am', '00:00'],
  ['24:00', null],
  ['8:60', null],
  ['', null],
])('clock time %j is %s', (text, expected) => expect(normalizeClockTime(text)).toBe(expected));

test('normalizeText is idempotent, so the form and the server count the same text', () => {
  return fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
  );
});

test('a decomposed accent counts as one character', () => {
  expect(countCharacters('na\u0303o')).toBe(3);
});

test.each([
  ['joao', 'João Costa'],
  ['COSTA  joão', 'João Costa'],
  ['davila', 'Ana D’Ávila'],
  ['costa, joao', 'João Costa'],
])('search %j finds %j', (query, text) => {
  expect(createTextMatcher(query)(text)).toBe(true);
});

test('search requires every term', () => {
  expect(createTextMatcher('joao lima')('João Costa')).toBe(false);
});

test('initials skip an honorific', () => {
  expect(getInitials('Dra. Helena da Silva Prado')).toBe('HP');
});
