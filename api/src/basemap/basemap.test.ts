import { project } from '@dive/core/basemap';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { useServer } from '../../test/server';

const server = useServer({ MAP_STYLE_URL: 'https://maps.example.org/style.json' });

/** The layers of the tile over a position, and where the position lies in it, from 0 to 1. */
async function tileAt(source: string, z: number, lat: number, lon: number) {
  const world = project({ lat, lon });
  const [x, y] = [world.x * 2 ** z, world.y * 2 ** z];
  const { bytes } = await server.guest.get(
    `/basemap/${source}/${z}/${Math.floor(x)}/${Math.floor(y)}`,
  );
  const { layers } = new VectorTile(new PbfReader(bytes));
  const featuresOf = (name: string) =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, at) => layers[name].feature(at));
  return { featuresOf, x: x % 1, y: y % 1 };
}

function covers(feature, point: { x: number; y: number }) {
  const [x, y] = [point.x * feature.extent, point.y * feature.extent];
  const crossings = feature.loadGeometry().flatMap((ring) =>
    ring.slice(1).filter((to, at) => {
      const from = ring[at];
      return (
        from.y > y !== to.y > y && x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

test.each([
  ['the Sinai behind Dahab', 28.5, 34.45, 'land'],
  ['the Gulf of Aqaba', 28.5, 34.6, 'water'],
  ['the Sahara', 23, 10, 'land'],
  ['the open Pacific', -30, -120, 'water'],
  ['Taveuni, west of 180°', -16.92, 179.97, 'land'],
  ['Taveuni, east of 180°', -16.8, -179.93, 'land'],
  ['Lake Superior', 47.6, -87.5, 'water'],
  ['Lake Malawi', -12, 34.5, 'water'],
  ['Lake Constance', 47.62, 9.4, 'water'],
  ['the Caspian Sea', 42, 50.5, 'water'],
])('%s (%d, %d) is drawn as %s', async (_, lat, lon, expected) => {
  for (const z of [5, 8]) {
    const tile = await tileAt('shapes', z, lat, lon);
    const isIn = (layer: string) => tile.featuresOf(layer).some((feature) => covers(feature, tile));
    expect(isIn('land') && !isIn('lakes') ? 'land' : 'water').toBe(expected);
  }
});

test.each([179.99, -179.99])('no coast runs along 180° through Taveuni, at %d', async (lon) => {
  const land = (await tileAt('shapes', 8, -16.87, lon)).featuresOf('land');
  const seam = lon > 0 ? land[0].extent : 0;
  const edges = land
    .flatMap((feature) => feature.loadGeometry())
    .flatMap((ring) => ring.slice(1).map((to, at) => [ring[at], to]));
  expect(edges.some(([, to]) => to.x === seam)).toBe(true);
  expect(edges.filter((ends) => ends.every(({ x }) => x === seam))).toEqual([]);
});

test('tiles hold borders and town names', async () => {
  expect((await tileAt('shapes', 8, 29.5, 34.9)).featuresOf('borders')).toHaveLength(1);
  expect((await tileAt('shapes', 8, 26, 29)).featuresOf('borders')).toHaveLength(0);
  const towns = (await tileAt('towns', 8, 28.5, 34.5)).featuresOf('towns');
  expect(towns.map(({ properties }) => properties.name)).toContain('Dahab');
});

test('a browser may keep a tile, and a client that takes no gzip gets the same one', async () => {
  const path = '/basemap/shapes/0/0/0';
  const gzipped = await server.guest.get(path);
  const plain = await server.guest.send('GET', path, undefined, { 'accept-encoding': 'identity' });
  expect(gzipped.headers.get('cache-control')).toMatch(/^public, max-age=\d{7}/);
  expect([gzipped, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual([
    'gzip',
    null,
  ]);
  expect(plain.bytes.equals(gzipped.bytes)).toBe(true);
});

test.each(['shapes/9/0/0', 'shapes/1/2/0', 'shapes/1/0/-1', 'shapes/a/0/0', 'towns/13/0/0'])(
  'there is no tile %s',
  async (tile) => expect((await server.guest.get(`/basemap/${tile}`)).status).toBe(404),
);

test("the operator's style is announced, and its host allowed", async () => {
  expect((await server.guest.get('/basemap')).body.styleUrl).toBe(
    'https://maps.example.org/style.json',
  );
  const page = await fetch(`${server.url}/api/docs/`);
  expect(page.headers.get('content-security-policy')).toMatch(
    /connect-src [^;]*maps\.example\.org/,
  );
});
