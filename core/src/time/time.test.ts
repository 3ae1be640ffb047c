import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromWallClock, timeZone, toWallClock } from '.';

test('07:00 on 13 March in Fiji is 19:00 UTC the day before', () => {
  const clock = { day: '2027-03-13', time: '07:00' };
  expect(fromWallClock(clock, 'Pacific/Fiji')).toBe('2027-03-12T19:00:00.000Z');
  expect(toWallClock('2027-03-12T19:00:00Z', 'Pacific/Fiji')).toEqual(clock);
});

test('a wall clock that exists in a zone survives the way there and back', () => {
  const zones = [
    'Africa/Cairo',
    'Europe/Warsaw',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ];
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, fc.constantFrom(...zones), (instant, zone) => {
      const clock = toWallClock(instant, zone);
      expect(toWallClock(fromWallClock(clock, zone), zone)).toEqual(clock);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a zone is an IANA name', () => {
  const accepted = ['Africa/Cairo', 'UTC', '+02:00', 'Atlantis'].map(
    (name) => timeZone.safeParse(name).success,
  );
  expect(accepted).toEqual([true, true, false, false]);
});

test('a zone is stored in its proper case, under the name given', () => {
  expect(timeZone.parse(' africa/CAIRO')).toBe('Africa/Cairo');
  expect(timeZone.parse('Asia/Kolkata')).toBe('Asia/Kolkata');
});
