import { randomUUID } from 'node:crypto';
import type { Instant, QueuedMail } from '@entretempo/domain';
import type { Writer } from '../platform/documents';

export function enqueueMail(
  writer: Writer,
  mail: Omit<QueuedMail, 'attempt_count' | 'next_attempt_at'>,
  now: Instant,
): void {
  writer.set('mailQueue', randomUUID(), { ...mail, attempt_count: 0, next_attempt_at: now });
}
