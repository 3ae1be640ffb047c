import type { Position } from '@dive/core/geo';
import type { Country } from 'world-countries';
import { extentFrom, pointBox, union } from './extents';
import { groupBy, readPackageFile, type Source } from './source';

const WEIGHT = { country: 7.4, smallCountry: 6.3 };
/** Far enough for the Canaries, the Azores and the Galápagos. */
const REACH_KM = 1100;
/** A box that reached Alaska would hold most of Canada and the Caribbean too. */
const SHORTER_REACH_KM: Record<string, number> = { US: 300 };
/** A smaller country is an archipelago or a speck, and all of it counts. */
const SMALL_COUNTRY_KM2 = 5000;
const WELL_KNOWN_CODES = ['UK', 'US'];

type Ring = [lon: number, lat: number][];
interface Outline {
  features: {
    geometry?:
      { type: 'Polygon'; coordinates: Ring[] } | { type: 'MultiPolygon'; coordinates: Ring[][] };
  }[];
}

export function readCountryFacts(): Country[] {
  return JSON.parse(readPackageFile('world-countries/countries.json')) as Country[];
}

/** The coast or border of each of a country's pieces of land. */
export function readOutline({ cca3 }: Country): Position[][] {
  const file = `world-countries/data/${cca3.toLowerCase()}.geo.json`;
  const geometry = (JSON.parse(readPackageFile(file)) as Outline).features[0]?.geometry;
  const polygons = geometry?.type === 'Polygon' ? [geometry.coordinates] : geometry?.coordinates;
  return (polygons ?? []).map(([ring = []]) => ring.map(([lon, lat]) => ({ lat, lon })));
}

function spellingsOf({ name, altSpellings, translations }: Country): string[] {
  const translated = [...Object.values(name.native), ...Object.values(translations)];
  return [
    name.official,
    ...altSpellings.filter((other) => other.length > 2 || WELL_KNOWN_CODES.includes(other)),
    ...translated.map(({ common }) => common),
  ];
}

/** `places` are the towns, largest first, and the destinations. */
export function readCountries(places: Source[]): Source[] {
  const byCountry = groupBy(places, ({ country }) => country);
  return readCountryFacts().map((facts) => {
    const own = byCountry.get(facts.cca2) ?? [];
    const islands = own.filter(({ kind }) => kind === 'island').map(({ name }) => name);
    const middle = { lat: facts.latlng[0], lon: facts.latlng[1] };
    const lands = readOutline(facts).map((ring) => union(ring.map(pointBox)));
    const isSmall = facts.area < SMALL_COUNTRY_KM2;
    const reachKm = isSmall ? Infinity : (SHORTER_REACH_KM[facts.cca2] ?? REACH_KM);
    // The stated middle of a small country is rounded, and can lie well outside it.
    const home = (isSmall && own[0]) || middle;
    return {
      name: facts.name.common,
      kind: 'country',
      country: facts.cca2,
      lat: home.lat,
      lon: home.lon,
      timeZone: own[0]?.timeZone ?? 'UTC',
      weight: isSmall ? WEIGHT.smallCountry : WEIGHT.country,
      // "Bonaire" is the island, not the Caribbean Netherlands.
      spellings: spellingsOf(facts).filter((other) => !islands.includes(other)),
      extent: extentFrom(home, [...lands, ...own.map(pointBox)], reachKm),
    };
  });
}

/** A region stands at its largest town, and reaches as far as its towns and destinations do. */
export function regionsOf(places: Source[]): Source[] {
  return [...groupBy(places, ({ region }) => region)].flatMap(([region, own]) => {
    const [seat] = own;
    // A destination of the same name, such as Bali, has the better outline.
    const isListed = own.some(({ name, kind }) => kind !== 'town' && name === region?.name);
    if (!region || !seat || isListed) return [];
    const people = own.reduce((sum, { population = 0 }) => sum + population, 300);
    const namesake = own.find(({ name }) => name === region.name);
    const { country, lat, lon, timeZone } = seat;
    return {
      name: region.name,
      kind: 'region',
      country,
      lat,
      lon,
      timeZone,
      weight: Math.min(Math.log10(people) - 0.3, (namesake?.weight ?? Infinity) - 0.2),
      spellings: [],
      extent: extentFrom(seat, own.map(pointBox), REACH_KM),
    };
  });
}
