import {
  friendRoutes,
  type Diver,
  type FriendshipChanges,
  type FriendStanding,
} from '@dive/core/friends';
import { call, refresh, useAction } from '@/lib/api';
import { settle, showAtOnce } from './expected';
import { FRIEND_READS, GOING_READS } from './queries';

interface Move {
  leadsTo: FriendStanding;
  /** Gives the friendship's id afterwards. */
  send(friendshipId: string | null, username: string): Promise<string | null>;
}

const patch =
  (body: FriendshipChanges): Move['send'] =>
  async (id) =>
    (await call(friendRoutes.update, { params: { id: String(id) }, body })).id;

const MOVES = {
  request: {
    leadsTo: 'sent',
    send: async (_, username) => (await call(friendRoutes.request, { body: { username } })).id,
  },
  accept: { leadsTo: 'friend', send: patch({ status: 'accepted' }) },
  decline: { leadsTo: 'none', send: patch({ status: 'declined' }) },
  end: {
    leadsTo: 'none',
    send: (id) => call(friendRoutes.end, { params: { id: String(id) } }).then(() => null),
  },
  proposePartner: { leadsTo: 'partner_sent', send: patch({ buddy: true }) },
  acceptPartner: { leadsTo: 'partner', send: patch({ buddy: true }) },
  dropPartner: { leadsTo: 'friend', send: patch({ buddy: false }) },
} satisfies Record<string, Move>;

export type FriendMove = keyof typeof MOVES;

interface Step {
  move: Move;
  from: FriendStanding;
  expected: Diver;
}

// A second tap waits for the first, whose reply may bring the id that it needs.
const underWay = new Map<string, Promise<string | null>>();

async function write({ move, expected: { id, username, friendshipId } }: Step): Promise<void> {
  const before = underWay.get(id) ?? Promise.resolve(friendshipId);
  const sent = before.then((knownId) => move.send(knownId, username));
  underWay.set(id, sent);
  try {
    await sent;
    if (underWay.get(id) === sent) await refresh(...FRIEND_READS);
  } catch (error) {
    // A refusal often means that the other diver acted first.
    void refresh(...FRIEND_READS);
    throw error;
  } finally {
    if (underWay.get(id) === sent) underWay.delete(id);
  }
}

/** Changes how I stand to a diver. It shows at once, and rolls back with a message if refused. */
export function useFriendAction(diver: Diver): (move: FriendMove) => void {
  const { run } = useAction({
    write,
    optimistic: ({ expected, from }) => showAtOnce(expected, from),
    refreshes: GOING_READS,
    onDone: (_, { expected }) => settle(expected),
  });
  return (name) => {
    const move = MOVES[name];
    run({ move, from: diver.standing, expected: { ...diver, standing: move.leadsTo } });
  };
}
