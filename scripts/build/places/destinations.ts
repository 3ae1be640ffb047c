import { readFileSync } from 'node:fs';
import { latitude, longitude, queryNumber } from '@dive/core/contract';
import { distanceKm } from '@dive/core/geo';
import { DESTINATION_KINDS } from '@dive/core/places';
import lookUpZone from '@photostructure/tz-lookup';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import { extentAround } from '../../../api/src/places/boxes';
import { keyOf } from '../../../api/src/places/keys';
import { groupBy, type Source } from './source';

/** As a city of 400,000: above most namesakes, and below a capital. */
const DESTINATION_WEIGHT = 5.6;
const SEA_WEIGHT = 7;
const NEARBY_KM = 30;

const [lat, lon] = [queryNumber(latitude), queryNumber(longitude)];
const named = z.object({
  name: z.string(),
  lat,
  lon,
  spellings: z.string().transform((list) => list.split('|').filter(Boolean)),
});
const destinationRow = named.extend({
  kind: z.enum(['town', ...DESTINATION_KINDS]),
  country: z.string().length(2),
  radiusKm: z.coerce.number().positive(),
});
const seaRow = named.extend({ west: lon, south: lat, east: lon, north: lat });
type Destination = z.output<typeof destinationRow>;

function readList<Row>(file: string, row: z.ZodType<Row>): Row[] {
  const text = readFileSync(`scripts/build/places/${file}`);
  return z.array(row).parse(parse(text, { columns: true, comment: '#' }));
}

export const readDestinations = (): Destination[] => readList('destinations.csv', destinationRow);

export function readSeas(): Source[] {
  return readList('seas.csv', seaRow).map(({ west, south, east, north, ...sea }) => ({
    ...sea,
    kind: 'sea',
    country: '',
    timeZone: lookUpZone(sea.lat, sea.lon),
    weight: SEA_WEIGHT,
    extent: [west, south, east, north],
  }));
}

function isSameTown(town: Source, { name, spellings }: Destination): boolean {
  const keys = [name, ...spellings].map(keyOf);
  return [town.name, ...(town.alternates ?? [])].some((other) => keys.includes(keyOf(other)));
}

/** Gives the destinations that are new. One that is already a town improves that town instead. */
export function mergeDestinations(towns: Source[]): Source[] {
  const byCountry = groupBy(towns, ({ country }) => country);
  return readDestinations().flatMap((destination) => {
    const { radiusKm, ...facts } = destination;
    const extent = extentAround(destination, radiusKm * 1.1 + 3);
    const byDistance = (byCountry.get(facts.country) ?? [])
      .map((town) => ({ town, km: distanceKm(town, destination) }))
      .filter(({ km }) => km < 500)
      .sort((one, other) => one.km - other.km);
    const nearby = byDistance.filter(({ km }) => km < NEARBY_KM).map(({ town }) => town);

    const same = facts.kind === 'town' && nearby.find((town) => isSameTown(town, destination));
    if (same) {
      same.spellings = [same.name, ...facts.spellings];
      Object.assign(same, { name: facts.name, weight: DESTINATION_WEIGHT, extent });
      return [];
    }
    const mapped = lookUpZone(facts.lat, facts.lon);
    const zoneTown = mapped.startsWith('Etc/') ? byDistance[0]?.town : nearby[0];
    const region = nearby[0]?.region;
    const spansRegions = byDistance.some(({ town, km }) => km < radiusKm && town.region !== region);
    return {
      ...facts,
      timeZone: zoneTown?.timeZone ?? mapped,
      weight: DESTINATION_WEIGHT,
      region: spansRegions ? undefined : region,
      extent,
    };
  });
}
