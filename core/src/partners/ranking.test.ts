import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INTERESTS, RANKS } from '../profile';
import { shiftDay } from '../time';
import { rankMatches, type Candidate, type Seeker } from '.';

const NOTHING_PUBLIC = { rank: null, loggedDives: null, languages: [], interests: [] };
const march = (from: number, to: number) => ({
  startOn: shiftDay('2027-02-28', from),
  endOn: shiftDay('2027-02-28', to),
});
const me: Seeker = {
  days: march(13, 20),
  rank: 3,
  loggedDives: 64,
  languages: ['en', 'es'],
  interests: ['reef', 'wreck'],
};
const diver = (id: string, facts: Partial<Candidate> = {}): Candidate => ({
  id,
  days: march(16, 25),
  placeName: 'Dahab',
  km: 0,
  ...NOTHING_PUBLIC,
  ...facts,
});

test('each thing in common is a reason, and both end days count', () => {
  const lee = { rank: 3 as const, loggedDives: 70, languages: ['ko', 'es'], interests: ['wreck'] };
  expect(rankMatches(me, [diver('lee', lee)])[0].reasons).toEqual([
    { kind: 'days', count: 5 },
    { kind: 'sameLevel' },
    { kind: 'experience' },
    { kind: 'language', value: 'es' },
    { kind: 'interest', value: 'wreck' },
  ]);
});

test.each<[string, Partial<Candidate>, Partial<Candidate>]>([
  ['more days', { days: march(13, 20) }, {}],
  ['nearer', {}, { km: 60 }],
  ['the same level', { rank: 3 }, { rank: 4 }],
  ['a close level', { rank: 4 }, { rank: 6 }],
  ['like experience', { loggedDives: 100 }, { loggedDives: 900 }],
  ['a language', { languages: ['en'] }, { languages: ['ko'] }],
  ['an interest', { interests: ['reef'] }, { interests: ['ice'] }],
])('%s ranks higher', (_, better, worse) => {
  expect(rankMatches(me, [diver('a', worse), diver('z', better)])[0].id).toBe('z');
});

const candidates = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    km: fc.nat(100),
    days: fc.option(fc.integer({ min: 13, max: 20 }).map((day) => march(day, day + 4))),
    placeName: fc.constant('Dahab'),
    rank: fc.option(fc.constantFrom(...RANKS)),
    loggedDives: fc.option(fc.nat(500)),
    languages: fc.subarray(['en', 'es', 'fr']),
    interests: fc.subarray([...INTERESTS]),
  }),
  { selector: ({ id }) => id },
);

test('a fact that I keep private gives no reason and no advantage to anyone', () => {
  const shy = { ...me, ...NOTHING_PUBLIC };
  fc.assert(
    fc.property(candidates, (all) => {
      const blank = all.map((one) => ({ ...one, ...NOTHING_PUBLIC }));
      expect(rankMatches(shy, all)).toEqual(rankMatches(me, blank));
    }),
    { seed: 5 },
  );
});

test('each diver is listed once, whatever the order of arrival', () => {
  fc.assert(
    fc.property(candidates, (all) => {
      expect(rankMatches(me, [...all.toReversed(), ...all])).toEqual(rankMatches(me, all));
    }),
    { seed: 5 },
  );
});
