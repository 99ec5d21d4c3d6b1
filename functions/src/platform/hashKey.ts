import { hash } from 'node:crypto';

/** Derives a fixed-length document id that does not contain `parts` in clear text. */
export function hashKey(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts)).slice(0, 32);
}
