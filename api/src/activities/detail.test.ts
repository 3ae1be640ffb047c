import { DOCUMENT_KINDS, RANKS } from '@dive/core/profile';
import { shiftDay } from '@dive/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { giveCard, giveFile } from '../../test/registrations';
import { useServer } from '../../test/server';
import { personalise } from './personalise';
import { previewTags } from './share-page';

const server = useServer({ PUBLIC_URL: 'https://dive.example.org' });

test('"I qualify" in SQL agrees with the rule in core', async () => {
  const organizer = await server.diver();
  const demands = fc.record({
    minCertRank: fc.option(fc.constantFrom(...RANKS), { freq: 2 }),
    minDives: fc.option(fc.constantFrom(0, 10, 20), { freq: 2 }),
    requiredDocKinds: fc.subarray([...DOCUMENT_KINDS], { maxLength: 2 }),
    timeZone: fc.constantFrom('UTC', 'Pacific/Fiji', 'Pacific/Honolulu'),
    endAt: fc.constantFrom(
      '2099-03-13T00:00:00Z',
      '2099-03-13T09:00:00Z',
      '2099-03-13T12:00:00Z',
      '2099-03-13T23:00:00Z',
    ),
  });
  const cards = await Promise.all(
    fc
      .sample(demands, { seed: 7, numRuns: 40 })
      .map((values) => publish(server, organizer, { startAt: '2099-03-11T00:00:00Z', ...values })),
  );
  const outcomes = new Set<boolean>();
  const profile = fc.record({
    loggedDives: fc.option(fc.constantFrom(0, 9, 10, 20, 64)),
    ranks: fc.array(fc.option(fc.constantFrom(...RANKS)), { maxLength: 2 }),
    documents: fc.array(
      fc.record({
        kind: fc.constantFrom(...DOCUMENT_KINDS),
        expiresOn: fc.option(fc.nat(3).map((days) => shiftDay('2099-03-11', days))),
      }),
      { maxLength: 7 },
    ),
  });
  await fc.assert(
    fc.asyncProperty(profile, async ({ loggedDives, ranks, documents }) => {
      const diver = await server.diver({ loggedDives });
      for (const rank of ranks) await giveCard(server, diver, rank);
      for (const document of documents) await giveFile(server, diver, document);
      const inSql = (await diver.get('/activities?qualify=true&limit=100')).body.items;
      for (const { id, standing } of await personalise(server.context, diver.id, cards)) {
        const isListed = inSql.some((row) => row.id === id);
        expect(isListed).toBe(standing.unmet.length === 0);
        outcomes.add(isListed);
      }
    }),
    { seed: 7, numRuns: 30 },
  );
  expect(outcomes.size).toBe(2);
});

test('a guest gets no personal fields, and a diver gets their own', async () => {
  const { id } = await publish(server, await server.diver(), { minCertRank: 3, minDives: 20 });
  const diver = await server.diver({ loggedDives: 64 });
  await giveCard(server, diver, 2);
  expect((await server.guest.get(`/activities/${id}`)).body).not.toHaveProperty('standing');
  expect((await diver.get(`/activities/${id}`)).body).toMatchObject({
    standing: { status: null, unmet: ['level'], canManage: false },
    registration: null,
    qualifications: { card: { rank: 2 }, loggedDives: 64 },
  });
});

test('the calendar entry keeps its UID, raises its SEQUENCE, and is cancelled in place', async () => {
  const organizer = await server.diver();
  const title = 'Reef; wreck, and\r\nSTATUS:TENTATIVE';
  const { id } = await publish(server, organizer, {
    title,
    placeName: 'Pier "B"\nEND:VEVENT',
    startAt: '2099-03-13T07:30:00+02:00',
    endAt: '2099-03-13T14:00:00+02:00',
  });
  const path = `/activities/${id}`;
  async function lines() {
    const { body, headers } = await server.guest.get(`${path}/calendar.ics`);
    expect(headers.get('content-type')).toContain('text/calendar');
    return body.replaceAll('\r\n ', '').split(/\r?\n/);
  }
  const uid = `UID:${id}@dive-community`;
  const first = await lines();
  expect(first).toEqual(
    expect.arrayContaining([
      uid,
      'SEQUENCE:0',
      'DTSTART:20990313T053000Z',
      'STATUS:CONFIRMED',
      'SUMMARY:Reef\\; wreck\\, and\\nSTATUS:TENTATIVE',
    ]),
  );
  expect(first.filter((line) => line.startsWith('END:VEVENT'))).toHaveLength(1);
  expect(first.join()).toContain(`https://dive.example.org/activity/${id}`);

  await organizer.patch(path, { startAt: '2099-03-13T06:00:00Z' });
  expect(await lines()).toEqual(
    expect.arrayContaining([uid, 'SEQUENCE:1', 'DTSTART:20990313T060000Z']),
  );
  await organizer.patch(path, { status: 'cancelled' });
  expect(await lines()).toEqual(expect.arrayContaining([uid, 'SEQUENCE:2', 'STATUS:CANCELLED']));
});

test('a draft has no calendar entry, organizer record or registration for others', async () => {
  const { id } = await publish(server, await server.diver(), { status: 'draft' });
  const other = await server.diver();
  expect((await other.get(`/activities/${id}/calendar.ics`)).status).toBe(404);
  expect((await other.get(`/activities/${id}/organizer`)).status).toBe(404);
  expect((await other.post(`/activities/${id}/registrations`)).status).toBe(404);
});

test('a preview gives title, local date and place, as text', async () => {
  const activity = await publish(server, await server.diver(), {
    title: '"><script>$&</script>',
    startAt: '2099-03-12T19:00:00Z',
    endAt: '2099-03-13T02:00:00Z',
    timeZone: 'Pacific/Fiji',
  });
  const tags = previewTags(activity, 'https://dive.example.org/activity/1', 'en');
  expect(tags).toContain('og:title" content="&quot;&gt;&lt;script&gt;$&amp;&lt;/script&gt;"');
  expect(tags).toMatch(/13 March 2099, 07:00 · Dahab, Egypt/);
  expect(tags).not.toContain('<script>');
});
