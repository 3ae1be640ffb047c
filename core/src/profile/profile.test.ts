import { subMonths } from 'date-fns/subMonths';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysBetween, shiftDay } from '../time';
import { AGENCIES, AGENCY_LEVELS, dueState, levelForRank, nextServiceOn, rankOf } from '.';

test.each([
  [2027, 365],
  [2028, 366],
])('acceptance 10: serviced 11 months ago is due soon on every day of %i', (year, length) => {
  for (let index = 0; index < length; index++) {
    const today = shiftDay(`${year}-01-01`, index);
    const lastServiceOn = format(subMonths(new Date(`${today}T12:00`), 11), 'yyyy-MM-dd');
    const dueOn = nextServiceOn({ lastServiceOn, serviceIntervalMonths: 12 });
    expect(dueState(dueOn, today), today).toBe('soon');
  }
});

test('a date is soon within 30 days, past only after it, and fine beyond 31', () => {
  const property = fc.property(fc.nat(4000), fc.integer({ min: -60, max: 60 }), (start, ahead) => {
    const today = shiftDay('2024-01-01', start);
    const dueOn = shiftDay(today, ahead);
    const allowed =
      ahead < 0 ? ['past'] : ahead <= 30 ? ['soon'] : ahead === 31 ? ['soon', 'fine'] : ['fine'];
    expect(allowed, `${daysBetween(today, dueOn)} days`).toContain(dueState(dueOn, today));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a service date ends with a shorter month, and needs both its parts', () => {
  expect(nextServiceOn({ lastServiceOn: '2027-08-31', serviceIntervalMonths: 6 })).toBe(
    '2028-02-29',
  );
  expect(nextServiceOn({ lastServiceOn: '2027-08-31' })).toBeNull();
});

test.each([
  ['PADI', 'Scuba Diver', 1],
  ['NAUI', 'scuba diver', 2],
  ['p.a.d.i.', 'Open-water', 2],
  [' ssi ', 'SSI OWD', 2],
  ['PADI', 'Advaced Openwater', 3],
  ['SDI', 'Advanced Adventurer', 3],
  ['NAUI', 'Master', 3],
  ['PADI', 'Master Diver', 4],
  ['SSI', 'Stress and Rescue', 4],
  ['PADI', 'Dive Master', 5],
  ['CMAS', '**', 3],
  ['CMAS', 'two-star diver', 3],
  ['CMAS', '3*', 5],
  ['CMAS', '1 star instructor', 5],
  ['CMAS', 'Instructor **', 6],
  ['BSAC', 'Sports Diver', 4],
  ['BSAC', 'Advanced Diver', 5],
  ['GUE', 'rec2', 3],
  ['FFESSM', 'niveau 3', 4],
  ['PADI', 'Enriched Air Diver', null],
  ['TDI', 'Trimix', null],
])('%s "%s" has rank %s, whatever the diver claims', (agency, level, rank) => {
  for (const claimed of [1, 6] as const)
    expect(rankOf({ agency, level, rank: claimed })).toBe(rank);
});

test('an unlisted card is not mistaken for a listed one', () => {
  for (const [agency, level] of [
    ['Club', 'Instructor'],
    ['CMAS', '5★ Instructor'],
    ['PADI', '水肺'],
    ['PADI', 'Cavern'],
  ]) {
    expect([rankOf({ agency, level, rank: 4 }), rankOf({ agency, level })]).toEqual([4, null]);
  }
});

test('every name in the table leads back to its own rank', () => {
  for (const agency of AGENCIES) {
    for (const [rank, ...names] of AGENCY_LEVELS[agency]) {
      for (const level of names)
        expect(rankOf({ agency, level: level.toUpperCase() }), level).toBe(rank);
    }
  }
});

test('a requirement is worded as the agency’s lowest card that meets it', () => {
  expect(levelForRank('bsac', 3)).toBe('Advanced Ocean Diver');
  expect(levelForRank('CMAS', 4)).toBe('3★ Diver');
  expect(levelForRank('Club', 3)).toBeUndefined();
});
