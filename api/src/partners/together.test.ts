import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { befriend, block } from '../../test/friends';
import { divers, register, setStatus } from '../../test/registrations';
import { codeOf, idsOf, itemsOf, noticesOf } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { finishEndedActivities } from '../activities/editing';
import { releaseSeatsOf } from '../registrations/seats';
import { buddyPairs } from './tables';

const server = useServer();
afterEach(() => server.setClock());

/** A dive with that many confirmed divers. */
async function boat(size: number, body: object = {}) {
  const [organizer, ...crew] = await divers(server, size + 1);
  const dive = await publish(server, organizer, { capacity: 12 });
  const seats = await Promise.all(crew.map((diver) => register(diver, dive, body)));
  const at = `/activities/${dive.id}`;
  const need = (diver: Diver) => diver.patch(`${at}/buddy`, { needsBuddy: true });
  const propose = (diver: Diver, { username }: Diver) => diver.post(`${at}/pairs`, { username });
  return {
    organizer,
    crew,
    dive,
    seats,
    at,
    need,
    propose,
    drop: (diver: Diver, other: Diver) => diver.delete(`${at}/pairs/${other.username}`),
    candidates: (diver: Diver) => itemsOf(diver, `${at}/buddy-candidates`),
    buddyOf: async (diver: Diver) => (await diver.get(`${at}/buddy`)).body.buddy?.id ?? null,
    async pair(a: Diver, b: Diver) {
      await need(b);
      await propose(a, b);
      expect((await propose(b, a)).body.buddy.id).toBe(a.id);
    },
  };
}

describe('invitations', () => {
  test('a friend is invited once, holds no seat, and sees their own checklist', async () => {
    const [me, mia, stranger] = await divers(server, 3);
    await befriend(me, mia);
    const dive = await publish(server, stranger, { minDives: 20 });
    const invite = ({ username }: Diver) =>
      me.post(`/activities/${dive.id}/invitations`, { username });
    expect(await codeOf(invite(stranger))).toBe('invite_friends_only');
    await Promise.all([invite(mia), invite(mia)]);
    expect(await noticesOf(mia, 'activity_invitation')).toHaveLength(1);
    const received = await itemsOf(mia, '/invitations');
    expect(received).toMatchObject([
      { inviter: { id: me.id }, activity: { freeSpots: 8, standing: { unmet: ['dives'] } } },
    ]);

    expect((await me.delete(`/invitations/${received[0].id}`)).status).toBe(404);
    await mia.delete(`/invitations/${received[0].id}`);
    await invite(mia);
    expect(await itemsOf(mia, '/invitations')).toEqual([]);
    expect(await itemsOf(me, `/invitations/sent?inviteeId=${mia.id}`)).toHaveLength(1);
  });

  test('a friend who has registered is not rung, and the sender cannot tell', async () => {
    const [me, mia] = await divers(server, 2);
    await befriend(me, mia);
    const dive = await publish(server, me);
    await register(mia, dive);
    const sent = await me.post(`/activities/${dive.id}/invitations`, { username: mia.username });
    expect(sent.status).toBe(201);
    expect(await noticesOf(mia, 'activity_invitation')).toEqual([]);
  });

  test('one ends with registering, a cancellation or a block', async () => {
    const [me, mia] = await divers(server, 2);
    await befriend(me, mia);
    const dives = await Promise.all([1, 2, 3].map(() => publish(server, me)));
    const invite = ({ id }) => me.post(`/activities/${id}/invitations`, { username: mia.username });
    await Promise.all(dives.map(invite));
    await register(mia, dives[0]);
    await me.patch(`/activities/${dives[1].id}`, { status: 'cancelled' });
    expect(await codeOf(invite(dives[1]))).toBe('activity_cancelled');
    expect(await itemsOf(mia, '/invitations')).toMatchObject([{ activity: { id: dives[2].id } }]);
    await block(mia, me);
    expect(await codeOf(invite(dives[2]))).toBe('invite_friends_only');
    expect(await itemsOf(mia, '/invitations')).toEqual([]);
    expect(await noticesOf(mia, 'activity_invitation')).toEqual([]);
  });
});

describe('buddy pairs', () => {
  test('candidates are those who need a buddy, and friends who show that they go', async () => {
    const { crew, seats, organizer, at, need, propose, candidates } = await boat(6);
    const [me, seeker, shown, hidden, quiet, blocked] = crew;
    await Promise.all([befriend(me, shown), befriend(me, hidden), need(seeker), need(blocked)]);
    await shown.patch(`/registrations/${seats[2].id}`, { showGoing: true });
    await block(me, blocked);
    expect(idsOf(await candidates(me))).toEqual([seeker.id, shown.id]);
    for (const other of [hidden, quiet, blocked, organizer])
      expect(await codeOf(propose(me, other))).toBe('not_a_buddy_candidate');
    expect(await codeOf(organizer.get(`${at}/buddy-candidates`))).toBe('pair_needs_seat');
    expect(await codeOf(propose(organizer, seeker))).toBe('pair_needs_seat');
  });

  test('propose, decline, accept and end', async () => {
    const { crew, need, propose, drop, candidates, buddyOf } = await boat(3);
    const [me, lee, rival] = crew;
    await need(lee);
    await Promise.all([propose(me, lee), propose(me, lee)]);
    expect(await noticesOf(lee, 'pair_proposed')).toHaveLength(1);
    expect(await candidates(lee)).toMatchObject([{ id: me.id, proposal: 'received' }]);
    await drop(lee, me);
    expect(await candidates(me)).toMatchObject([{ id: lee.id, proposal: null }]);

    await Promise.all([propose(me, lee), propose(rival, lee)]);
    expect((await propose(lee, me)).body).toMatchObject({
      needsBuddy: false,
      buddy: { id: me.id },
    });
    expect(await noticesOf(me, 'pair_accepted')).toHaveLength(1);
    expect(await noticesOf(lee, 'pair_proposed')).toEqual([]);
    expect(await candidates(rival)).toEqual([]);
    expect(await codeOf(propose(lee, rival))).toBe('already_paired');

    await drop(me, lee);
    expect([await buddyOf(me), await buddyOf(lee)]).toEqual([null, null]);
    expect(await noticesOf(lee, 'pair_ended')).toHaveLength(1);
  });

  test('when all propose to all at once, each has one buddy, who has them', async () => {
    const { crew, need, propose, buddyOf } = await boat(6);
    await Promise.all(crew.map(need));
    const replies = await Promise.all(
      crew.flatMap((a) => crew.filter((b) => b !== a).map((b) => propose(a, b))),
    );
    expect(replies.filter(({ status }) => status !== 201 && status !== 409)).toEqual([]);
    for (const diver of crew) {
      const buddyId = await buddyOf(diver);
      expect(await buddyOf(crew.find(({ id }) => id === buddyId))).toBe(diver.id);
    }
  });

  type Boat = Awaited<ReturnType<typeof boat>>;
  const WAYS_OUT: Record<string, (boat: Boat) => Promise<unknown>> = {
    cancels: ({ crew, seats }) => setStatus(crew[1], seats[1], 'cancelled'),
    'is removed': ({ organizer, seats }) => setStatus(organizer, seats[1], 'rejected'),
    'gives up every seat': ({ crew }) =>
      server.db.transaction((tx) => releaseSeatsOf(tx, crew[1].id, server.context.now)),
    blocks: ({ crew }) => block(crew[1], crew[0]),
  };

  test.each(Object.keys(WAYS_OUT))('a pair ends, with notice, when the buddy %s', async (way) => {
    const trip = await boat(2);
    await trip.pair(trip.crew[0], trip.crew[1]);
    await WAYS_OUT[way](trip);
    expect(await trip.buddyOf(trip.crew[0])).toBeNull();
    expect(await noticesOf(trip.crew[0], 'pair_ended')).toMatchObject([{ actor: null }]);
  });

  test.each(Object.keys(WAYS_OUT))(
    'no pair is left by accepting while the other %s',
    async (way) => {
      const trip = await boat(2);
      const [me, lee] = trip.crew;
      await trip.need(me);
      await trip.propose(lee, me);
      const [accepted] = await Promise.all([trip.propose(me, lee), WAYS_OUT[way](trip)]);
      expect([201, 409]).toContain(accepted.status);
      expect(await server.db.$count(buddyPairs, eq(buddyPairs.activityId, trip.dive.id))).toBe(0);
    },
  );

  test('a finished paired dive is a dive together, and a cancelled one is not', async () => {
    const [kept, cancelled] = [await boat(2), await boat(2)];
    const together = async ({ crew }: Boat) =>
      (await crew[0].get(`/users/${crew[1].username}`)).body.divesTogether;
    for (const { pair, crew } of [kept, cancelled]) await pair(crew[0], crew[1]);
    await cancelled.organizer.patch(cancelled.at, { status: 'cancelled' });
    expect(await together(kept)).toBe(0);
    server.setClock(server.inDays(11));
    await finishEndedActivities(server.context);
    expect([await together(kept), await together(cancelled)]).toEqual([1, 0]);
    expect(await codeOf(kept.drop(kept.crew[0], kept.crew[1]))).toBe('activity_closed');

    await block(kept.crew[0], kept.crew[1]);
    for (const diver of kept.crew) expect(await kept.buddyOf(diver)).toBeNull();
    expect((await itemsOf(kept.organizer, `${kept.at}/registrations`))[0].buddy).not.toBeNull();
  });
});

test('friends going are confirmed friends who chose to show it, on cards and the detail', async () => {
  const { crew, seats, dive, at } = await boat(7, { showGoing: true });
  const me = await server.diver();
  await Promise.all(crew.slice(0, 6).map((friend) => befriend(me, friend)));
  await crew[4].patch(`/registrations/${seats[4].id}`, { showGoing: false });
  await setStatus(crew[5], seats[5], 'cancelled');

  const shown = idsOf(crew.slice(0, 4)).sort();
  const { friendsGoing } = (await me.get(at)).body;
  expect(friendsGoing.count).toBe(4);
  expect(idsOf(friendsGoing.first).sort()).toEqual(shown.slice(0, 3));
  expect(idsOf(await itemsOf(me, `${at}/friends`)).sort()).toEqual(shown);
  expect(await itemsOf(me, '/activities?friendsGoing=true')).toMatchObject([
    { id: dive.id, friendsGoing },
  ]);
  for (const outsider of [server.guest, crew[6]])
    expect((await outsider.get(at)).body).not.toHaveProperty('friendsGoing');
});
