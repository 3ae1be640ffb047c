import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPosition, readPosition } from '.';

function read(typed: string) {
  const reading = readPosition(typed);
  return reading && ('position' in reading ? formatPosition(reading.position) : reading.problem);
}

test.each([
  `20° 21.717' N, 87° 01.783' W`,
  `20°21,717′N 87°01,783′W`,
  `n20 21.717 w087 01.783`,
  `87° 01.783' W / 20° 21.717' N`,
  `20º21’43.02”N 87º1’46.98”W`,
  `20°21'43.02''N, 87°1'46.98''W`,
  `20:21:43.02 -87:01:46.98`,
  `20 21.717, -87 1.783`,
  `20.36195, -87.02972`,
  `20.36195,-87.02972`,
  ` (20.36195\t−87.02972)\n`,
  `20,36195 -87,02972`,
  `20,36195; -87,02972`,
  `20,36195, -87,02972`,
  `20,36195,-87,02972`,
  `20.36195° N, 87.02972° W`,
  `20.36195N -87.02972W`,
  `Lat: 20.36195 Long: -87.02972`,
  `longitude -87.02972, latitude 20.36195`,
  `geo:20.36195,-87.02972;u=30`,
  `geo:0,0?q=20.36195,-87.02972(Palancar)`,
  `https://www.google.com/maps/@20.36195,-87.02972,15z`,
  `https://www.google.com/maps/place/Palancar/@20.3,-87.1,12z/data=!8m2!3d20.36195!4d-87.02972`,
  `https://www.google.com/maps/search/?api=1&query=20.36195%2C-87.02972`,
  `Palancar https://maps.apple.com/?q=Palancar&ll=20.36195,-87.02972`,
  `https://www.openstreetmap.org/?mlat=20.36195&mlon=-87.02972#map=9/20.1/-87.4`,
  `https://www.openstreetmap.org/#map=14/20.36195/-87.02972`,
  `https://yandex.com/maps/?ll=-87.02972%2C20.36195&z=12`,
])('%s is off Cozumel', (typed) => {
  expect(read(typed)).toBe('20.36195, -87.02972');
});

test('a minus before zero degrees covers the minutes too', () => {
  expect(read(`-0° 30', 130° 30'`)).toBe('-0.50000, 130.50000');
});

test.each([
  ['28,57', 'position_commas'],
  ['28,57,34', 'position_commas'],
  ['28.57', 'position_incomplete'],
  [`28° 34'`, 'position_incomplete'],
  ['28,5 34.5', 'position_incomplete'],
  ['28.5 N 34.5', 'position_incomplete'],
  ['28.5 N, 34.5 S', 'position_hemispheres'],
  ['-28.5 N, 34.5 E', 'position_hemispheres'],
  ['28.5 N, 16.5 O', 'position_letter_o'],
  [`28° 61' N, 34° 10' E`, 'position_minutes'],
  ['115.59, -8.27', 'position_out_of_range'],
  ['https://maps.app.goo.gl/abc123', 'position_not_in_link'],
  ['geo:0,0?q=Dahab', 'position_not_in_link'],
])('%s is not guessed at', (typed, problem) => {
  expect(read(typed)).toBe(problem);
});

test.each(['Dahab', 'Sown', '7 Mile Beach', ''])('"%s" is a name', (typed) => {
  expect(read(typed)).toBeNull();
});

test('any position survives being written in degrees, minutes and seconds', () => {
  const written = (seconds: number, [plus, minus]: string) => {
    const size = Math.abs(seconds);
    const parts = `${Math.floor(size / 3600)}°${Math.floor(size / 60) % 60}'${size % 60}"`;
    return parts + (seconds < 0 ? minus : plus);
  };
  const within = (degrees: number) => fc.integer({ min: -degrees * 3600, max: degrees * 3600 });
  fc.assert(
    fc.property(within(90), within(180), (lat, lon) => {
      expect(readPosition(`${written(lat, 'NS')} ${written(lon, 'EW')}`)).toEqual({
        position: { lat: expect.closeTo(lat / 3600, 5), lon: expect.closeTo(lon / 3600, 5) },
      });
    }),
    { seed: 1 },
  );
});
