import { latitude, longitude, Refusal, text, type Page } from '@dive/core/contract';
import { distanceKm, KM_A_DEGREE, type Bounds } from '@dive/core/geo';
import {
  NAMESAKE_KM,
  type NewSite,
  type Site,
  type SiteDetail,
  type siteRoutes,
} from '@dive/core/sites';
import { and, between, eq, gte, like, lte, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { forgetWords } from '../discover/forget-words';
import { nearestTown } from '../places/towns';
import { brokenConstraint, found, readCursor, toPage, type Db } from '../platform/database';
import { searchText } from '../platform/search-text';
import { latestReadings } from './conditions';
import { sites } from './tables';

const NEAR_TOWN_KM = 60;
const MOST_NAMESAKES = 5;
/** Of pg_trgm's measure, from 0 to 1. It lets a typo or an added word through. */
const LIKE_NAME = 0.55;

const siteColumns = {
  id: sites.id,
  name: sites.name,
  lat: sites.lat,
  lon: sites.lon,
  maxDepthM: sites.maxDepthM,
  credit: sites.credit,
  createdBy: sites.createdBy,
};

type Query<R extends { query: z.ZodType }> = z.output<R['query']>;

/** Bounded, since a few scripts grow many times over in Latin letters and an index entry cannot. */
export const siteSearchText = (name: string): string => searchText(name).slice(0, 250);

function within([west, south, east, north]: Bounds): SQL | undefined {
  const joined = west <= east ? and : or;
  return and(between(sites.lat, south, north), joined(gte(sites.lon, west), lte(sites.lon, east)));
}

function named(q: string): SQL | undefined {
  const words = searchText(q);
  if (words === '') return sql`false`;
  return and(...words.split(' ').map((word) => like(sites.searchText, `%${word}%`)));
}

export async function listSites(db: Db, query: Query<typeof siteRoutes.list>): Promise<Page<Site>> {
  const { bounds, q, cursor, limit } = query;
  const after = readCursor(cursor, z.tuple([text(250), latitude, longitude]));
  const order = sql`${sites.searchText}, ${sites.lat}, ${sites.lon}`;
  const rows = await db
    .select({ ...siteColumns, searchText: sites.searchText })
    .from(sites)
    .where(
      and(bounds && within(bounds), q ? named(q) : undefined, after && sql`(${order}) > ${after}`),
    )
    .orderBy(order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.searchText, row.lat, row.lon]);
}

export async function findNamesakes(
  db: Db,
  { name, ...position }: Query<typeof siteRoutes.namesakes>,
): Promise<Page<Site & { distanceKm: number }>> {
  const given = siteSearchText(name);
  const reach = NAMESAKE_KM / KM_A_DEGREE;
  const likeness = sql`greatest(word_similarity(${given}, ${sites.searchText}),
    word_similarity(${sites.searchText}, ${given}))`;
  const eastWest = sql`(180 - abs(180 - abs(${sites.lon} - ${position.lon}))) * cos(radians(${sites.lat}))`;
  const rows = await db
    .select(siteColumns)
    .from(sites)
    .where(
      and(
        between(sites.lat, position.lat - reach, position.lat + reach),
        lte(eastWest, reach),
        gte(likeness, LIKE_NAME),
      ),
    );
  const items = rows
    .map((site) => ({ ...site, distanceKm: distanceKm(position, site) }))
    .filter((site) => site.distanceKm <= NAMESAKE_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return { items: items.slice(0, MOST_NAMESAKES), nextCursor: null };
}

const twinExists = (): Refusal => new Refusal(409, 'site_exists', { field: 'name' });

export async function createSite(db: Db, userId: string, given: NewSite): Promise<Site> {
  const [site] = await db
    .insert(sites)
    .values({ ...given, searchText: siteSearchText(given.name), createdBy: userId })
    .onConflictDoNothing()
    .returning(siteColumns);
  if (!site) throw twinExists();
  return site;
}

export function updateSite(
  db: Db,
  userId: string,
  id: string,
  changes: Partial<NewSite>,
): Promise<Site> {
  return db.transaction(async (tx) => {
    const isThis = eq(sites.id, id);
    const before = found(await tx.select().from(sites).where(isThis).for('no key update'));
    if (before.createdBy !== userId) throw new Refusal(403, 'not_your_site');
    const searchText = siteSearchText(changes.name ?? before.name);
    const after = await tx
      .update(sites)
      .set({ ...changes, searchText })
      .where(isThis)
      .returning(siteColumns)
      .catch((error: unknown) => {
        throw brokenConstraint(error) === 'sites_once' ? twinExists() : error;
      });
    if (searchText !== before.searchText) await forgetWords(tx, before.searchText);
    return found(after);
  });
}

export async function readSite(db: Db, id: string, viewerId: string | null): Promise<SiteDetail> {
  const [rows, latest] = await Promise.all([
    db.select(siteColumns).from(sites).where(eq(sites.id, id)),
    latestReadings(db, id, viewerId),
  ]);
  const site = found(rows);
  return { ...site, latest, near: nearestTown(site, NEAR_TOWN_KM)?.label ?? null };
}
