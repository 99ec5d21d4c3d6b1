import {
  countDaysBetween,
  parseLocalDate,
  toLocalDate,
  type Instant,
  type Language,
  type LocalDate,
} from '@entretempo/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { I18n } from 'i18n-js';
import { pickTranslation } from './catalog';
import { MESSAGES, type MessageKey } from './messages';

const DATE_PATTERNS = {
  short: { en: 'MMM d', pt: 'd MMM' },
  full: { en: 'MMM d, yyyy', pt: 'd MMM yyyy' },
  weekday: { en: 'EEEE, MMMM d', pt: "EEEE, d 'de' MMMM" },
  weekdayInitial: { en: 'EEEEE', pt: 'EEEEE' },
  month: { en: 'MMMM yyyy', pt: "MMMM 'de' yyyy" },
};
const DATE_LOCALES = { en: enUS, pt: ptBR };
const RELATIVE_DAY_KEYS: Record<number, MessageKey> = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

export interface Translator {
  language: Language;
  t(key: MessageKey, values?: Record<string, string | number>): string;
  formatDate(date: LocalDate, pattern?: keyof typeof DATE_PATTERNS): string;
  /** Returns "Today", "Yesterday" or "Tomorrow", or the date, with its year when it is distant. */
  formatDay(date: LocalDate, today: LocalDate): string;
  formatClockTime(instant: Instant): string;
  formatInstant(instant: Instant, today: LocalDate): string;
  formatDecimal(value: number): string;
  formatDuration(durationMs: number): string;
}

function createTranslator(language: Language): Translator {
  const phrases = Object.fromEntries(
    Object.entries(MESSAGES).map(([key, pair]) => [key, pickTranslation(pair, language)]),
  );
  // Keys are flat and contain dots, so the scope separator must be another character.
  const i18n = new I18n({ [language]: phrases }, { locale: language, defaultSeparator: '|' });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const translator: Translator = {
    language,
    t: (key, values) => i18n.t(key, values),
    formatDate: (date, pattern = 'short') => {
      const text = format(parseLocalDate(date), DATE_PATTERNS[pattern][language], {
        locale: DATE_LOCALES[language],
      });
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    formatDay: (date, today) => {
      const dayOffset = countDaysBetween(today, date);
      const relativeKey = RELATIVE_DAY_KEYS[dayOffset];
      return relativeKey
        ? i18n.t(relativeKey)
        : translator.formatDate(date, Math.abs(dayOffset) > 180 ? 'full' : 'short');
    },
    formatClockTime: (instant) => format(instant, 'HH:mm'),
    formatInstant: (instant, today) =>
      `${translator.formatDay(toLocalDate(instant), today)}, ${translator.formatClockTime(instant)}`,
    formatDecimal: (value) => decimalFormat.format(value),
    formatDuration: (durationMs) => {
      const seconds = Math.floor(durationMs / 1000);
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  };
  return translator;
}

const translators: Partial<Record<Language, Translator>> = {};

/** Built on first use, so that start-up pays for one language only. */
export function getTranslator(language: Language): Translator {
  translators[language] ??= createTranslator(language);
  return translators[language];
}
