import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { block } from '../../test/friends';
import { found } from '../../test/organizations';
import { divers } from '../../test/registrations';
import { everyPage, itemsOf } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { users } from '../accounts/tables';

const server = useServer();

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

    const bodies = (await everyPage(ann, path, 1)).map(({ body }) => body);
    expect(bodies).toEqual(['new', 'old', 'old 1', 'old 2']);
    expect(await itemsOf(ann, '/notifications')).toMatchObject([
      { kind: 'discussion_reply', details: { postId: reply.id } },
    ]);
    expect(await itemsOf(bob, '/notifications')).toEqual([]);
    for (const { id } of [old, reply])
      expect(await itemsOf(ann, `${path}?threadOf=${id}`)).toMatchObject(
        ['old', 'old 1', 'old 2'].map((body) => ({ body })),
      );
    expect((await server.guest.get(`/activities/${activity.id}/organizer`)).body.postCount).toBe(4);

    const other = await publish(server, organizer);
    expect((await poster(`/activities/${other.id}/posts`)(bob, 'lost', old)).error.code).toBe(
      'post_gone',
    );
    expect(await itemsOf(ann, `/activities/${other.id}/posts?threadOf=${old.id}`)).toEqual([]);
    expect(Object.keys((await say(bob, ' ')).error.fields)).toEqual(['body']);
  });

  test('deleting erases the text and keeps the replies; a block hides; a deleted account is anonymous', async () => {
    const [organizer, ann, bob, cat] = await divers(server, 4);
    const path = `/activities/${(await publish(server, organizer)).id}/posts`;
    const say = poster(path);
    const question = await say(ann, 'question');
    const answer = await say(bob, 'answer', question);

    await block(ann, cat);
    await block(ann, organizer);
    expect(await itemsOf(cat, path)).toMatchObject([
      { hidden: true, body: '', author: null },
      { body: 'answer', canDelete: false },
    ]);
    expect((await say(cat, 'hello', question)).error.code).toBe('post_gone');
    expect((await itemsOf(organizer, path))[0]).toMatchObject({
      body: 'question',
      canDelete: true,
    });

    expect((await bob.delete(`/posts/${question.id}`)).status).toBe(403);
    await organizer.delete(`/posts/${question.id}`);
    await server.db.delete(users).where(eq(users.id, bob.id));
    expect(await itemsOf(ann, path)).toMatchObject([
      { deleted: true, body: '', author: null },
      { body: 'answer', author: null },
    ]);
    await organizer.delete(`/posts/${answer.id}`);
    expect(await itemsOf(ann, path)).toEqual([]);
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
    expect(await itemsOf(member, '/notifications')).toEqual([]);
    expect((await member.delete(`/posts/${post.id}`)).status).toBe(204);
  });
});
