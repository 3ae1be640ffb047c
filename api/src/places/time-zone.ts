import lookUpZone from '@photostructure/tz-lookup';

export function timeZoneAt({ lat, lon }: { lat: number; lon: number }): string {
  return lookUpZone(lat, lon);
}
