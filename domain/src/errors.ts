export const ERROR_CODES = [
  'unreachable',
  'unexpected',
  'not_allowed',
  'session_expired',
  'invalid_input',
  'rate_limited',
  'storage_failed',
  'wrong_credentials',
  'weak_password',
  'email_in_use',
  'sign_up_incomplete',
  'invite_unknown',
  'invite_expired',
  'invite_used',
  'invite_revoked',
  'invite_already_open',
  'already_your_patient',
  'already_linked',
  'link_archived',
  'reset_code_wrong',
  'reset_code_expired',
  'reset_code_locked',
  'reset_rate_limited',
  'template_missing',
  'due_date_past',
  'assignment_cancelled',
  'already_submitted',
  'superseded',
  'check_in_locked',
  'too_late',
  'clock_ahead',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. It carries only a code, so it is safe to log and to send to a client. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(`Operation failed with code ${code}`);
    this.name = 'AppError';
    this.code = code;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.includes(value as ErrorCode);
}
