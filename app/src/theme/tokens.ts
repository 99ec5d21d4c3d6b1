import type { Mood } from '@entretempo/domain';
import palette from './palette.json';

export type ColorToken = keyof typeof palette.light;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = keyof typeof palette;

export const PALETTES: Record<ColorScheme, Colors> = palette;

/** A text colour with a tint on which it keeps a contrast of at least 4.5. */
export type Tone = 'primary' | 'alert' | 'watch' | 'success' | 'info' | 'subtle';

// Tailwind finds class names by scanning the source, so each is written in full.
export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  alert: 'bg-alert-tint',
  watch: 'bg-watch-tint',
  success: 'bg-success-tint',
  info: 'bg-info-tint',
  subtle: 'bg-muted',
};

export const CARD_SHADOW = { boxShadow: '0 4px 14px rgba(10, 22, 40, 0.05)' };
export const NARROW_BREAKPOINT = 360;
export const WIDE_BREAKPOINT = 1000;

export function getMoodColor(colors: Colors, mood: Mood): string {
  return colors[`mood-${mood}`];
}
