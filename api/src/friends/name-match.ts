import { and, like, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { searchText } from '../platform/search-text';

const MAX_WORDS = 6;
// Shorter than a trigram, a piece from inside a name cannot be found through the index.
const MIN_INNER_LENGTH = 3;

export function nameWords(typed: string): string[] {
  return searchText(typed).split(' ').filter(Boolean).slice(0, MAX_WORDS);
}

function startsAWord(word: string): SQL | undefined {
  return or(like(users.searchText, `${word}%`), like(users.searchText, `% ${word}%`));
}

/** For a query on `users`: every word is in the name or the username, in any order. */
export function nameHolds(words: string[]): SQL {
  const tests = words.map((word) =>
    word.length < MIN_INNER_LENGTH ? startsAWord(word) : like(users.searchText, `%${word}%`),
  );
  return and(...tests) ?? sql`true`;
}

/** As `nameHolds`, for divers who are looked up by key: `is true` keeps the planner off the name index. */
export function nameHoldsByKey(words: string[]): SQL {
  return sql`(${nameHolds(words)}) is true`;
}

/** The closer match: "ann" in Anna, not in Joanna. */
export function nameStartsWith(words: string[]): SQL {
  return and(...words.map(startsAWord)) ?? sql`true`;
}
