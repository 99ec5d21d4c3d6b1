import type { Language } from '@entretempo/domain';

type Phrase = string | { one: string; other: string };

/** Both languages of a message stand together, so neither can be missing. */
export type TranslationPair<T = string> = [english: T, portuguese: T];

export type Catalog = Record<string, TranslationPair<Phrase>>;

export function pickTranslation<Pair extends TranslationPair<Phrase>>(
  pair: Pair,
  language: Language,
): Pair[number] {
  return pair[language === 'en' ? 0 : 1];
}
