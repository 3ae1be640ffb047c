import { randomUUID } from 'node:crypto';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { friendIdsOf } from '../../friends/conditions';
import type { Context } from '../../platform/context';
import { createPump, type Events } from '../../platform/events';
import { isOnline } from '../queries';
import { presences } from '../tables';
import { presenceChanged } from '../topics';
import type { SocketGroups } from './groups';

export const RENEW_PRESENCE_MS = 30_000;
const LIFETIME = sql`interval '75 seconds'`;
const PAUSE_MS = 200;
const IDS_PER_EVENT = 150;

interface Presence {
  /** Call it when one of the user's sockets has opened or closed. */
  note(userId: string): void;
  /** Keeps this process's users online, and takes a dead process's offline. */
  renew(): Promise<void>;
  close(): Promise<void>;
}

const uuids = (ids: string[]): SQL => sql`${sql.param(ids)}::uuid[]`;

function takeAll(ids: Set<string>): string[] {
  const all = [...ids];
  ids.clear();
  return all;
}

/** Records who is connected here, and tells this process's sockets of friends who come and go. */
export function startPresence(
  { db, log }: Context,
  events: Events,
  byUser: SocketGroups,
): Presence {
  const serverId = randomUUID();
  const onError = (error: unknown): void => log.warn({ error }, 'presence failed');
  const unrecorded = new Set<string>();
  const untold = new Set<string>();

  async function announce(rows: { userId: string }[]): Promise<void> {
    const ids = rows.map(({ userId }) => userId);
    while (ids.length > 0) await events.publish(presenceChanged, ids.splice(0, IDS_PER_EVENT));
  }

  async function remove(where: SQL | undefined): Promise<void> {
    await announce(await db.delete(presences).where(where).returning());
  }

  async function record(): Promise<void> {
    const ids = takeAll(unrecorded);
    const here = ids.filter((id) => byUser.has(id));
    const gone = ids.filter((id) => !byUser.has(id));
    if (gone.length > 0)
      await remove(and(eq(presences.serverId, serverId), sql`user_id = any(${uuids(gone)})`));
    if (here.length === 0) return;
    // The outer select sees the table as it was, so a renewal announces nobody.
    const { rows } = await db.execute<{ userId: string }>(sql`
      with recorded as (
        insert into ${presences} (user_id, server_id, expires_at)
        select id, ${serverId}::uuid, now() + ${LIFETIME} from ${users} where id = any(${uuids(here)})
        on conflict (user_id, server_id) do update set expires_at = excluded.expires_at
        returning user_id)
      select user_id as "userId" from recorded where not ${isOnline(sql`recorded.user_id`)}`);
    await announce(rows);
  }

  async function tellFriends(): Promise<void> {
    const userId = sql`changed.id`;
    const { rows } = await db.execute<{ userId: string; online: boolean; friends: string[] }>(sql`
      select ${userId} as "userId", ${isOnline(userId)} as online,
        array(select friend.id::text from ${friendIdsOf(userId)} friend) as friends
      from unnest(${uuids(takeAll(untold))}) changed (id)`);
    for (const { friends, ...state } of rows)
      for (const friend of friends) byUser.send(friend, { type: 'presence', ...state });
  }

  const recorder = createPump(record, onError, PAUSE_MS);
  const teller = createPump(tellFriends, onError);
  events.on(presenceChanged, (ids) => {
    for (const id of ids) untold.add(id);
    teller.wake();
  });

  function note(userId: string): void {
    unrecorded.add(userId);
    recorder.wake();
  }

  return {
    note,
    renew() {
      byUser.keys().forEach(note);
      return remove(lt(presences.expiresAt, sql`now()`));
    },
    async close() {
      await Promise.all([recorder.stop(), teller.stop()]);
      await remove(eq(presences.serverId, serverId)).catch(onError);
    },
  };
}
