import { z } from 'zod';
import type { Instant } from '../dates';
import { createLineField, createTextField, reportAs } from '../input/fields';
import { LIMITS } from '../input/limits';
import { normalizeLine } from '../text';

export const ITEM_TYPES = ['text', 'scale', 'checklist'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

const activityItemSchema = z
  .object({
    // Item ids are keys of `answers`. Without "_" they cannot be mistaken for an instant field.
    id: z.string().regex(/^[A-Za-z0-9-]{1,40}$/),
    type: z.enum(ITEM_TYPES),
    prompt: createLineField(LIMITS.activityPrompt),
    options: z
      .array(z.string())
      .transform((options) => options.map(normalizeLine).filter((option) => option !== ''))
      .refine(
        (options) => options.length <= LIMITS.checklistOptionCount,
        reportAs('too_many_options'),
      )
      .refine(
        (options) => options.every((option) => option.length <= LIMITS.checklistOption),
        reportAs('long_option'),
      ),
  })
  .refine((item) => item.type !== 'checklist' || item.options.length > 0, {
    ...reportAs('no_options'),
    path: ['options'],
  });

export const activityContentSchema = z.object({
  title: createLineField(LIMITS.activityTitle),
  instructions: createTextField(LIMITS.activityInstructions),
  items: z
    .array(activityItemSchema)
    .min(1, reportAs('no_items'))
    .max(LIMITS.activityItemCount, reportAs('too_long'))
    .refine((items) => new Set(items.map((item) => item.id)).size === items.length),
});

export type ActivityItem = z.output<typeof activityItemSchema>;
export type ActivityContent = z.output<typeof activityContentSchema>;

export interface ActivityTemplate extends ActivityContent {
  psychologist_id: string;
  updated_at: Instant;
}
