import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { fileForm, PDF } from '../../test/files';
import { divers, giveFile, register, setStatus } from '../../test/registrations';
import { useServer } from '../../test/server';
import { buddyPairs } from '../partners/tables';

const server = useServer();

test('Export: a name with accents and a note with a formula and a line break are one record of text', async () => {
  const [organizer, buddy, waiting, gone] = await divers(server, 4);
  const lukasz = await server.diver({ displayName: 'Łukasz Żak', loggedDives: 42 });
  await lukasz.post('/me/certifications', {
    agency: 'PADI',
    level: 'Rescue Diver',
    number: 'N-77123',
  });
  const activity = await publish(server, organizer, { capacity: 2 });
  const path = `/activities/${activity.id}`;
  await setStatus(gone, await register(gone, activity), 'cancelled');
  await register(lukasz, activity, { note: '=1+1, "hi"\nsecond line' });
  await register(buddy, activity, { note: 'one\ntwo' });
  await register(waiting, activity);
  await server.db.insert(buddyPairs).values([
    { activityId: activity.id, userId: lukasz.id, buddyId: buddy.id },
    { activityId: activity.id, userId: buddy.id, buddyId: lukasz.id },
  ]);
  await organizer.patch(path, { minDives: 20 });

  const { bytes, body, headers } = await organizer.get(`${path}/participants.csv`);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(body).not.toMatch(/@example|N-77123/);
  expect(
    parse(bytes, { bom: true, columns: true, record_delimiter: ['\r\n', '\n'] }),
  ).toMatchObject([
    {
      Name: 'Łukasz Żak',
      Note: `'=1+1, "hi"\nsecond line`,
      Card: 'PADI Rescue Diver',
      'Logged dives': '42',
      Buddy: buddy.displayName,
    },
    { Status: 'Confirmed', Note: 'one\ntwo', 'Does not meet': 'Logged dives' },
    { Status: 'Waitlist #1', Buddy: '' },
  ]);
  expect((await organizer.get(`${path}/registrations?active=true`)).body.items).toMatchObject([
    { buddy: { id: buddy.id }, unmet: [] },
    { unmet: ['dives'] },
    { buddy: null },
  ]);
  expect((await lukasz.get(`${path}/participants.csv`)).status).toBe(403);

  server.setClock(server.inDays(45));
  expect((await organizer.get(`${path}/participants.csv`)).body).not.toContain('Rescue');
  server.setClock();
});

test('sorted by status, the list is in the order of the export, across its pages', async () => {
  const [organizer, first, second, third] = await divers(server, 4);
  const activity = await publish(server, organizer, { capacity: 2, regMode: 'approval' });
  const path = `/activities/${activity.id}`;
  await register(first, activity);
  await setStatus(organizer, await register(second, activity), 'confirmed');
  await register(third, activity);
  async function listed(sort: string) {
    const usernames = [];
    for (let next = ''; next !== null;) {
      const { body } = await organizer.get(`${path}/registrations?sort=${sort}&limit=1${next}`);
      usernames.push(body.items[0].user.username);
      next = body.nextCursor && `&cursor=${body.nextCursor}`;
    }
    return usernames;
  }

  const { bytes } = await organizer.get(`${path}/participants.csv`);
  const exported = parse(bytes, { bom: true, from: 2 }).map(([, username]) => username);
  expect(exported).toEqual([second.username, first.username, third.username]);
  expect(await listed('status')).toEqual(exported);
  expect(await listed('arrival')).toEqual([first.username, second.username, third.username]);
});

test('only an organizer verifies, and only the file that they looked at', async () => {
  const [organizer, diver] = await divers(server, 2);
  const activity = await publish(server, organizer, { requiredDocKinds: ['medical'] });
  const [fileId, newer] = [await giveFile(server, diver), await giveFile(server, diver)];
  const { id } = await register(diver, activity, { documents: [{ kind: 'medical', fileId }] });
  const path = `/registrations/${id}`;
  const verify = async (by: typeof diver, file: string) =>
    (await by.patch(`${path}/documents/medical`, { fileId: file, verified: true })).status;

  expect(await verify(diver, fileId)).toBe(403);
  expect(await verify(organizer, fileId)).toBe(204);
  expect((await diver.get(path)).body.documents).toMatchObject([{ verified: true }]);
  await diver.patch(path, { documents: [{ kind: 'medical', fileId: newer }] });
  expect(await verify(organizer, fileId)).toBe(409);
  await setStatus(organizer, { id }, 'rejected');
  expect(await verify(organizer, newer)).toBe(403);
});

test('materials reach confirmed participants only, and go with their file', async () => {
  const [organizer, confirmed, waiting] = await divers(server, 3);
  const activity = await publish(server, organizer, { capacity: 1 });
  const path = `/activities/${activity.id}/materials`;
  await register(confirmed, activity);
  await register(waiting, activity);
  const foreign = await organizer.post(path, {
    title: 'Theirs',
    fileId: await giveFile(server, waiting),
  });
  expect(foreign.body.error.code).toBe('file_not_yours');

  const fileId = (await organizer.post('/files', fileForm(PDF, 'manual.pdf'))).body.id;
  const { id } = (await organizer.post(path, { title: 'Manual', fileId })).body;
  expect((await confirmed.get(path)).body.items).toMatchObject([
    { title: 'Manual', file: { name: 'manual.pdf' } },
  ]);
  expect((await confirmed.get('/notifications')).body.items[0].kind).toBe('material_added');
  expect((await confirmed.get(`/files/${fileId}`)).bytes).toEqual(PDF);
  expect((await waiting.get(path)).status).toBe(403);

  expect((await confirmed.delete(`/materials/${id}`)).status).toBe(403);
  await organizer.delete(`/materials/${id}`);
  expect((await organizer.get(`/files/${fileId}`)).status).toBe(404);
});
