import { randomUUID } from 'node:crypto';
import {
  drawInteger,
  GAMES,
  HOUR_MS,
  MINUTE_MS,
  shiftDate,
  shuffleItems,
  type ActivityContent,
  type Answers,
  type Instant,
  type LocalDate,
  type Mood,
  type RandomSource,
} from '@entretempo/domain';
import {
  buildAssignmentRecord,
  buildCheckInRecord,
  buildGameRecord,
  buildMessageRecord,
  buildNoteRecords,
  toSampleInstant,
  type Care,
  type SeedRecord,
} from './records';
import {
  ANSWER_SAMPLES,
  CHECK_IN_SAMPLES,
  CONVERSATION_SAMPLE,
  SESSION_NOTE_SAMPLES,
} from './sampleText';

export interface HistoryPlan {
  /** Days since the link began. */
  dayCount: number;
  /** Moods of the latest dates, ending today; "-" is a missed day. */
  recentMoods: string;
  /** Earlier dates draw from these characters at random. */
  usualMoods: string;
  activities: [content: ActivityContent, recurrence: 'daily' | 'weekly', nextDueInDays: number][];
  /** The thread is this prefix of the sample conversation, with its last message unread. */
  messageCount: number;
}

interface HistoryContext extends HistoryPlan {
  care: Care;
  today: LocalDate;
  now: Instant;
  random: RandomSource;
}

function pickItem<T>(items: ArrayLike<T>, random: RandomSource): T {
  return items[drawInteger(random, items.length)] as T;
}

/** Returns every `interval`-th date of the link, from `firstOffset` days after today backwards. */
function listEarlierDates(
  { today, dayCount }: HistoryContext,
  firstOffset: number,
  interval: number,
): LocalDate[] {
  const count = Math.max(0, Math.floor((dayCount + firstOffset) / interval) + 1);
  return Array.from({ length: count }, (_, index) =>
    shiftDate(today, firstOffset - index * interval),
  );
}

function buildCheckIns(context: HistoryContext): SeedRecord[] {
  const { care, now, random } = context;
  return listEarlierDates(context, 0, 1).flatMap((date, daysAgo) => {
    const symbol = context.recentMoods.at(-1 - daysAgo) ?? pickItem(context.usualMoods, random);
    if (symbol === '-') return [];
    const mood = Number(symbol) as Mood;
    const { emotions, notes } = CHECK_IN_SAMPLES[mood];
    const writtenAt = Math.min(
      now,
      toSampleInstant(date, '08:00') + drawInteger(random, 14 * 60) * MINUTE_MS,
    );
    const arrivedLate = daysAgo > 2 && random() < 0.06;
    return buildCheckInRecord(care, date, mood, {
      emotions: shuffleItems(emotions, random).slice(0, 1 + drawInteger(random, 2)),
      intensity: random() < 0.7 ? 4 + drawInteger(random, 6) : null,
      note: mood <= 2 || random() < 0.35 ? pickItem(notes, random) : '',
      updated_at: writtenAt,
      received_at: writtenAt + (arrivedLate ? 20 * HOUR_MS : 0),
    });
  });
}

function buildAnswers({ items }: ActivityContent, random: RandomSource): Answers {
  return Object.fromEntries(
    items.map(({ id, type }, index) => [
      id,
      {
        text: ANSWER_SAMPLES[index % ANSWER_SAMPLES.length] ?? '',
        scale: 3 + drawInteger(random, 6),
        checklist: [1],
      }[type],
    ]),
  );
}

function buildAssignments(context: HistoryContext): SeedRecord[] {
  const { care, today, random } = context;
  return context.activities.flatMap(
    ([{ title, instructions, items }, recurrence, nextDueInDays]) => {
      const series = {
        series_id: randomUUID(),
        template_snapshot: { title, instructions, items },
        recurrence,
      };
      return listEarlierDates(context, nextDueInDays, recurrence === 'daily' ? 1 : 7).map(
        (dueDate) => {
          if (dueDate >= today) return buildAssignmentRecord(care, dueDate, series);
          const submission = {
            status: 'done' as const,
            answers: buildAnswers(series.template_snapshot, random),
            submitted_on: dueDate,
            submitted_at: toSampleInstant(dueDate),
          };
          return buildAssignmentRecord(care, dueDate, {
            ...series,
            is_series_head: false,
            ...(random() < 0.8 ? submission : { status: 'overdue' }),
          });
        },
      );
    },
  );
}

function buildGames(context: HistoryContext): SeedRecord[] {
  const { care, random } = context;
  return listEarlierDates(context, -5, 6).map((date, index) => {
    const game = GAMES[index % GAMES.length];
    const score =
      game === 'sequence' ? pickItem([120, 180, 250, 330], random) : 560 + drawInteger(random, 280);
    return buildGameRecord(care, toSampleInstant(date), {
      game,
      score,
      duration_ms: 35_000 + drawInteger(random, 50_000),
    });
  });
}

function buildConversation({ care, today, random, messageCount }: HistoryContext): SeedRecord[] {
  return CONVERSATION_SAMPLE.slice(0, messageCount).map(([sender, kind, daysAgo, body], index) => {
    const createdAt =
      toSampleInstant(shiftDate(today, -daysAgo), '15:00') +
      index * HOUR_MS +
      drawInteger(random, HOUR_MS);
    return buildMessageRecord(care, sender, body, {
      kind,
      created_at: createdAt,
      read_at: index < messageCount - 1 ? createdAt + MINUTE_MS : null,
    });
  });
}

export function buildHistory(context: HistoryContext): SeedRecord[] {
  const sessionNotes = listEarlierDates(context, -7, 7).flatMap((date) =>
    buildNoteRecords(context.care, date, pickItem(SESSION_NOTE_SAMPLES, context.random)),
  );
  return [
    ...buildCheckIns(context),
    ...buildAssignments(context),
    ...buildGames(context),
    ...buildConversation(context),
    ...sessionNotes,
  ];
}
