import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { activityInput, publish } from '../../test/activities';
import { fileForm, PDF, PNG } from '../../test/files';
import { appoint, found } from '../../test/organizations';
import { divers, register } from '../../test/registrations';
import { useServer, type Diver } from '../../test/server';
import { users } from '../accounts/tables';
import { leaveOrganizations } from '.';

const server = useServer();
const items = async (diver: Pick<Diver, 'get'>, path: string) => (await diver.get(path)).body.items;
const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });

describe('organizations', () => {
  test('one is found without accents, with a public logo and representatives but private members', async () => {
    const [owner, member] = await divers(server, 2);
    const upload = async (bytes: Buffer) => (await owner.post('/files', fileForm(bytes))).body.id;
    const bad = await owner.post('/organizations', { name: 'X', logoFileId: await upload(PDF) });
    expect(Object.keys(bad.body.error.fields)).toEqual(['logoFileId']);
    expect((await owner.post('/organizations', { name: '  ' })).status).toBe(422);

    const place = { name: 'Łeba, Poland', lat: 54.76, lon: 17.55 };
    const club = await found(owner, { name: 'Klub Żabka', place, logoFileId: await upload(PNG) });
    expect(await items(server.guest, '/organizations?q=leba+ZABKA')).toMatchObject([
      { id: club.id },
    ]);
    expect(await items(server.guest, '/organizations?q=%25')).toEqual([]);
    expect((await fetch(server.url + club.logoUrl)).status).toBe(200);

    expect(await member.get(`${club.path}/members`)).toMatchObject(refusal(403, 'members_only'));
    await member.post(`${club.path}/members`);
    expect((await owner.post(`${club.path}/members`)).body).toMatchObject({
      role: 'owner',
      memberCount: 2,
    });
    expect(await items(member, `${club.path}/members`)).toHaveLength(2);
    expect(await items(server.guest, `${club.path}/representatives`)).toMatchObject([
      { id: owner.id },
    ]);

    expect((await member.patch(club.path, { name: 'Mine' })).status).toBe(403);
    const edited = await owner.patch(club.path, { logoFileId: null });
    expect(edited.body).toMatchObject({ name: 'Klub Żabka', placeName: place.name, logoUrl: null });
    expect((await fetch(server.url + club.logoUrl)).status).toBe(404);
  });

  test('a role comes only by accepting, and an invitation ends with its sender’s ownership', async () => {
    const [owner, second, guide, blocker] = await divers(server, 4);
    const club = await found(owner);
    await appoint(club, owner, second, 'owner');
    await guide.post(`${club.path}/members`);
    expect(await owner.patch(`${club.path}/members/${guide.id}`, { role: 'editor' })).toMatchObject(
      refusal(409, 'invite_first'),
    );

    await blocker.post('/blocks', { username: second.username });
    const invite = (username: string) => second.post(`${club.path}/invitations`, { username });
    for (const username of ['nobody', blocker.username, owner.username])
      expect(Object.keys((await invite(username)).body.error.fields)).toEqual(['username']);
    await invite(`@${guide.username.toUpperCase()}`);
    expect(await items(guide, '/me/organizations')).toMatchObject([
      { role: 'member', invitedAs: 'editor' },
    ]);
    expect(await items(guide, '/me/organizations?represented=true')).toEqual([]);
    expect(await items(guide, '/notifications')).toMatchObject([
      { kind: 'organization_invitation' },
    ]);

    await owner.delete(`${club.path}/members/${second.id}`);
    expect(await guide.post(`${club.path}/invitations/accept`)).toMatchObject(
      refusal(404, 'no_invitation'),
    );
    expect(await items(guide, '/notifications')).toEqual([]);
  });

  test('a block ends an open invitation', async () => {
    const [owner, guide] = await divers(server, 2);
    const club = await found(owner);
    await owner.post(`${club.path}/invitations`, { username: guide.username });
    await guide.post('/blocks', { username: owner.username });
    expect(await items(guide, '/me/organizations')).toEqual([]);
    expect(await items(owner, `${club.path}/invitations`)).toEqual([]);
  });

  test('of two owners who go at the same moment, in any way, one stays', async () => {
    type Going = (path: string, me: Diver, other: Diver) => Promise<unknown>;
    const ways: Going[] = [
      (path, me) => me.patch(`${path}/members/${me.id}`, { role: 'editor' }),
      (path, me) => me.delete(`${path}/members/${me.id}`),
      (path, me, other) => me.delete(`${path}/members/${other.id}`),
      (_, me) =>
        server.db
          .transaction((tx) => leaveOrganizations(tx, me.id))
          .catch((error) => expect(error.code).toBe('sole_owner')),
    ];
    for (const [first, second] of ways.flatMap((one) => ways.map((other) => [one, other]))) {
      const [a, b] = await divers(server, 2);
      const club = await found(a);
      await appoint(club, a, b, 'owner');
      await Promise.all([first(club.path, a, b), second(club.path, b, a)]);
      const team = await items(server.guest, `${club.path}/representatives`);
      expect(team.filter(({ role }) => role === 'owner')).toHaveLength(1);
    }
  });

  test('a removed editor loses their own activity, also when the organization is deleted', async () => {
    const [owner, editor, diver] = await divers(server, 3);
    const club = await found(owner);
    await appoint(club, owner, editor, 'editor');
    const activity = await publish(server, editor, { orgId: club.id });
    const path = `/activities/${activity.id}`;
    await register(diver, activity);
    expect(await items(server.guest, `${club.path}/activities`)).toMatchObject([
      { organizer: { name: club.name } },
    ]);
    expect(await editor.patch(path, { orgId: null })).toMatchObject(
      refusal(403, 'owner_moves_activity'),
    );

    await owner.delete(`${club.path}/members/${editor.id}`);
    expect((await editor.get(`${path}/participants.csv`)).status).toBe(403);
    expect(
      (await editor.post('/activities', activityInput(server, { orgId: club.id }))).status,
    ).toBe(403);

    expect(await owner.delete(club.path)).toMatchObject(refusal(409, 'has_upcoming_activities'));
    await owner.patch(path, { status: 'cancelled' });
    expect((await owner.delete(club.path)).status).toBe(204);
    expect((await editor.get(`${path}/registrations`)).status).toBe(403);
    expect((await diver.get(path)).body).toMatchObject({ status: 'cancelled', organizer: null });
  });
});

describe('discussions', () => {
  const poster = (path: string) => async (diver: Diver, body: string, parent?: { id: string }) =>
    (await diver.post(path, { body, parentId: parent?.id })).body;

  test('threads come newest first with their replies in order, across pages', async () => {
    const [organizer, ann, bob] = await divers(server, 3);
    const activity = await publish(server, organizer);
    const path = `/activities/${activity.id}/posts`;
    const say = poster(path);
    const old = await say(ann, 'old');
    await say(bob, 'new');
    const reply = await say(bob, 'old 1', old);
    expect(await say(bob, 'old 2', reply)).toMatchObject({ replyTo: { id: bob.id } });

    const bodies = [];
    for (let cursor = ''; cursor !== null;) {
      const page = (await ann.get(`${path}?limit=1&cursor=${cursor}`)).body;
      bodies.push(...page.items.map(({ body }) => body));
      cursor = page.nextCursor;
    }
    expect(bodies).toEqual(['new', 'old', 'old 1', 'old 2']);
    expect(await items(ann, '/notifications')).toMatchObject([
      { kind: 'discussion_reply', details: { postId: reply.id } },
    ]);
    expect(await items(bob, '/notifications')).toEqual([]);
    for (const { id } of [old, reply])
      expect(await items(ann, `${path}?threadOf=${id}`)).toMatchObject(
        ['old', 'old 1', 'old 2'].map((body) => ({ body })),
      );
    expect((await server.guest.get(`/activities/${activity.id}/organizer`)).body.postCount).toBe(4);

    const other = await publish(server, organizer);
    expect((await poster(`/activities/${other.id}/posts`)(bob, 'lost', old)).error.code).toBe(
      'post_gone',
    );
    expect(await items(ann, `/activities/${other.id}/posts?threadOf=${old.id}`)).toEqual([]);
    expect(Object.keys((await say(bob, ' ')).error.fields)).toEqual(['body']);
  });

  test('deleting erases the text and keeps the replies; a block hides; a deleted account is anonymous', async () => {
    const [organizer, ann, bob, cat] = await divers(server, 4);
    const path = `/activities/${(await publish(server, organizer)).id}/posts`;
    const say = poster(path);
    const question = await say(ann, 'question');
    const answer = await say(bob, 'answer', question);

    await ann.post('/blocks', { username: cat.username });
    await ann.post('/blocks', { username: organizer.username });
    expect(await items(cat, path)).toMatchObject([
      { hidden: true, body: '', author: null },
      { body: 'answer', canDelete: false },
    ]);
    expect((await say(cat, 'hello', question)).error.code).toBe('post_gone');
    expect((await items(organizer, path))[0]).toMatchObject({ body: 'question', canDelete: true });

    expect((await bob.delete(`/posts/${question.id}`)).status).toBe(403);
    await organizer.delete(`/posts/${question.id}`);
    await server.db.delete(users).where(eq(users.id, bob.id));
    expect(await items(ann, path)).toMatchObject([
      { deleted: true, body: '', author: null },
      { body: 'answer', author: null },
    ]);
    await organizer.delete(`/posts/${answer.id}`);
    expect(await items(ann, path)).toEqual([]);
  });

  test('an organization’s is for its members, who alone can report its posts', async () => {
    const [owner, member, stranger] = await divers(server, 3);
    const club = await found(owner);
    const path = `${club.path}/posts`;
    await member.post(`${club.path}/members`);
    const post = await poster(path)(member, 'hello');
    const report = (diver: Diver, targetId: string) =>
      diver.post('/reports', { targetType: 'post', targetId, reason: 'spam' });
    expect((await stranger.get(path)).status).toBe(403);
    expect((await report(stranger, post.id)).status).toBe(403);
    expect((await report(owner, club.id)).status).toBe(404);
    expect((await report(owner, post.id)).status).toBe(201);

    await member.delete(`${club.path}/members/${member.id}`);
    await poster(path)(owner, 'too late', post);
    expect(await items(member, '/notifications')).toEqual([]);
    expect((await member.delete(`/posts/${post.id}`)).status).toBe(204);
  });
});
