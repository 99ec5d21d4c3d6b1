import type { Instant } from '../dates';

export const GAMES = ['memory', 'stroop', 'sequence'] as const;
export type Game = (typeof GAMES)[number];

export interface GameResult {
  score: number;
  duration_ms: number;
}

export interface GameSessionEntry extends GameResult {
  patient_id: string;
  link_id: string | null;
  game: Game;
  utc_offset_minutes: number;
  played_at: Instant;
}

export interface GameSession extends GameSessionEntry {
  received_at: Instant;
}
