import { sql, type SQL } from 'drizzle-orm';
import { given, unseen, type Values } from '../platform/database/statements';
import { searchText } from '../platform/search-text';
import { isActivity } from './tables';

/** The distinct words of what was typed, longest first. */
export function wordsOf(typed: string): string[] {
  return [...new Set(searchText(typed).split(' '))].sort((a, b) => b.length - a.length);
}

// One or two letters match the start of a word only. Text with no letter or digit matches nothing.
function patternOf(word: string): string {
  if (word === '') return '%  nothing%';
  return word.length < 3 ? `% ${word}%` : `%${word}%`;
}

/** The values for `hasWords`. */
export function wordValues(words: string[]): Values {
  const patterns = words.map(patternOf);
  return { longest: patterns[0], second: patterns[1] ?? null, patterns };
}

/** The trigram index cannot serve `like all`, so the two longest words lead the way to it. */
export function hasWords(wordCount: number, value: typeof given = unseen): SQL {
  const leading = sql`words like ${value('longest', 'text')}`;
  if (wordCount === 1) return leading;
  return sql`${leading} and words like ${value('second', 'text')}
    and coalesce(words like all (${given('patterns', 'text[]')}), false)`;
}

/** A sample that costs little to read, and tells a common word from a rare one. */
export const nextFew = sql`(select id, start_at, end_at, category, words from listings
  where ${isActivity} order by start_at, id limit 200) next_few`;
