import { contains, distanceKm } from '@dive/core/geo';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readCountryFacts, readOutline } from '../../../scripts/build/places/countries';
import { readDestinations, readSeas } from '../../../scripts/build/places/destinations';
import { groupBy } from '../../../scripts/build/places/source';
import { readTowns } from '../../../scripts/build/places/towns';
import { useServer } from '../../test/server';
import { searchPlaces } from './search';
import { nearestTown, townsIn } from './towns';

const server = useServer();
const geocode = async (q: string) =>
  (await server.guest.get(`/geocode?q=${encodeURIComponent(q)}`)).body.items;

test.each([
  ['leba', 'Łeba, Pomerania, Poland'],
  ['tromso', 'Tromsø, Troms, Norway'],
  ['  DAHAB ', 'Dahab, South Sinai, Egypt'],
  ['Дахаб', 'Dahab, South Sinai, Egypt'],
  ['دهب', 'Dahab, South Sinai, Egypt'],
  ['東京', 'Tokyo, Japan'],
  ['München', 'Munich, Bavaria, Germany'],
  ['Cologne', 'Köln, North Rhine-Westphalia, Germany'],
  ['Paris', 'Paris, Île-de-France, France'],
  ['Paris, Texas', 'Paris, Texas, United States'],
  ['paris tx', 'Paris, Texas, United States'],
  ['Paris, Texsa', 'Paris, Texas, United States'],
  ['egypt dahab', 'Dahab, South Sinai, Egypt'],
  ['hurg', 'Hurghada, Red Sea, Egypt'],
  ['hurgahda', 'Hurghada, Red Sea, Egypt'],
  ['dahb', 'Dahab, South Sinai, Egypt'],
  ['philipines', 'Philippines'],
  ['Ägypten', 'Egypt'],
  ['Mar Rojo', 'Red Sea'],
  ['Florida', 'Florida, United States'],
  ['Bonaire', 'Bonaire, Caribbean Netherlands'],
  ['koh tao', 'Ko Tao, Surat Thani, Thailand'],
  ['truk lagoon', 'Chuuk Lagoon, Chuuk, Micronesia'],
  ['Stoney Cove', 'Stoney Cove, England, United Kingdom'],
])('"%s" finds %s first', async (q, label) => {
  expect((await geocode(q))[0].label).toBe(label);
});

test('a reply holds the name and the position, and obeys its limit', async () => {
  const { body } = await server.guest.get('/geocode?q=san&limit=3');
  expect(body.items).toHaveLength(3);
  expect((await geocode('Eilat'))[0]).toMatchObject({
    name: 'Eilat',
    kind: 'town',
    lat: expect.closeTo(29.56, 1),
    lon: expect.closeTo(34.95, 1),
  });
});

test('nonsense finds nothing, and a missing or overlong query is refused', async () => {
  for (const q of ['%%%', 'zzzzqqxx']) expect(await geocode(q)).toEqual([]);
  for (const path of ['?q=', `?q=${'a'.repeat(201)}`, '/reverse?lat=91&lon=0']) {
    expect((await server.guest.get(`/geocode${path}`)).status).toBe(422);
  }
});

test('any text gives distinct places, each within its own extent', () => {
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[a-z ,]{1,9}$/));
  fc.assert(
    fc.property(texts, (q) => {
      const places = searchPlaces(q, 10);
      expect(new Set(places.map((place) => JSON.stringify(place))).size).toBe(places.length);
      expect(places.filter((place) => !contains(place.extent, place))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['Egypt', ['Dahab', 'Marsa Matruh', "St John's Reef", 'Daedalus Reef'], ['Jeddah', 'Larnaca']],
  ['Fiji', ['Yasawa Islands', 'Taveuni', 'Kadavu'], ['Vavau', 'Efate']],
  ['Russia', ['Kaliningrad', 'Provideniya'], ['London', 'Anchorage']],
  ['France', ['Brest, France', 'Lavezzi'], ['Martinique', 'Réunion', 'Tahiti']],
  ['Spain', ['Medes Islands', 'El Hierro'], ['Sardinia']],
  ['Ecuador', ['Wolf and Darwin'], ['Lima']],
])('%s covers its coasts, and no more of the world than it must', async (name, within, beyond) => {
  const [{ extent }] = await geocode(name);
  const covered = [...within, ...beyond].filter((other) =>
    contains(extent, searchPlaces(other)[0]),
  );
  expect(covered).toEqual(within);
});

test.each([
  ['Eilat', 29.55, 34.95, 'Asia/Jerusalem'],
  ['the reef between Eilat and Taba', 29.505, 34.918, 'Asia/Jerusalem'],
  ['Aqaba', 29.43, 34.97, 'Asia/Amman'],
  ['the open sea off Fiji', -19.5, 175.5, 'Pacific/Fiji'],
  ['the middle of the Atlantic', 25, -45, 'Etc/GMT+3'],
])('the time zone of %s', async (_, lat, lon, timeZone) => {
  const { body } = await server.guest.get(`/geocode/reverse?lat=${lat}&lon=${lon}`);
  expect(body.timeZone).toBe(timeZone);
});

test('towns are found near a position and within bounds, across 180° too', () => {
  expect(nearestTown({ lat: 28.572, lon: 34.537 }).name).toBe('Dahab');
  expect(nearestTown({ lat: 25, lon: -45 })).toBeNull();
  const names = townsIn([178, -22, -171, -13], 50).map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(['Suva', 'Apia']));
});

/** Specks far out at sea that the outlines lack, and how far from drawn land each may be. */
const REMOTE_KM = {
  Zabargad: 70,
  Sipadan: 40,
  Tenggol: 40,
  'Green Island': 40,
  'Lizard Island': 40,
  'Heron Island': 90,
  'Lady Elliot Island': 90,
  'Tubbataha Reefs': 200,
  'Osprey Reef': 200,
  'Wolf and Darwin': 200,
  'Flower Garden Banks': 200,
  'Layang-Layang': 300,
  'Rowley Shoals': 300,
  Malpelo: 500,
  'Cocos Island': 550,
};

describe('the model-written lists', () => {
  const destinations = readDestinations();

  test('each of over 300 destinations and each sea is found by all its names', () => {
    expect(destinations.length).toBeGreaterThan(300);
    const lost = [...destinations, ...readSeas()].flatMap((place) =>
      [place.name, ...place.spellings].filter(
        (name) =>
          !searchPlaces(name, 5).some(
            (found) => found.name === place.name && contains(found.extent, place),
          ),
      ),
    );
    expect(lost).toEqual([]);
  });

  test("each destination lies by its country's outline or one of its towns", () => {
    const towns = groupBy(readTowns(), ({ country }) => country);
    const countries = new Map(readCountryFacts().map((facts) => [facts.cca2, facts]));
    const misplaced = [...groupBy(destinations, ({ country }) => country)].flatMap(
      ([code, own]) => {
        const land = [...readOutline(countries.get(code)).flat(), ...(towns.get(code) ?? [])];
        return own.flatMap((place) => {
          const km = land.reduce((least, point) => Math.min(least, distanceKm(place, point)), 1e9);
          const offshoreKm = ['reef', 'atoll', 'wreck', 'park'].includes(place.kind) ? 100 : 20;
          const allowedKm = REMOTE_KM[place.name] ?? place.radiusKm + offshoreKm;
          return km > allowedKm ? `${place.name}: ${Math.round(km)} km` : [];
        });
      },
    );
    expect(misplaced).toEqual([]);
  });
});
