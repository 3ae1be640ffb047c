import { and, eq, isNull } from 'drizzle-orm';
import type { users } from '../accounts/tables';
import { timeZoneAt } from '../places/time-zone';
import { nearestTown } from '../places/towns';
import type { Db } from '../platform/database';
import { stays } from './tables';

const TOWN_REACH_KM = 30;
const toQuarterDegree = (degrees: number): number => Math.round(degrees * 4) / 4;

/** Call it with every change of a profile. Searches read the town's centre, never the home itself. */
export async function placeHome(tx: Db, user: typeof users.$inferSelect): Promise<void> {
  const { id: userId, homeLat, homeLon } = user;
  await tx.delete(stays).where(and(eq(stays.userId, userId), isNull(stays.endOn)));
  if (!user.findableNearHome || homeLat === null || homeLon === null) return;
  const { lat, lon } = nearestTown({ lat: homeLat, lon: homeLon }, TOWN_REACH_KM) ?? {
    lat: toQuarterDegree(homeLat),
    lon: toQuarterDegree(homeLon),
  };
  await tx
    .insert(stays)
    .values({ userId, placeName: '', lat, lon, timeZone: timeZoneAt({ lat, lon }) });
}
