import { contains } from '@dive/core/geo';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useDiscover, WORLD } from '../../test/discover';
import { sites } from '../sites/tables';

const { server, add, addSite, get, titles, markers } = useDiscover();

test.each([WORLD, '34,28,35,29', '34.5206,28.4983,34.5208,28.4985'])(
  'makes one pin of three activities and their site, seen in %s',
  async (view) => {
    const site = await addSite('Lighthouse');
    for (const title of ['A', 'B', 'C']) await add(title, { siteId: site.id });
    const found = await markers(`bounds=${view}`);
    expect(found).toMatchObject([{ kind: 'stack', activityCount: 3, siteCount: 1 }]);
    expect(await titles(`bounds=${found[0].bounds}`)).toEqual(['A', 'B', 'C']);
    expect(contains(found[0].bounds, site)).toBe(true);
  },
);

test("tells the type of a site's only activity", async () => {
  await addSite('Lighthouse');
  await add('Nitrox', { type: 'course' });
  expect(await markers(`bounds=${WORLD}`)).toMatchObject([{ kind: 'stack', type: 'course' }]);
});

test('parts a cluster when zoomed to its bounds', async () => {
  await add('Lighthouse');
  await add('Canyon', { lat: 28.55, lon: 34.52, type: 'course' });
  const [cluster] = await markers(`bounds=${WORLD}`);
  expect(cluster).toMatchObject({ kind: 'cluster', activityCount: 2 });
  const pins = await markers(`bounds=${cluster.bounds}`);
  expect(pins.map(({ type }) => type).sort()).toEqual(['course', 'dive']);
});

test.each([WORLD, '170,-25,-170,-10'])(
  'joins markers that would cover each other across 180°, seen in %s',
  async (view) => {
    await add('Taveuni', { lat: -16.8, lon: 179.95 });
    await add('Qamea', { lat: -16.8, lon: -179.95 });
    const bounds = [179.95, -16.8, -179.95, -16.8];
    expect(await markers(`bounds=${view}`)).toMatchObject([
      { kind: 'cluster', activityCount: 2, bounds },
    ]);
    expect(await markers(`bounds=${bounds}`)).toMatchObject([{ kind: 'pin' }, { kind: 'pin' }]);
  },
);

test('shows sites whatever the filters, and follows them when they move', async () => {
  const site = await addSite('Blue Hole');
  await server.db.update(sites).set({ lat: 36.05, lon: 14.19 }).where(eq(sites.id, site.id));
  expect(await markers(`bounds=${WORLD}&type=course&from=2031-04-01`)).toMatchObject([
    { kind: 'pin', type: 'site', id: site.id, name: 'Blue Hole', lat: 36.05 },
  ]);
  expect(await markers(`bounds=${WORLD}&sites=false`)).toEqual([]);
  expect(await get('/activities/extent')).toEqual({ bounds: null });
});
