import type { Instant } from '../dates';

export type Role = 'patient' | 'psychologist';
export type Language = 'pt' | 'en';

export interface Contact {
  name: string;
  phone: string;
}

/** The fields of a user document that its owner may change. */
export interface EditableProfile extends Contact {
  language: Language;
  time_zone: string;
  /** `HH:mm` on the device clock. */
  reminder_time: string | null;
  notifications_enabled: boolean;
  push_token: string | null;
  emergency_contact: Contact | null;
}

export interface User extends EditableProfile {
  role: Role;
  email: string;
  cpf: string | null;
  cnpj: string | null;
  crp: string | null;
  active_link_id: string | null;
  disclaimer_accepted_at: Instant;
  sharing_accepted_at: Instant | null;
  password_reset_at: Instant | null;
  created_at: Instant;
  /** When set, the document is a tombstone that holds only this field and `role`. */
  deleted_at: Instant | null;
}

export const RESET_CODE_LIFETIME_MINUTES = 15;
