import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { divers, giveCard, giveFile, register, setStatus } from '../../test/registrations';
import { onPostgres, useServer, type Diver } from '../../test/server';
import { notifications } from '../notifications/tables';
import { orgMembers, organizations } from '../organizations/tables';
import { releaseSeatsOf } from './seats';
import { registrations } from './tables';

const server = useServer();
afterEach(() => server.setClock());

async function setUp(values: object, count: number) {
  const organizer = await server.diver();
  const activity = await publish(server, organizer, values);
  const path = `/activities/${activity.id}`;
  const standing = async (diver: Diver) => (await diver.get(path)).body.standing;
  return { organizer, activity, path, standing, people: await divers(server, count) };
}

async function registerAll(people: Diver[], activity: { id: string }) {
  const made = [];
  for (const diver of people) made.push(await register(diver, activity));
  return made;
}

async function inbox(diver: Diver) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, diver.id))
    .orderBy(notifications.createdAt);
  return rows.map(({ kind, details }) => [kind, ...(details.changed ?? [])].join(' '));
}

describe('seats', () => {
  test('acceptance 6: the third diver waits, and is confirmed when one cancels', async () => {
    const { organizer, activity, path, standing, people } = await setUp({ capacity: 2 }, 3);
    const made = await registerAll(people, activity);
    expect(made.map(({ status }) => status)).toEqual(['confirmed', 'confirmed', 'waitlisted']);
    expect((await server.guest.get(path)).body).toMatchObject({ freeSpots: 0, waitlistCount: 1 });

    await setStatus(people[0], made[0], 'cancelled');
    expect((await standing(people[2])).status).toBe('confirmed');
    expect(await inbox(people[2])).toEqual(['registration_confirmed']);
    expect((await inbox(organizer)).at(-1)).toBe('registration_withdrawn');
  });

  test('one seat, ten divers at once, one of them twice', async () => {
    const { organizer, activity, path, people } = await setUp({ capacity: 1 }, 10);
    await Promise.all([...people, people[3]].map((diver) => register(diver, activity)));
    const { items } = (await organizer.get(`${path}/registrations`)).body;
    expect(items.map(({ status }) => status)).toEqual([
      'confirmed',
      ...Array(9).fill('waitlisted'),
    ]);
    expect(items.map(({ waitlistPosition }) => waitlistPosition)).toEqual([
      null,
      1,
      2,
      3,
      4,
      5,
      6,
      7,
      8,
      9,
    ]);
  });

  test('in approval mode, a rejection moves the waitlist up to pending', async () => {
    const { organizer, activity, standing, people } = await setUp(
      { capacity: 2, regMode: 'approval' },
      3,
    );
    const [a, b, c] = await registerAll(people, activity);
    expect([a.status, b.status, c.status, c.waitlistPosition]).toEqual([
      'pending',
      'pending',
      'waitlisted',
      1,
    ]);
    expect((await setStatus(organizer, c, 'confirmed')).body.error.code).toBe('full');

    await setStatus(organizer, a, 'rejected');
    expect((await standing(people[2])).status).toBe('pending');
    expect((await setStatus(organizer, b, 'confirmed')).body.status).toBe('confirmed');
    expect(await Promise.all(people.map(inbox))).toEqual([
      ['registration_rejected'],
      ['registration_confirmed'],
      ['registration_pending'],
    ]);
  });

  test('only the organizer undoes a removal; who cancelled rejoins at the back', async () => {
    const { organizer, activity, path, standing, people } = await setUp({ capacity: 1 }, 4);
    const [a, b, c] = await registerAll(people, activity);
    await setStatus(organizer, a, 'rejected');
    expect((await people[0].post(`${path}/registrations`)).body.error.code).toBe(
      'registration_rejected',
    );
    expect((await setStatus(people[0], a, 'cancelled')).status).toBe(409);
    expect((await setStatus(people[0], a, 'pending')).status).toBe(403);
    expect((await setStatus(organizer, a, 'pending')).body).toMatchObject({
      status: 'waitlisted',
      waitlistPosition: 1,
    });

    await setStatus(people[2], c, 'cancelled');
    expect((await setStatus(organizer, c, 'confirmed')).body.error.code).toBe('registration_ended');
    expect(await register(people[2], activity)).toMatchObject({ id: c.id, waitlistPosition: 3 });
    expect((await standing(people[3])).waitlistPosition).toBe(2);
    expect((await setStatus(organizer, b, 'cancelled')).status).toBe(403);
    expect((await setStatus(people[3], b, 'rejected')).status).toBe(403);
    expect((await people[3].get(`/registrations/${b.id}`)).status).toBe(403);
    expect((await people[3].get(`${path}/registrations`)).status).toBe(403);
  });

  test('a higher capacity promotes in order, and judges each diver again', async () => {
    const { organizer, activity, path, standing, people } = await setUp({ capacity: 1 }, 4);
    await registerAll(people, activity);
    await giveCard(server, people[1], 3);
    await organizer.patch(path, { capacity: 3, minCertRank: 3 });
    const standings = await Promise.all(people.map(standing));
    expect(standings.map(({ status }) => status)).toEqual([
      'confirmed',
      'confirmed',
      'pending',
      'waitlisted',
    ]);
    expect((await organizer.patch(path, { capacity: 2 })).body.error.code).toBe(
      'capacity_below_held',
    );
    const { items } = (await organizer.get(`${path}/registrations?status=confirmed`)).body;
    expect(items).toMatchObject([
      { unmet: ['level'], card: null },
      { unmet: [], card: { rank: 3 } },
    ]);
  });

  test('promotion goes on after the deadline, and stops at the start', async () => {
    const { organizer, activity, path, standing, people } = await setUp(
      { capacity: 1, regDeadline: server.inDays(5) },
      4,
    );
    const [a, b] = await registerAll(people.slice(0, 3), activity);
    server.setClock(server.inDays(6));
    expect((await people[3].post(`${path}/registrations`)).body.error.code).toBe(
      'registration_closed',
    );
    await setStatus(people[0], a, 'cancelled');
    expect((await standing(people[1])).status).toBe('confirmed');

    server.setClock(activity.startAt);
    expect((await setStatus(people[1], b, 'cancelled')).body.error.code).toBe('already_started');
    await setStatus(organizer, b, 'rejected');
    expect((await standing(people[2])).status).toBe('waitlisted');
  });

  test('releasing a diver’s seats promotes in each of their activities', async () => {
    const { organizer, activity, standing, people } = await setUp({ capacity: 1 }, 2);
    const second = await publish(server, organizer, { capacity: 1 });
    await registerAll(people, activity);
    await registerAll(people, second);
    await server.db.transaction((tx) => releaseSeatsOf(tx, people[0].id, server.context.now));
    expect((await standing(people[1])).status).toBe('confirmed');
    expect(await inbox(people[1])).toEqual(['registration_confirmed', 'registration_confirmed']);
  });

  test.runIf(onPostgres)(
    '200 registrations for 10 seats, among cancellations and capacity changes',
    async () => {
      const { organizer, activity, path, people } = await setUp({ capacity: 10 }, 200);
      const rolls = fc.sample(fc.nat(99), { seed: 4, numRuns: people.length });
      const faults: string[] = [];

      // One statement sees one moment, so these hold at every commit, not only at the end.
      async function inspect() {
        const { rows } = await server.db.execute<Record<string, number>>(`
        select capacity, confirmed_count, waitlist_count,
          count(*) filter (where r.status = 'confirmed')::int as seated,
          count(*) filter (where r.status = 'waitlisted')::int as waiting,
          max(ticket) filter (where r.status = 'confirmed')::int as last_seated,
          min(ticket) filter (where r.status = 'waitlisted')::int as first_waiting
        from activities a left join registrations r on r.activity_id = a.id
        where a.id = '${activity.id}' group by a.id`);
        const [now] = rows;
        if (now.seated > now.capacity) faults.push('overbooked');
        if (now.waiting > 0 && now.seated < now.capacity) faults.push('a seat is empty');
        if (now.waiting > 0 && now.last_seated > now.first_waiting) faults.push('out of order');
        if (now.seated !== now.confirmed_count || now.waiting !== now.waitlist_count)
          faults.push('miscounted');
      }

      await Promise.all(
        people.map(async (diver, index) => {
          const made = await register(diver, activity);
          await inspect();
          if (rolls[index] < 35 || index < 8) {
            expect((await setStatus(diver, made, 'cancelled')).status).toBe(200);
            if (rolls[index] < 10) await register(diver, activity);
          } else if (index % 10 === 0) {
            const reply = await organizer.patch(path, { capacity: 8 + (rolls[index] % 12) });
            expect([200, 409]).toContain(reply.status);
          }
          await inspect();
        }),
      );
      await inspect();
      expect(faults).toEqual([]);
      expect(await server.db.$count(registrations, eq(registrations.activityId, activity.id))).toBe(
        200,
      );
      expect((await server.guest.get(path)).body.freeSpots).toBe(0);
    },
    120_000,
  );
});

describe('requirements', () => {
  test('acceptance 7: a rank below the minimum blocks, with the reason', async () => {
    const {
      activity,
      path,
      people: [diver],
    } = await setUp({ minCertRank: 3 }, 1);
    await giveCard(server, diver, 2);
    const refused = await diver.post(`${path}/registrations`);
    expect(refused.status).toBe(409);
    expect(refused.body.error.message).toContain('Advanced level or higher');
    await giveCard(server, diver, 4);
    expect((await register(diver, activity)).status).toBe('confirmed');
  });

  test('too few logged dives wait for approval, in auto mode too', async () => {
    const { activity } = await setUp({ minDives: 20 }, 0);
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
    } = await setUp({ ...dates, requiredDocKinds: ['medical'] }, 2);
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
    const { organizer, activity, path, people } = await setUp({ capacity: 1 }, 3);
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
    } = await setUp({}, 1);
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

    async function titles(who: Diver, list: string, cursor = ''): Promise<string[]> {
      const { items, nextCursor } = (
        await who.get(`/me/activities?list=${list}&limit=1&cursor=${cursor}`)
      ).body;
      return [
        ...items.map(({ title }) => title),
        ...(nextCursor ? await titles(who, list, nextCursor) : []),
      ];
    }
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
