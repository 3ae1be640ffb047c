import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { searchText } from '../platform/search-text';
import { isActivity, isSite, knownWords, listings } from './tables';

/** Takes the text's words out of those that typos are mended to, unless a listing still has them. */
export async function forgetWords(db: Db, text: string): Promise<void> {
  for (const word of new Set(searchText(text).match(/\S{3,}/g))) {
    // One question for each kind, since each has an index of its own.
    const isUnused = [isActivity, isSite].map(
      (kind) => sql`not exists (select from ${listings} where ${kind}
      and ${listings.words} like ${`% ${word}%`} and ${listings.words} || ' ' like ${`% ${word} %`})`,
    );
    await db.delete(knownWords).where(and(eq(knownWords.word, word), ...isUnused));
  }
}
