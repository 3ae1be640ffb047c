import { sql, type SQL } from 'drizzle-orm';
import { jsonRows, type Db } from '../platform/database';
import { run, unseen } from '../platform/database/statements';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MOST_GUESSES = 3;

const isMendable = (word: string): boolean => /^[a-z]{4,24}$/.test(word);

/** What the word would be without one slip, the likelier slips first. */
function withoutOneSlip(word: string): string[] {
  const places = [...word].map((_, at) => ({ before: word.slice(0, at), after: word.slice(at) }));
  const swapped = places.map(({ before, after: [a, b = '', ...rest] }) =>
    [before, b, a, ...rest].join(''),
  );
  const missed = places.flatMap(({ before, after }) => LETTERS.map((l) => before + l + after));
  const added = places.map(({ before, after }) => before + after.slice(1));
  const wrong = places.flatMap(({ before, after }) =>
    LETTERS.map((letter) => before + letter + after.slice(1)),
  );
  return [...new Set([...swapped, ...missed, ...added, ...wrong])];
}

/** The first known word that starts so. Words hold only letters and digits, which sort before "~". */
const completion = (start: SQL): SQL =>
  sql`(select word from known_words where word ~>=~ ${start} and word ~<~ (${start} || '~')
    order by word using ~<~ limit 1)`;

async function guessesFor(db: Db, word: string): Promise<string[]> {
  const rows = await run(
    db,
    'mended_words',
    () =>
      jsonRows(
        { guess: sql<string>`guess` },
        sql`from (
        select guess, place, ${completion(sql`guess`)} as completed
        from string_to_table(${unseen('guesses', 'text')}, ' ') with ordinality guesses (guess, place)
        where ${completion(unseen('word', 'text'))} is null offset 0) tried
        where completed is not null order by completed = guess desc, place limit ${sql.raw(`${MOST_GUESSES}`)}`,
      ),
    { word, guesses: withoutOneSlip(word).join(' ') },
  );
  return rows.map(({ guess }) => guess);
}

/** Other readings of the words, best first: each that no listing knows is replaced by one a slip away. */
export async function mendedReadings(db: Db, words: string[]): Promise<string[][]> {
  const guesses = await Promise.all(
    words.map((word, place) => (place < 4 && isMendable(word) ? guessesFor(db, word) : [])),
  );
  return Array.from({ length: Math.max(...guesses.map(({ length }) => length)) }, (_, rank) =>
    words.map((word, place) => guesses[place]?.[rank] ?? guesses[place]?.[0] ?? word),
  );
}
