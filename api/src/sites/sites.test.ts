import sharp from 'sharp';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { eq } from 'drizzle-orm';
import { publish } from '../../test/activities';
import { created, everyPage } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { users } from '../accounts/tables';
import { blocks } from '../friends/tables';

const server = useServer();
const NO_SITE = '00000000-0000-4000-8000-000000000000';
let mia: Diver, sam: Diver;
let siteCount = 0;

beforeAll(async () => {
  [mia, sam] = [await server.diver(), await server.diver()];
});
afterEach(() => server.setClock());

const addSite = (values: object = {}) =>
  created(mia.post('/sites', { name: `Site ${++siteCount}`, lat: 28.5, lon: 34.5, ...values }));
const namesAt = async (path: string) =>
  (await everyPage(server.guest, path)).map(({ name }) => name);

describe('sites', () => {
  test('are found by bounds, across 180° too, and by words in any case or accent', async () => {
    await addSite({ name: 'Rainbow Reef', lat: -16.8, lon: 179.95 });
    await addSite({ name: 'Łeba 100% wreck', lat: -16.8, lon: -179.95 });
    await addSite({ name: 'Rainbow Reef', lat: -16.8, lon: 0 });
    expect(await namesAt('/sites?bounds=179,-17,-179,-16')).toEqual([
      'Łeba 100% wreck',
      'Rainbow Reef',
    ]);
    expect(await namesAt('/sites?bounds=-180,-17,180,-16')).toHaveLength(3);
    expect(await namesAt('/sites?q=WRECK+leba')).toEqual(['Łeba 100% wreck']);
    expect(await namesAt('/sites?q=rainbow&bounds=-1,-17,1,-16')).toEqual(['Rainbow Reef']);
    expect(await namesAt('/sites?q=%25')).toEqual([]);
  });

  test('are corrected by whoever added them, in search and on the map too', async () => {
    const { id } = await addSite({ name: 'Thistlegrom', lat: 7, lon: 7, maxDepthM: 3 });
    const twin = await addSite({ lat: 7, lon: 7 });
    const correct = (changes: object, diver = mia) => diver.patch(`/sites/${id}`, changes);
    expect((await correct({ name: 'Mine' }, sam)).status).toBe(403);
    expect((await correct({ name: twin.name })).body.error.code).toBe('site_exists');
    expect((await correct({})).body).toMatchObject({ name: 'Thistlegrom', maxDepthM: 3 });
    const changes = { name: 'Dunraven', lat: -40, lon: -40, maxDepthM: null };
    expect((await correct(changes)).body).toMatchObject(changes);
    expect((await sam.get('/search?q=dunraven')).body.sites).toMatchObject([{ id }]);
    expect((await sam.get('/search?q=thistlegrom')).body.sites).toEqual([]);
    const map = await sam.get('/activities/map?bounds=-41,-41,-39,-39&zoom=8&sites=true');
    expect(JSON.stringify(map.body)).toContain(id);
    const left = await sam.get('/activities/map?bounds=6,6,8,8&zoom=8&sites=true');
    expect(left.body.markers).toMatchObject([{ id: twin.id }]);
  });

  test('bad input is refused with its field', async () => {
    const fieldsOf = ({ status, body }) => [status, Object.keys(body.error.fields)];
    expect(fieldsOf(await server.guest.get('/sites?bounds=1,2,3'))).toEqual([422, ['bounds']]);
    expect(fieldsOf(await server.guest.get('/sites?cursor=x'))).toEqual([422, ['cursor']]);
    expect(fieldsOf(await mia.post('/sites', { name: ' ', lat: 91, lon: 0 }))).toEqual([
      422,
      ['name', 'lat'],
    ]);
    expect((await server.guest.post('/sites', { name: 'A', lat: 1, lon: 1 })).status).toBe(401);
    for (const part of ['', '/conditions', '/photos', '/activities']) {
      expect((await server.guest.get(`/sites/${NO_SITE}${part}`)).status).toBe(404);
    }
    expect((await mia.post(`/sites/${NO_SITE}/conditions`, { note: 'Calm' })).status).toBe(404);
  });

  test('a like name close by is hinted at, and only an exact twin is refused', async () => {
    const hole = { name: 'Blue Hole', lat: 10, lon: 179.999 };
    await addSite(hole);
    await addSite({ ...hole, name: 'Coral Garden' });
    const hints = (name: string, lon: number) =>
      namesAt(`/sites/namesakes?name=${name}&lat=10&lon=${lon}`);
    expect(await hints('the blue hole', -179.99)).toEqual(['Blue Hole']);
    expect(await hints('Blu Hole', 179.99)).toEqual(['Blue Hole']);
    expect(await hints('Blue Hole', 179.9)).toEqual([]);
    expect(await hints('Shark Point', 179.999)).toEqual([]);
    expect((await sam.post('/sites', { ...hole, name: 'blue hole' })).status).toBe(409);
    await addSite({ ...hole, lon: 179.99 });
  });

  test('list their published activities that have not ended, soonest first', async () => {
    const { id: siteId } = await addSite();
    const at = (title: string, days: number, values = {}) =>
      publish(server, mia, {
        title,
        siteId,
        startAt: server.inDays(days),
        endAt: server.inDays(days + 2),
        ...values,
      });
    await Promise.all([at('Later', 9), at('Under way', 4), at('Next', 6), at('Over', 1)]);
    await at('Draft', 7, { status: 'draft' });
    await at('Elsewhere', 7, { siteId: null });
    server.setClock(server.inDays(5));
    const titles = (await everyPage(server.guest, `/sites/${siteId}/activities`)).map(
      ({ title }) => title,
    );
    expect(titles).toEqual(['Under way', 'Next', 'Later']);
  });
});

describe('the conditions log', () => {
  test('runs newest first, and the site shows the latest entry with a reading', async () => {
    const { id } = await addSite();
    const log = `/sites/${id}/conditions`;
    await mia.post(log, { observedOn: '2020-03-02', visibilityM: 0, waterTempC: -1.5, note: 'b' });
    await sam.post(log, {
      observedOn: '2020-03-01',
      visibilityM: 25,
      current: 'strong',
      note: 'c',
    });
    await sam.post(log, { observedOn: '2020-03-03', note: 'a' });
    expect((await everyPage(server.guest, log)).map(({ note }) => note)).toEqual(['a', 'b', 'c']);
    expect((await server.guest.get(`/sites/${id}`)).body).toMatchObject({
      near: expect.stringMatching(/Dahab/),
      latest: { observedOn: '2020-03-02', visibilityM: 0, waterTempC: -1.5, current: null },
    });
  });

  test("an entry is dated in the site's zone, and is never empty or in the future", async () => {
    const log = `/sites/${(await addSite({ lat: -16.8, lon: 179.3 })).id}/conditions`;
    server.setClock('2021-03-12T19:00:00Z');
    expect((await mia.post(log, { current: 'none' })).body.observedOn).toBe('2021-03-13');
    const future = await mia.post(log, { observedOn: '2021-03-14', note: 'Calm' });
    expect(future.body.error.code).toBe('observed_in_future');
    expect((await mia.post(log, { note: ' ' })).body.error.fields.note).toMatch(
      /reading or a note/,
    );
    expect((await server.guest.post(log, { note: 'Calm' })).status).toBe(401);
  });

  test('only its author deletes an entry; a block hides it, and it outlives the account', async () => {
    const log = `/sites/${(await addSite()).id}/conditions`;
    const leaver = await server.diver();
    const { body: own } = await mia.post(log, { note: 'Mine' });
    await leaver.post(log, { note: 'Theirs' });
    expect((await sam.delete(`/site-conditions/${own.id}`)).status).toBe(403);
    expect((await mia.delete(`/site-conditions/${own.id}`)).status).toBe(204);

    await server.db.insert(blocks).values({ blockerId: leaver.id, blockedId: mia.id });
    expect(await everyPage(mia, log)).toEqual([]);
    await server.db.delete(users).where(eq(users.id, leaver.id));
    expect(await everyPage(server.guest, log)).toMatchObject([{ note: 'Theirs', author: null }]);
  });
});

describe('photos', () => {
  async function upload(bytes: Buffer) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), 'reef');
    return (await mia.post('/files', form)).body.id;
  }

  test("an owner's photo becomes public on the site, and goes when it is deleted", async () => {
    const photos = `/sites/${(await addSite()).id}/photos`;
    const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
    const fileId = await upload(await sharp({ create }).png().toBuffer());
    const thumbnail = async () => (await server.guest.get(`/files/${fileId}/thumbnail`)).status;
    expect(await thumbnail()).toBe(401);
    expect((await sam.post(photos, { fileId })).status).toBe(403);

    await mia.post(photos, { fileId });
    const { body: photo } = await mia.post(photos, { fileId, caption: 'The arch' });
    expect(await everyPage(server.guest, photos)).toMatchObject([
      { caption: 'The arch', author: { id: mia.id } },
    ]);
    expect(await thumbnail()).toBe(200);

    expect((await sam.delete(`/site-photos/${photo.id}`)).status).toBe(403);
    expect((await mia.delete(`/site-photos/${photo.id}`)).status).toBe(204);
    expect(await thumbnail()).toBe(404);
    const pdf = await upload(Buffer.from('%PDF-1.4\n%%EOF'));
    expect((await mia.post(photos, { fileId: pdf })).body.error.code).toBe('file_not_photo');
  });
});
