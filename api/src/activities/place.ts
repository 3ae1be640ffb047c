import type { ActivityChanges } from '@dive/core/activities';
import { Refusal } from '@dive/core/contract';
import { eq } from 'drizzle-orm';
import { timeZoneAt } from '../places/time-zone';
import type { Db } from '../platform/database';
import { sites } from '../sites/tables';

type Place = Required<Pick<ActivityChanges, 'lat' | 'lon' | 'placeName' | 'timeZone'>>;

async function readSite(db: Db, id: string): Promise<typeof sites.$inferSelect> {
  const [site] = await db.select().from(sites).where(eq(sites.id, id));
  if (!site) throw new Refusal(422, 'unknown_site', { field: 'siteId' });
  return site;
}

/** Fills in what was left out: the meeting point from the site, and the zone from the point. */
export async function completePlace(
  db: Db,
  given: Partial<Place> & { siteId?: string | null },
): Promise<Place> {
  const site = given.siteId ? await readSite(db, given.siteId) : undefined;
  const { lat = site?.lat, lon = site?.lon, placeName = site?.name } = given;
  if (lat === undefined || lon === undefined) {
    throw new Refusal(422, 'place_required', { field: lat === undefined ? 'lat' : 'lon' });
  }
  if (placeName === undefined) throw new Refusal(422, 'place_required', { field: 'placeName' });
  return { lat, lon, placeName, timeZone: given.timeZone ?? timeZoneAt({ lat, lon }) };
}
