import { sql, type SQL } from 'drizzle-orm';
import { unseen, type Values } from '../platform/database/statements';
import { searchText } from '../platform/search-text';

const MAX_WORDS = 6;
// Shorter than a trigram, a piece from inside a name cannot be found through the index.
const MIN_INNER_LENGTH = 3;

export function nameWords(typed: string): string[] {
  return searchText(typed).split(' ').filter(Boolean).slice(0, MAX_WORDS);
}

const startOfWord = (word: string): string => `% ${word}%`;

/** For the placeholders of the conditions below, which suit any query with a `search_text`. */
export function nameValues(words: string[]): Values {
  const held = words
    .toSorted((a, b) => b.length - a.length)
    .map((word) => (word.length < MIN_INNER_LENGTH ? startOfWord(word) : `%${word}%`));
  const [longest = '%', second = '%'] = held;
  return { held, longest, second, starts: words.map(startOfWord) };
}

const spaced = sql`(' ' || search_text)`;

/** Every word is in the name or the username, in any order. */
export const nameHolds: SQL = sql`${spaced} like all(${unseen('held', 'text[]')})`;

/** As `nameHolds`, through the index of names, which takes single patterns only. */
export const nameIsIndexed: SQL = sql`${spaced} like ${unseen('longest', 'text')}
  and ${spaced} like ${unseen('second', 'text')} and ${nameHolds}`;

/** The closer match: "ann" in Anna, not in Joanna. */
export const nameStartsWith: SQL = sql`${spaced} like all(${unseen('starts', 'text[]')})`;
