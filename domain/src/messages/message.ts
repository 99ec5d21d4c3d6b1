import type { Instant } from '../dates';
import { normalizeLine } from '../text';

export type MessageKind = 'text' | 'encouragement';

export interface OutgoingMessage {
  link_id: string;
  sender_id: string;
  recipient_id: string;
  kind: MessageKind;
  body: string;
}

export interface Message extends OutgoingMessage {
  created_at: Instant;
  read_at: Instant | null;
}

const PREVIEW_LENGTH = 120;

/** Truncates by code point, so that no surrogate pair is split. */
export function buildMessagePreview(body: string): string {
  return [...normalizeLine(body)].slice(0, PREVIEW_LENGTH).join('');
}
