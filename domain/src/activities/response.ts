import type { Instant } from '../dates';
import { LIMITS, SCALE_MAXIMUM } from '../input/limits';
import { mergeTexts, type Revisioned } from '../revisions';
import { countCharacters, normalizeText } from '../text';
import type { ActivityItem } from './template';

/** Text, a scale value, or the indexes of the checked options. Null is a cleared answer. */
export type Answer = string | number | number[] | null;

/** Keyed by item id. */
export type Answers = Record<string, Answer>;

/** `withheld` is a submission that arrived after its assignment was cancelled. */
export type ResponseState = 'draft' | 'submitted' | 'withheld';

/** Readable only by the patient. Its id is the assignment id. */
export interface ResponseEntry extends Revisioned {
  patient_id: string;
  state: ResponseState;
  answers: Answers;
  utc_offset_minutes: number;
}

export interface ActivityResponse extends ResponseEntry {
  received_at: Instant;
}

function sanitizeAnswer(item: ActivityItem, answer: Answer | undefined): Answer {
  switch (item.type) {
    case 'text':
      return typeof answer === 'string' ? normalizeText(answer) || null : null;
    case 'scale':
      return typeof answer === 'number' && answer >= 0 && answer <= SCALE_MAXIMUM ? answer : null;
    case 'checklist':
      return Array.isArray(answer)
        ? [...item.options.keys()].filter((index) => answer.includes(index))
        : [];
  }
}

/** Returns exactly one answer per item, of that item's type. */
export function sanitizeAnswers(items: readonly ActivityItem[], answers: Answers): Answers {
  return Object.fromEntries(items.map((item) => [item.id, sanitizeAnswer(item, answers[item.id])]));
}

/** Keeps each text as typed, trailing space included, unless only its stored form fits the limit. */
export function sanitizeDraftAnswers(items: readonly ActivityItem[], answers: Answers): Answers {
  const typedTexts = Object.entries(answers).filter(
    ([, answer]) => typeof answer === 'string' && answer.length <= LIMITS.textAnswer,
  );
  return { ...sanitizeAnswers(items, answers), ...Object.fromEntries(typedTexts) };
}

function isBlankAnswer(answer: Answer): boolean {
  return answer === null || (Array.isArray(answer) && answer.length === 0);
}

function mergeAnswer(older: Answer | undefined, newer: Answer): Answer {
  if (typeof older === 'string' && typeof newer === 'string')
    return mergeTexts(normalizeText(older), normalizeText(newer));
  return isBlankAnswer(newer) ? (older ?? newer) : newer;
}

/** Combines drafts that two devices wrote independently. No text is dropped. */
export function mergeAnswers(older: Answers, newer: Answers): Answers {
  const merged = { ...older };
  for (const [itemId, answer] of Object.entries(newer))
    merged[itemId] = mergeAnswer(older[itemId], answer);
  return merged;
}

export function countBlankAnswers(items: readonly ActivityItem[], answers: Answers): number {
  return Object.values(sanitizeAnswers(items, answers)).filter(isBlankAnswer).length;
}

export function hasOverlongAnswer(answers: Answers): boolean {
  return Object.values(answers).some(
    (answer) => typeof answer === 'string' && countCharacters(answer) > LIMITS.textAnswer,
  );
}
