import { extractDigits } from '@entretempo/domain';
import type { TextInputProps } from 'react-native';
import {
  formatCpf,
  formatCrp,
  formatInviteCode,
  formatPhone,
  formatTaxId,
  type Mask,
} from '../../i18n/masks';

/** The keyboard, autofill and mask of each kind of field. */
export const INPUT_PRESETS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: {
    mask: formatPhone,
    autoComplete: 'tel',
    inputMode: 'tel',
    placeholder: '(00) 00000-0000',
  },
  cpf: {
    mask: formatCpf,
    autoComplete: 'off',
    inputMode: 'numeric',
    placeholder: '000.000.000-00',
  },
  // A CNPJ may hold letters, so this needs the full keyboard.
  taxId: { mask: formatTaxId, autoComplete: 'off', autoCapitalize: 'characters' },
  crp: { mask: formatCrp, autoComplete: 'off', inputMode: 'numeric', placeholder: '00/000000' },
  inviteCode: { mask: formatInviteCode, autoComplete: 'off', autoCapitalize: 'characters' },
  resetCode: {
    mask: extractDigits,
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
    placeholder: '000000',
  },
} satisfies Record<string, TextInputProps & { mask?: Mask }>;
