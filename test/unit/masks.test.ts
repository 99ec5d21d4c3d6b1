import { extractDigits, normalizePhone } from '@entretempo/domain';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { formatCpf, formatCrp, formatPhone, formatTaxId } from '../../app/src/i18n/masks';

// The mask library also exports components, and React Native does not load in Node.
vi.mock('react-native', () => ({}));

const CASES = [
  [formatCpf, '52998224725', '529.982.247-25'],
  [formatCpf, '529.982.247-25', '529.982.247-25'],
  [formatTaxId, '11222333000181', '11.222.333/0001-81'],
  [formatTaxId, '12abc34501de35', '12.ABC.345/01DE-35'],
  [formatCrp, '061234', '06/1234'],
  [formatCrp, 'CRP 6/12345', '06/12345'],
  [formatPhone, '+55 11 98765-4321', '(11) 98765-4321'],
  [formatPhone, '011 3333-4444', '(11) 3333-4444'],
  [formatPhone, '55987654321', '(55) 98765-4321'],
].map(([mask, input, expected]) => ({ mask, input, expected }));

test.each(CASES)('pasting $input shows $expected', ({ mask, input, expected }) => {
  expect(mask(input)).toBe(expected);
});

test.each(CASES)('typing $input shows $expected', ({ mask, input, expected }) => {
  expect([...input].reduce((text, key) => mask(text + key), '')).toBe(expected);
});

test('the CPF mask never drops a digit', () => {
  return fc.assert(
    fc.property(fc.stringMatching(/^[\d .-]{0,20}$/), (text) => {
      expect(extractDigits(formatCpf(text))).toBe(extractDigits(text));
    }),
  );
});

test('an overlong phone number is not cut into a valid one', () => {
  expect(normalizePhone(formatPhone('119876543210'))).toBeNull();
});
