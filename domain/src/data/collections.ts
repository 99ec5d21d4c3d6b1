import type { CareLink } from '../accounts/careLink';
import type { User } from '../accounts/user';
import type { Assignment } from '../activities/assignment';
import type { ActivityResponse } from '../activities/response';
import type { ActivityTemplate } from '../activities/template';
import type { CheckIn } from '../checkIns/checkIn';
import type { Alert } from '../followUp/episodes';
import type { Summary } from '../followUp/summary';
import type { Timeline } from '../followUp/timeline';
import type { GameSession } from '../games/gameSession';
import type { Message } from '../messages/message';
import type { ClinicalNote, NoteVersion } from '../notes/clinicalNote';
import type { Achievement } from '../progress/achievements';
import type { Progress } from '../progress/progress';
import type { QueuedMail, RateLimitSlot, ResetCode } from './serverDocuments';

/** Maps each Firestore collection to its document type. */
export interface Documents {
  users: User;
  careLinks: CareLink;
  checkIns: CheckIn;
  gameSessions: GameSession;
  templates: ActivityTemplate;
  assignments: Assignment;
  responses: ActivityResponse;
  messages: Message;
  achievements: Achievement;
  progress: Progress;
  clinicalNotes: ClinicalNote;
  noteVersions: NoteVersion;
  summaries: Summary;
  timelines: Timeline;
  alerts: Alert;
  resetCodes: ResetCode;
  rateLimits: RateLimitSlot;
  mailQueue: QueuedMail;
}

export type CollectionName = keyof Documents;

/** A document as read, with its id. */
export type Stored<T> = T & { id: string };

export type StoredDocument<C extends CollectionName> = Stored<Documents[C]>;
