import {
  parseLocalDate,
  RESET_CODE_LIFETIME_MINUTES,
  type CareLink,
  type Language,
} from '@entretempo/domain';
import { getDateInZone } from '../platform/timeZones';

export interface MailCopy {
  language: Language;
  subject: string;
  heading: string;
  introduction: string;
  code: string;
  action?: { label: string; url: string };
  closing: string;
}

export const FOOTER_COPY: Record<Language, { tagline: string; disclaimer: string }> = {
  pt: {
    tagline: 'O cuidado continua entre as sessões.',
    disclaimer:
      'O Entretempo é uma ferramenta complementar. Ele não substitui o atendimento psicológico, psiquiátrico ou médico.',
  },
  en: {
    tagline: 'Care continues between sessions.',
    disclaimer:
      'Entretempo is a complementary tool. It does not replace psychological, psychiatric or medical care.',
  },
};

export function buildInviteCopy(language: Language, link: CareLink, appUrl: string): MailCopy {
  const code = link.invite_code;
  const url = new URL(`/invite?code=${code}`, appUrl).href;
  const sender = `${link.psychologist_name} (CRP ${link.psychologist_crp})`;
  const expiryDate = parseLocalDate(
    getDateInZone(link.expires_at, link.time_zone),
  ).toLocaleDateString(language, { day: 'numeric', month: 'long' });
  const copyByLanguage = {
    pt: {
      subject: 'Seu convite para o Entretempo',
      heading: `Olá, ${link.patient_name}`,
      introduction: `${sender} convidou você para o Entretempo. Use este código para criar sua conta:`,
      action: { label: 'Aceitar convite', url },
      closing: `O código pode ser usado uma vez e expira em ${expiryDate}. Se você já tem conta, entre e use o código em Ajustes. Se não esperava este convite, ignore este e-mail.`,
    },
    en: {
      subject: 'Your invitation to Entretempo',
      heading: `Hello, ${link.patient_name}`,
      introduction: `${sender} invited you to Entretempo. Use this code to create your account:`,
      action: { label: 'Accept invitation', url },
      closing: `The code works once and expires on ${expiryDate}. If you already have an account, sign in and enter it in Settings. If you were not expecting this invitation, ignore this e-mail.`,
    },
  };
  return { language, code, ...copyByLanguage[language] };
}

export function buildResetCopy(language: Language, code: string): MailCopy {
  const copyByLanguage = {
    pt: {
      subject: 'Seu código para redefinir a senha',
      heading: 'Redefina sua senha',
      introduction: 'Digite este código no Entretempo para escolher uma nova senha:',
      closing: `O código vale por ${RESET_CODE_LIFETIME_MINUTES} minutos. Não o compartilhe. Se você não fez este pedido, ignore este e-mail: sua senha continua a mesma.`,
    },
    en: {
      subject: 'Your password reset code',
      heading: 'Reset your password',
      introduction: 'Enter this code in Entretempo to choose a new password:',
      closing: `The code is valid for ${RESET_CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this e-mail: your password stays the same.`,
    },
  };
  return { language, code, ...copyByLanguage[language] };
}
