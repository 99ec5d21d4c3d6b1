type Phrase = string | { one: string; other: string };

/** Both languages of a message stand together, so neither can be missing. */
export type Catalog = Record<string, [english: Phrase, portuguese: Phrase]>;
