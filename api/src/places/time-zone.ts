import type { Position } from '@dive/core/geo';
import lookUpZone from '@photostructure/tz-lookup';
import { nearestPlace } from './towns';

const NEARBY_KM = 25;
/** Boats keep the time of their port, far beyond territorial waters. */
export const OFFSHORE_KM = 400;

/** The zone map is coarse at borders (it puts Eilat in Jordan), so a place nearby comes first. */
export function timeZoneAt(position: Position): string {
  const mapped = lookUpZone(position.lat, position.lon);
  const isOpenSea = mapped.startsWith('Etc/');
  return nearestPlace(position, isOpenSea ? OFFSHORE_KM : NEARBY_KM)?.timeZone ?? mapped;
}
