// C0 controls other than tab and newline, DEL, zero-width space and the byte order mark.
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F\u200B\uFEFF]/g;
// eslint-disable-next-line no-control-regex
const LINE_BREAKS = /\r\n?|[\u000B\u000C]/g;

/** Returns multi-line text in its stored form: NFC, `\n` line breaks, trimmed. */
export function normalizeText(text: string): string {
  return text.replace(LINE_BREAKS, '\n').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}

/** Like `normalizeText`, with each whitespace run collapsed to one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts UTF-16 code units of the stored form, the unit of `size()` in Firestore rules. */
export function countCharacters(text: string): number {
  return normalizeText(text).length;
}

/** Removes case and diacritics, so that "joao" equals "João". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

const APOSTROPHES = /['’`´]/g;
const TERM_SEPARATORS = /[\s.,;:!?"“”()-]+/;

/** Returns a predicate that accepts text containing every term of `query`, in any order. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const terms = foldText(normalizeText(query)).replace(APOSTROPHES, '').split(TERM_SEPARATORS);
  return (text) => {
    const foldedText = foldText(text).replace(APOSTROPHES, '');
    return terms.every((term) => foldedText.includes(term));
  };
}

const HONORIFIC = /^(dra?|sra?|psic?|profa?)\.?$/i;

function splitName(name: string): string[] {
  const words = name.split(' ');
  return words.length > 1 && HONORIFIC.test(words[0] ?? '') ? words.slice(1) : words;
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? name;
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = splitName(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
