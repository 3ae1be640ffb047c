import type { Position } from '@dive/core/geo';
import { eq } from 'drizzle-orm';
import { found, type Db } from '../platform/database';
import { sites } from './tables';

/** Every site is public, so the only refusal is a 404. */
export async function requireSite(db: Db, id: string): Promise<Position> {
  return found(
    await db.select({ lat: sites.lat, lon: sites.lon }).from(sites).where(eq(sites.id, id)),
  );
}
