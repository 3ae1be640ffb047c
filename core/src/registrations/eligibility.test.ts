import fc from 'fast-check';
import { expect, test } from 'vitest';
import { phaseOf, type Qualifications } from '../activities';
import { DOCUMENT_KINDS, RANKS } from '../profile';
import { longestLasting, seatStatus, unmetRequirements, type Demands } from './eligibility';

const canyon: Demands = {
  minCertRank: 3,
  minDives: 20,
  requiredDocKinds: ['medical'],
  endAt: '2027-03-13T12:00:00.000Z',
  timeZone: 'Africa/Cairo',
};
const alex: Qualifications = {
  card: { agency: 'CMAS', level: '2★ Diver', rank: 3 },
  loggedDives: 20,
  documents: [{ kind: 'medical', expiresOn: '2027-03-13' }],
};

test('a diver at each minimum qualifies, with a document that expires on the day', () => {
  expect(unmetRequirements(canyon, alex)).toEqual([]);
  expect(seatStatus({ ...canyon, regMode: 'auto' }, alex)).toBe('confirmed');
  expect(seatStatus({ ...canyon, regMode: 'approval' }, alex)).toBe('pending');
});

test('an empty profile meets no line', () => {
  const newcomer = { card: null, loggedDives: null, documents: [] };
  expect(unmetRequirements(canyon, newcomer)).toEqual(['level', 'dives', 'medical']);
});

test('expiry is judged on the last day at the place, which midnight does not reach into', () => {
  const inFiji = { ...canyon, timeZone: 'Pacific/Fiji' };
  expect(unmetRequirements(inFiji, alex)).toEqual([]);
  expect(unmetRequirements({ ...inFiji, endAt: '2027-03-13T12:01:00.000Z' }, alex)).toEqual([
    'medical',
  ]);
});

test('the longest-lasting document of a kind decides that line alone', () => {
  const held = fc.record({
    kind: fc.constantFrom(...DOCUMENT_KINDS),
    expiresOn: fc.option(fc.constantFrom('2027-03-12', '2027-03-13', '2028-01-01')),
  });
  fc.assert(
    fc.property(fc.array(held), fc.constantFrom(...RANKS), (documents, minCertRank) => {
      const best = longestLasting(documents, 'medical');
      const judge = (given) =>
        unmetRequirements({ ...canyon, minCertRank }, { ...alex, documents: given });
      expect(judge(best ? [best] : [])).toEqual(judge(documents));
    }),
    { seed: 4 },
  );
});

test.each([
  ['2027-03-11T16:00:00.000Z', 'open'],
  ['2027-03-11T16:00:00.001Z', 'closed'],
  ['2027-03-13T05:30:00.000Z', 'inProgress'],
  ['2027-03-13T12:00:00.000Z', 'finished'],
])('at %s the activity is %s', (now, phase) => {
  const dates = { regDeadline: '2027-03-11T16:00:00.000Z', startAt: '2027-03-13T05:30:00.000Z' };
  expect(phaseOf({ status: 'published', ...dates, endAt: canyon.endAt }, now)).toBe(phase);
});
