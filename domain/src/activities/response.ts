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

/** Combines drafts that two devices wrote independently. No text is dropped. */
export function mergeAnswers(older: Answers, newer: Answers): Answers {
  const merged = { ...older };
  for (const [itemId, answer] of Object.entries(newer)) {
    const olderAnswer = older[itemId] ?? null;
    merged[itemId] =
      typeof answer === 'string' && typeof olderAnswer === 'string'
        ? mergeTexts(olderAnswer, answer)
        : (answer ?? olderAnswer);
  }
  return merged;
}

export function countBlankAnswers(items: readonly ActivityItem[], answers: Answers): number {
  return Object.values(sanitizeAnswers(items, answers)).filter(
    (answer) => answer === null || (Array.isArray(answer) && answer.length === 0),
  ).length;
}

export function hasOverlongAnswer(answers: Answers): boolean {
  return Object.values(answers).some(
    (answer) => typeof answer === 'string' && countCharacters(answer) > LIMITS.textAnswer,
  );
}
