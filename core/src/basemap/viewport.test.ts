import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitBounds, normaliseBounds, shifted } from '.';
import { contains, wrapLongitude, type Bounds } from '../geo';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test.each([
  ['across 180°', [179, -17, 181, -16], [179, -17, -179, -16]],
  ['across 180°, as a phone gives it', [179, -17, -179, -16], [179, -17, -179, -16]],
  ['a turn to the west', [-326, 28, -325, 29], [34, 28, 35, 29]],
  ['wider than the world', [-250, -95, 200, 95], [-180, -90, 180, 90]],
])('a view %s becomes bounds that the API takes', (_, shown, expected) => {
  expect(normaliseBounds(shown as Bounds)).toEqual(expected);
});

test('whatever is in view is within the normalised bounds', () => {
  fc.assert(
    fc.property(
      between(-900, 900),
      between(0.01, 500),
      between(0.01, 0.99),
      (west, span, share) => {
        const bounds = normaliseBounds([west, -10, west + span, 10]);
        return contains(bounds, { lat: 0, lon: wrapLongitude(west + span * share) });
      },
    ),
    { seed: 3 },
  );
});

test('a box across 180° is framed the short way round, edge to edge', () => {
  const { center, zoom } = fitBounds([178, -17, -176, -16], { width: 400, height: 800 });
  expect(center.lon).toBeCloseTo(-179);
  expect(center.lat).toBeCloseTo(-16.5);
  expect(shifted(center, zoom, 200, 0).lon).toBeCloseTo(-176);
});
