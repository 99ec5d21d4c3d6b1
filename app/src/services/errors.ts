import { isErrorCode, type ErrorCode } from '@entretempo/domain';
import pTimeout, { TimeoutError } from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Keyed by SDK error code without its `auth/` or `functions/` prefix. */
const SDK_ERROR_CODES: Record<string, ErrorCode> = {
  'network-request-failed': 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  // Callables report a network failure as `internal`.
  internal: 'unreachable',
  'permission-denied': 'not_allowed',
  unauthenticated: 'session_expired',
  'user-token-expired': 'session_expired',
  'requires-recent-login': 'session_expired',
  'invalid-credential': 'wrong_credentials',
  'wrong-password': 'wrong_credentials',
  'user-not-found': 'wrong_credentials',
  'user-disabled': 'not_allowed',
  'email-already-in-use': 'email_in_use',
  'weak-password': 'weak_password',
  'password-does-not-meet-requirements': 'weak_password',
  'too-many-requests': 'rate_limited',
  'invalid-argument': 'invalid_input',
};

/** Maps any thrown value to the code whose message the user sees. */
export function toErrorCode(error: unknown): ErrorCode {
  if (error instanceof TimeoutError) return 'unreachable';
  const { code, details } = Object(error) as { code?: unknown; details?: { code?: unknown } };
  const appCode = details?.code ?? code;
  if (isErrorCode(appCode)) return appCode;
  return SDK_ERROR_CODES[String(code).replace(/^\w+\//, '')] ?? 'unexpected';
}

export function withTimeout<T>(request: Promise<T>): Promise<T> {
  return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
}
