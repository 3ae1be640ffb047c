import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import {
  activityAndDivers,
  giveCard,
  register,
  registerAll,
  setStatus,
} from '../../test/registrations';
import { onPostgres, useServer } from '../../test/server';
import { releaseSeatsOf } from './seats';
import { registrations } from './tables';

const server = useServer();
const { inbox } = server;
afterEach(() => server.setClock());

describe('seats', () => {
  test('acceptance 6: the third diver waits, and is confirmed when one cancels', async () => {
    const { organizer, activity, path, standing, people } = await activityAndDivers(
      server,
      { capacity: 2 },
      3,
    );
    const made = await registerAll(people, activity);
    expect(made.map(({ status }) => status)).toEqual(['confirmed', 'confirmed', 'waitlisted']);
    expect((await server.guest.get(path)).body).toMatchObject({ freeSpots: 0, waitlistCount: 1 });

    await setStatus(people[0], made[0], 'cancelled');
    expect((await standing(people[2])).status).toBe('confirmed');
    expect(await inbox(people[2])).toEqual(['registration_confirmed']);
    expect((await inbox(organizer)).at(-1)).toBe('registration_withdrawn');
  });

  test('one seat, ten divers at once, one of them twice', async () => {
    const { organizer, activity, path, people } = await activityAndDivers(
      server,
      { capacity: 1 },
      10,
    );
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
    const { organizer, activity, standing, people } = await activityAndDivers(
      server,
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
    const { organizer, activity, path, standing, people } = await activityAndDivers(
      server,
      { capacity: 1 },
      4,
    );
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
    const { organizer, activity, path, standing, people } = await activityAndDivers(
      server,
      { capacity: 1 },
      4,
    );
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
    const { organizer, activity, path, standing, people } = await activityAndDivers(
      server,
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
    const { organizer, activity, standing, people } = await activityAndDivers(
      server,
      { capacity: 1 },
      2,
    );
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
      const { organizer, activity, path, people } = await activityAndDivers(
        server,
        { capacity: 10 },
        200,
      );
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
