import type {
  CheckInEntry,
  ErrorCode,
  GameSessionEntry,
  Instant,
  NoteVersion,
  ResponseEntry,
} from '@entretempo/domain';

interface OutboxPayloads {
  checkIn: CheckInEntry;
  response: ResponseEntry;
  gameSession: GameSessionEntry;
  noteVersion: NoteVersion;
}

export type OutboxKind = keyof OutboxPayloads;

/** A record to send. `id` is its Firestore document id. */
export type OutboxEntry<K extends OutboxKind = OutboxKind> = {
  [Kind in K]: { kind: Kind; id: string; payload: OutboxPayloads[Kind] };
}[K];

export type SyncState = 'pending' | 'synced' | 'refused';

export interface SyncStatus {
  state: SyncState;
  /** The reason, when `state` is `refused`. */
  errorCode: ErrorCode | null;
  changedAt: Instant;
}

/** `revision` is unique per save, so an acknowledgement cannot clear a newer edit. */
export type OutboxRecord<K extends OutboxKind = OutboxKind> = OutboxEntry<K> &
  SyncStatus & { revision: number };
