import { expect, test } from 'vitest';
import { DAHAB } from '../../test/activities';
import { useDiscover } from '../../test/discover';

const { server, add, addSite, get } = useDiscover();

const suggest = (q: string) => get(`/search?q=${encodeURIComponent(q)}`);

test.each(['tromso', 'TROMSØ', 'trom', 'trmoso', 'tromsso', 'tronso', 'tomso', 'wrek tromso'])(
  'find Tromsø by "%s"',
  async (q) => {
    await addSite('Tromsø wreck', { ...DAHAB, lat: 69.65, lon: 18.96 });
    await add('Wreck dive in Tromsø');
    await add('Secret wreck in Tromsø', { status: 'draft' });
    await add('Reef clean-up');
    expect(await suggest(q)).toMatchObject({
      sites: [{ name: 'Tromsø wreck' }],
      activities: [{ title: 'Wreck dive in Tromsø' }],
    });
  },
);

test('put places beside sites, which are told apart by their nearest town', async () => {
  await addSite('Blue Hole');
  await addSite('Blue Hole', { ...DAHAB, lat: 36.05, lon: 14.19 });
  const countries = (await suggest('blue ho')).sites.map(({ area }) => area.split(', ').at(-1));
  expect(countries.sort()).toEqual(['Egypt', 'Malta']);
  expect((await suggest('Paris, Texas')).places[0].label).toBe('Paris, Texas, United States');
});

test('give a repeated activity once, with its next date', async () => {
  await add('Night dive', { startAt: server.inDays(9) });
  const next = await add('Night dive', { startAt: server.inDays(2) });
  expect((await suggest('night')).activities).toMatchObject([{ id: next.id }]);
});

test.each(['', '%', '_ _', 'x'.repeat(200)])('find nothing for "%s"', async (q) => {
  await add('Night dive');
  expect(await suggest(q)).toEqual({ places: [], sites: [], activities: [] });
});
