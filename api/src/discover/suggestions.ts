import { setImmediate } from 'node:timers/promises';
import type { Suggestions } from '@dive/core/discover';
import { sql, type SQL } from 'drizzle-orm';
import { activities } from '../activities/tables';
import { searchPlaces } from '../places/search';
import { nearestTown } from '../places/towns';
import type { Context } from '../platform/context';
import { jsonRows, type Db } from '../platform/database';
import { given, run, type Values } from '../platform/database/statements';
import { searchText } from '../platform/search-text';
import { sites } from '../sites/tables';
import { isActivity, isSite } from './tables';
import { mendedReadings } from './typos';
import { hasWords, nextFew, wordsOf, wordValues } from './words';

type Listed = Omit<Suggestions, 'places'>;

interface Matches extends Pick<Listed, 'activities'> {
  sites: Omit<Listed['sites'][number], 'area'>[];
}

const PER_GROUP = 5;
const perGroup = sql.raw(`${PER_GROUP}`);

const startsAsTyped = sql`starts_with(words, ' ' || ${given('typed', 'text')})`;

function matchingSites(wordCount: number): SQL {
  return sql`(with matching as materialized (select id, words from listings where ${isSite} and ${hasWords(wordCount)})
    select id, row_number() over (order by ${startsAsTyped} desc, length(words), words) as place
    from (select * from matching limit 200) some_of_them order by place limit ${perGroup}) best`;
}

/** Common words are found among the next few activities, and only rarer ones through the index. */
function matchingActivities(wordCount: number): SQL {
  const matches = sql`${hasWords(wordCount)} and coalesce(end_at > ${given('now', 'timestamptz')}, false)`;
  return sql`(with soon as (
      select id, start_at, words from ${nextFew} where ${matches} limit ${perGroup}
    ), anywhere as materialized (select id, start_at, words from listings where ${isActivity} and ${matches})
    select id, row_number() over (order by ${startsAsTyped} desc, start_at) as place from (
      select distinct on (words) * from (
        select * from soon union all
        (select * from anywhere where (select count(*) from soon) < ${perGroup} limit 100)
      ) candidates order by words, start_at
    ) each_once order by place limit ${perGroup}) best`;
}

function bestMatches(wordCount: number): SQL<Matches> {
  const { id, type, title, placeName, startAt, timeZone, lat, lon } = activities;
  const bestSites = jsonRows(
    { id: sites.id, name: sites.name, lat: sites.lat, lon: sites.lon },
    sql`from ${matchingSites(wordCount)} join ${sites} using (id) order by place`,
  );
  const bestActivities = jsonRows(
    { id, type, title, placeName, startAt, timeZone, lat, lon },
    sql`from ${matchingActivities(wordCount)} join ${activities} using (id) order by place`,
  );
  return sql`json_build_object('sites', ${bestSites}, 'activities', ${bestActivities})`;
}

async function findListed(db: Db, words: string[], values: Values): Promise<Listed> {
  const wordCount = Math.min(words.length, 2);
  const found = await run(
    db,
    `suggestions_${wordCount}`,
    () => bestMatches(wordCount),
    values,
    wordValues(words),
  );
  const named = found.sites.map((site) => ({ ...site, area: nearestTown(site)?.label ?? null }));
  return { sites: named, activities: found.activities };
}

const isEmpty = (found: Listed): boolean => found.sites.length + found.activities.length === 0;

async function suggestListed({ db, now }: Context, q: string): Promise<Listed> {
  const values = { typed: searchText(q), now: now() };
  if (values.typed.length < 2) return { sites: [], activities: [] };
  const words = wordsOf(q);
  const asTyped = await findListed(db, words, values);
  if (!isEmpty(asTyped)) return asTyped;
  for (const reading of await mendedReadings(db, words)) {
    const mended = await findListed(db, reading, values);
    if (!isEmpty(mended)) return mended;
  }
  return asTyped;
}

export async function suggest(context: Context, q: string): Promise<Suggestions> {
  // Places are searched in this process, once the database has been set to work.
  const [listed, places] = await Promise.all([
    suggestListed(context, q),
    setImmediate().then(() => searchPlaces(q, PER_GROUP)),
  ]);
  return { places, ...listed };
}
