import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { searchText } from '../platform/search-text';
import { knownWords, listings } from './tables';

/** Takes the text's words out of those that typos are mended to, unless a listing still has them. */
export async function forgetWords(db: Db, text: string): Promise<void> {
  for (const word of new Set(searchText(text).match(/\S{3,}/g))) {
    const isUnused = sql`not exists (select from ${listings}
      where ${listings.words} like ${`% ${word}%`} and ${listings.words} || ' ' like ${`% ${word} %`})`;
    await db.delete(knownWords).where(and(eq(knownWords.word, word), isUnused));
  }
}
