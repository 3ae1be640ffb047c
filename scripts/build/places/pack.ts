import { PLACE_KINDS } from '@dive/core/places';
import KDBush from 'kdbush';
import type { Area, Gazetteer } from '../../../api/src/places/gazetteer';
import { joinTexts } from '../../../api/src/places/texts';
import { searchText } from '../../../api/src/platform/search-text';
import { readCountries, regionsOf } from './countries';
import { mergeDestinations, readSeas } from './destinations';
import type { Source } from './source';
import { keysOf } from './spellings';
import { readTowns } from './towns';

function searchWords(names: (string | undefined)[]): string {
  return ` ${[...new Set(searchText(names.join(' ')).split(' '))].join(' ')}`;
}

function packAreas(
  places: Source[],
  countries: Source[],
): Pick<Gazetteer, 'areas' | 'areaIds' | 'countryWords'> {
  const areas: Area[] = [{ label: '', regionWords: '', country: countries.length }];
  const ids = new Map([['', 0]]);
  const countryIds = new Map(countries.map(({ country }, id) => [country, id]));
  const areaIds = Uint16Array.from(places, ({ name, kind, county, region, country: code }) => {
    const country = countryIds.get(code);
    if (kind === 'country' || country === undefined) return 0;
    const key = [county, region?.code, code, region?.name === name].join();
    if (!ids.has(key)) {
      const shown = [county, region?.name !== name && region?.name, countries[country]?.name];
      const regionWords = searchWords([county, region?.name, region?.code]);
      const label = [...new Set(shown)].filter(Boolean).join(', ');
      ids.set(key, areas.push({ label, regionWords, country }) - 1);
    }
    return ids.get(key) ?? 0;
  });
  const words = countries.map(({ name, country, spellings }) =>
    searchWords([name, country, ...spellings]),
  );
  return { areas, areaIds, countryWords: [...words, ''] };
}

function packKeys(places: Source[]): Pick<Gazetteer, 'keys' | 'keyPlaces' | 'keyScores'> {
  const entries = places
    .flatMap((place, id) => Array.from(keysOf(place), ([key, score]) => ({ key, id, score })))
    .sort((one, other) => (one.key < other.key ? -1 : one.key > other.key ? 1 : 0));
  return {
    keys: joinTexts(entries.map(({ key }) => key)),
    keyPlaces: Uint32Array.from(entries, ({ id }) => id),
    keyScores: Uint8Array.from(entries, ({ score }) => Math.round(score * 10)),
  };
}

function packPositions(places: Source[]): ArrayBufferLike {
  const index = new KDBush(places.length, 64, Float32Array);
  for (const { lat, lon } of places) index.add(lon, lat);
  return index.finish().data;
}

export function buildGazetteer(): Gazetteer {
  const settlements = readTowns();
  const towns = settlements.filter(({ isDistrict }) => !isDistrict);
  const districts = settlements.filter(({ isDistrict }) => isDistrict);
  const local = [...towns, ...districts, ...mergeDestinations(settlements)];
  const countries = readCountries(local);
  const places = [...local, ...regionsOf(local), ...countries, ...readSeas()];
  const zones = [...new Set(places.map(({ timeZone }) => timeZone))];
  // Antarctica's few stations are too far apart to tell what lies in it.
  const settled = [null, ...new Set(local.map(({ country }) => country))].filter(
    (code) => code !== 'AQ' && code !== '',
  );
  return {
    townCount: towns.length,
    names: joinTexts(places.map(({ name }) => name)),
    kinds: Uint8Array.from(places, ({ kind }) => PLACE_KINDS.indexOf(kind)),
    lats: Float64Array.from(places, ({ lat }) => lat),
    lons: Float64Array.from(places, ({ lon }) => lon),
    populations: Uint32Array.from(places, ({ population = 0 }) => population),
    zones,
    zoneIds: Uint16Array.from(places, ({ timeZone }) => zones.indexOf(timeZone)),
    countries: settled,
    countryIds: Uint8Array.from(places, ({ country }) => Math.max(0, settled.indexOf(country))),
    extents: new Map(places.flatMap(({ extent }, id) => (extent ? [[id, extent]] : []))),
    ...packAreas(places, countries),
    ...packKeys(places),
    spatial: packPositions(local),
  };
}
