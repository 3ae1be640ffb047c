import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import {
  activityAndDivers,
  divers,
  giveCard,
  giveFile,
  register,
  registerAll,
  setStatus,
} from '../../test/registrations';
import { everyPage } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { orgMembers, organizations } from '../organizations/tables';

const server = useServer();
const { inbox } = server;
afterEach(() => server.setClock());

describe('requirements', () => {
  test('acceptance 7: a rank below the minimum blocks, with the reason', async () => {
    const {
      activity,
      path,
      people: [diver],
    } = await activityAndDivers(server, { minCertRank: 3 }, 1);
    await giveCard(server, diver, 2);
    const refused = await diver.post(`${path}/registrations`);
    expect(refused.status).toBe(409);
    expect(refused.body.error.message).toContain('Advanced level or higher');
    await giveCard(server, diver, 4);
    expect((await register(diver, activity)).status).toBe('confirmed');
  });

  test('too few logged dives wait for approval, in auto mode too', async () => {
    const { activity } = await activityAndDivers(server, { minDives: 20 }, 0);
    expect((await register(await server.diver({ loggedDives: 19 }), activity)).status).toBe(
      'pending',
    );
    expect((await register(await server.diver({ loggedDives: 20 }), activity)).status).toBe(
      'confirmed',
    );
  });

  test('a document must be attached, the diver’s own, and valid through the end', async () => {
    const dates = { startAt: '2099-03-13T05:00:00Z', endAt: '2099-03-13T23:00:00Z' };
    const {
      organizer,
      activity,
      path,
      people: [diver, other],
    } = await activityAndDivers(server, { ...dates, requiredDocKinds: ['medical'] }, 2);
    const send = (fileId: string) =>
      diver.post(`${path}/registrations`, { documents: [{ kind: 'medical', fileId }] });
    const medical = (expiresOn: string) => giveFile(server, diver, { kind: 'medical', expiresOn });

    expect((await diver.post(`${path}/registrations`)).body.error.code).toBe('documents_missing');
    expect((await send(await giveFile(server, other))).status).toBe(403);
    // It ends on the 14th in Dahab.
    expect((await send(await medical('2099-03-13'))).body.error.code).toBe('document_expires');
    const made = (await send(await medical('2099-03-14'))).body;
    expect(made.status).toBe('confirmed');

    await organizer.patch(path, { endAt: '2099-03-15T10:00:00Z' });
    const seen = async () => (await organizer.get(`/registrations/${made.id}`)).body;
    expect((await seen()).unmet).toEqual(['medical']);
    const documents = [{ kind: 'medical', fileId: await giveFile(server, diver) }];
    expect((await organizer.patch(`/registrations/${made.id}`, { documents })).status).toBe(403);
    await diver.patch(`/registrations/${made.id}`, { documents });
    expect(await seen()).toMatchObject({ unmet: [], documents });

    await setStatus(diver, made, 'cancelled');
    expect(await seen()).toMatchObject({ documents: [], card: null, activityId: activity.id });
  });
});

describe('around a registration', () => {
  test('a change of dates, place or status reaches every active diver and nobody else', async () => {
    const { organizer, activity, path, people } = await activityAndDivers(
      server,
      { capacity: 1 },
      3,
    );
    const made = await registerAll(people, activity);
    await setStatus(people[2], made[2], 'cancelled');
    await organizer.patch(path, { title: 'A new title' });
    await organizer.patch(path, { startAt: server.inDays(9) });
    await organizer.patch(path, { placeName: 'Lighthouse jetty' });
    expect((await organizer.patch(path, { startAt: server.inDays(99) })).status).toBe(422);
    await organizer.patch(path, { status: 'cancelled' });

    const told = ['activity_changed dates', 'activity_changed place', 'activity_cancelled'];
    expect(await Promise.all(people.map(inbox))).toEqual([told, told, []]);
    expect((await people[0].get(path)).body.registration.bookedPlan).toMatchObject({
      startAt: activity.startAt,
      placeName: activity.placeName,
    });
    expect((await people[2].post(`${path}/registrations`)).body.error.code).toBe(
      'activity_cancelled',
    );
  });

  test('showing that I am going starts off, and the last choice is remembered', async () => {
    const {
      organizer,
      activity,
      people: [diver],
    } = await activityAndDivers(server, {}, 1);
    expect((await register(diver, activity)).showGoing).toBe(false);
    await register(diver, await publish(server, organizer), { showGoing: true });
    expect((await diver.get('/me')).body.showGoing).toBe(true);
  });

  test('an organization’s list follows the current role, page by page', async () => {
    const [editor, ...people] = await divers(server, 4);
    const [{ id: orgId }] = await server.db
      .insert(organizations)
      .values({ name: 'Reef Club' })
      .returning();
    await server.db.insert(orgMembers).values({ orgId, userId: editor.id, role: 'editor' });
    const activity = await publish(server, editor, { orgId });
    await registerAll(people, activity);
    const list = `/activities/${activity.id}/registrations?limit=2`;
    const first = (await editor.get(list)).body;
    const second = (await editor.get(`${list}&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(({ user }) => user.id)).toEqual(
      people.map(({ id }) => id),
    );
    expect(JSON.stringify(first)).not.toContain('@example.com');
    expect(await inbox(editor)).toHaveLength(3);
    const standingOf = async (who: Diver, list: string) =>
      (await who.get(`/me/activities?list=${list}`)).body.items[0].standing;
    expect((await standingOf(editor, 'organized')).canManage).toBe(true);
    expect((await standingOf(people[0], 'upcoming')).canManage).toBe(false);
    expect((await server.guest.get(`/activities/${activity.id}/organizer`)).body.contact).toBe(
      editor.username,
    );

    await server.db
      .update(orgMembers)
      .set({ role: 'member' })
      .where(eq(orgMembers.userId, editor.id));
    expect((await editor.get(list)).status).toBe(403);
    expect((await editor.get('/me/activities?list=organized')).body.items).toEqual([]);
  });

  test('my activities are split into lists, the soonest first and the past last', async () => {
    const [organizer, diver] = await divers(server, 2);
    const at = (title: string, day: number, values = {}) =>
      publish(server, organizer, {
        title,
        startAt: server.inDays(day),
        endAt: server.inDays(day + 0.5),
        ...values,
      });
    const booked = [
      await at('later', 9),
      await at('over', 1),
      await at('soon', 5),
      await at('asked', 7, { regMode: 'approval' }),
    ];
    for (const activity of booked) await register(diver, activity);
    await at('draft', 3, { status: 'draft' });
    server.setClock(server.inDays(2));

    const titles = async (who: Diver, list: string) =>
      (await everyPage(who, `/me/activities?list=${list}`, 1)).map(({ title }) => title);
    expect(await titles(diver, 'upcoming')).toEqual(['soon', 'later']);
    expect(await titles(diver, 'waiting')).toEqual(['asked']);
    expect(await titles(diver, 'past')).toEqual(['over']);
    expect(await titles(organizer, 'organized')).toEqual(['soon', 'asked', 'later', 'over']);
    expect(await titles(organizer, 'drafts')).toEqual(['draft']);
    expect((await diver.get(`/activities/${booked[2].id}/organizer`)).body).toMatchObject({
      pastCount: 1,
      upcoming: [{ title: 'asked', standing: { status: 'pending' } }, { title: 'later' }],
    });
  });
});
