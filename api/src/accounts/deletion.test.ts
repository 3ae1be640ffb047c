import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { PDF, PNG, upload } from '../../test/files';
import { divers, register } from '../../test/registrations';
import { made } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { connect } from '../../test/socket';
import { storeProof } from './proofs';
import { oauthIdentities } from './tables';

const server = useServer();

const uploadNamed = (diver: Diver, bytes: Buffer) =>
  upload(diver, bytes, `${diver.displayName} scan`);

/** Every row of every table that matches, as "table: row". */
async function rowsMatching(pattern: RegExp) {
  const { rows: tables } = await server.db.execute<{ name: string }>(
    sql`select tablename::text as name from pg_tables where schemaname = 'public'`,
  );
  const matches: string[] = [];
  for (const { name } of tables) {
    const { rows } = await server.db.execute<{ line: string }>(
      sql`select row_to_json(one)::text as line from ${sql.identifier(name)} one`,
    );
    matches.push(...rows.map(({ line }) => `${name}: ${line}`).filter((row) => pattern.test(row)));
  }
  return matches;
}

test("no row or file keeps the user's name, address or uploads, but for what others wrote", async () => {
  const names = { username: 'zaqdiver', displayName: 'Łukasz Żaq', email: 'lz+dive@example.net' };
  const leaver = await server.diver({ ...names, emailVerifiedAt: server.inDays(0) });
  const friend = await server.diver();
  const signed = 'Ask ŁUKASZ  żaq (@zaqdiver) at lz+dive@example.net.';
  const [photo, paper] = [await uploadNamed(leaver, PNG), await uploadNamed(leaver, PDF)];
  await made(leaver.patch('/me', { bio: signed, avatarFileId: photo }));
  await made(leaver.post('/me/certifications', { agency: 'PADI', level: 'X', cardFileId: photo }));
  await made(leaver.post('/me/equipment', { name: signed, kind: 'bcd' }));
  await made(leaver.post('/me/documents', { kind: 'medical', fileId: paper }));
  await storeProof(server.context, 'unused', { email: names.email });
  await server.db
    .insert(oauthIdentities)
    .values({ issuer: 'x', subject: 'zaq', userId: leaver.id });

  const texts = { title: signed, description: signed, meetingNote: signed, priceText: signed };
  const own = await publish(server, leaver, { ...texts, placeName: 'Łukasz Żaq’s jetty' });
  await publish(server, leaver, { ...texts, status: 'draft' });
  const renamed = await publish(server, leaver, { title: 'Zaqs wreck weekend' });
  await made(leaver.patch(`/activities/${renamed.id}`, { title: 'Wreck weekend' }));
  await register(friend, own);
  await made(leaver.patch(`/activities/${own.id}`, { startAt: server.inDays(9) }));
  const theirs = await publish(server, friend, { requiredDocKinds: ['medical'] });
  await register(leaver, theirs, { note: signed, documents: [{ kind: 'medical', fileId: paper }] });
  const thread = `/activities/${theirs.id}/posts`;
  const post = await made(leaver.post(thread, { body: signed }));
  await made(friend.post(thread, { body: 'Thanks, Łukasz Żaq', parentId: post.id }));

  const site = await made(leaver.post('/sites', { name: 'Canyon', lat: 28.5, lon: 34.5 }));
  await made(leaver.post(`/sites/${site.id}/conditions`, { visibilityM: 20, note: signed }));
  await made(leaver.post(`/sites/${site.id}/photos`, { fileId: photo, caption: signed }));
  const club = await made(friend.post('/organizations', { name: 'Reef club' }));
  await made(leaver.post(`/organizations/${club.id}/members`));
  await made(leaver.post('/friendships', { username: friend.username }));
  await made(friend.post('/friendships', { username: leaver.username }));
  const report = { targetType: 'user', reason: 'spam' };
  await made(leaver.post('/reports', { ...report, targetId: friend.id, note: signed }));
  await made(friend.post('/reports', { ...report, targetId: leaver.id }));
  const socket = await connect(server.url, leaver);
  socket.say(friend, signed);
  await socket.next('message.new');

  const traces = new RegExp(`[łl]ukasz|[żz]aq|lz.dive|${leaver.id}|${photo}|${paper}`, 'iu');
  expect((await rowsMatching(traces)).length).toBeGreaterThan(25);
  expect((await leaver.delete('/me')).status).toBe(204);

  expect(await rowsMatching(traces)).toEqual([expect.stringContaining('Thanks, Łukasz Żaq')]);
  expect(readdirSync(join(server.context.config.DATA_DIR, 'uploads'))).toEqual([]);
  expect((await leaver.get('/me')).status).toBe(401);
  expect((await friend.get(thread)).body.items[0]).toMatchObject({
    author: null,
    body: 'Ask […] ([…]) at […].',
  });
  expect((await friend.get(`/sites/${site.id}/conditions`)).body.items[0].visibilityM).toBe(20);
});

test('seats go to the waitlist, and future personal activities are cancelled with notice', async () => {
  const [leaver, waiting, organizer] = await divers(server, 3);
  const boat = await publish(server, organizer, { capacity: 1 });
  await register(leaver, boat);
  const queued = await register(waiting, boat);
  const future = await publish(server, leaver);
  const begun = await publish(server, leaver, { startAt: server.inDays(-1) });
  await register(waiting, future);

  expect((await leaver.delete('/me')).status).toBe(204);
  expect((await waiting.get(`/registrations/${queued.id}`)).body.status).toBe('confirmed');
  const read = async ({ id }) => (await waiting.get(`/activities/${id}`)).body;
  expect(await read(future)).toMatchObject({ status: 'cancelled', organizer: null });
  expect((await read(begun)).status).toBe('published');
  expect((await waiting.get('/notifications')).body.items).toContainEqual(
    expect.objectContaining({
      kind: 'activity_cancelled',
      activity: expect.objectContaining({ id: future.id }),
    }),
  );
});

test("a sole owner is refused and loses nothing, and an organization's activities go on", async () => {
  const [owner, heir] = await divers(server, 2);
  const club = await made(owner.post('/organizations', { name: 'Wreck club' }));
  const trip = await publish(server, owner, { orgId: club.id });
  const file = await uploadNamed(owner, PNG);
  const refusal = await owner.delete('/me');
  expect(refusal.status).toBe(409);
  expect(refusal.body.error.message).toContain('Wreck club');
  expect((await owner.get(`/files/${file}`)).status).toBe(200);

  const invitations = `/organizations/${club.id}/invitations`;
  await made(owner.post(invitations, { username: heir.username, role: 'owner' }));
  await made(heir.post(`${invitations}/accept`));
  expect((await owner.delete('/me')).status).toBe(204);
  expect((await heir.get(`/activities/${trip.id}`)).body.status).toBe('published');
});

test('divers who are booked with each other can all leave at once', async () => {
  const group = await divers(server, 4);
  for (const organizer of group) {
    const dive = await publish(server, organizer, { capacity: 1 });
    for (const diver of group) if (diver !== organizer) await register(diver, dive);
  }
  const replies = await Promise.all(group.map((diver) => diver.delete('/me')));
  expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
});
