import { distanceKm, type Position } from '@dive/core/geo';
import { currentLanguage } from '@/lib/i18n';

export const RADII_KM = [25, 50, 100, 250, 500, 1000];

const formats = new Map<string, Intl.NumberFormat>();

/** "9 km" or "1,250 km". Nothing finer: an origin is a town's centre or a rounded position. */
export function formatKm(km: number): string {
  const language = currentLanguage();
  const format = formats.get(language) ?? new Intl.NumberFormat(language);
  formats.set(language, format);
  return km < 1 ? '< 1 km' : `${format.format(Math.round(km))} km`;
}

/** How far a position is from the origin, in words; nothing without an origin. */
export function wordDistance(origin: Position | null, to: Position): string | undefined {
  return origin ? formatKm(distanceKm(origin, to)) : undefined;
}
