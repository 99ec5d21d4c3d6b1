import type { Language } from '../accounts/user';
import type { Instant } from '../dates';

/** The latest reset request of one e-mail address. Its id is the hash of the address. */
export interface ResetCode {
  request_id: string;
  /** Null until the e-mail is composed, and forever when the address has no account. */
  code_hash: string | null;
  is_used: boolean;
  expires_at: Instant;
}

/** One consumed unit of a rate limit. */
export interface RateLimitSlot {
  key: string;
  expires_at: Instant;
}

/** The content is composed at delivery, so the queue holds no names or codes. */
export interface QueuedMail {
  kind: 'invite' | 'password_reset';
  to: string;
  language: Language;
  /** The link id of an invite, or the request id of a reset. */
  source_id: string;
  attempt_count: number;
  next_attempt_at: Instant;
}
