import {
  friendRoutes,
  type Diver,
  type FriendshipChanges,
  type FriendStanding,
} from '@dive/core/friends';
import { call, useAction, writeQueue } from '@/lib/api';
import { FRIEND_READS, GOING_READS, moveCounts } from './queries';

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
  /** A second tap needs the id that the first one's reply brings, and is refused with it. */
  earlier?: Step;
  sent?: ReturnType<Move['send']>;
}

function send(step: Step): Promise<unknown> {
  const { move, expected, earlier } = step;
  const known = earlier?.sent ?? Promise.resolve(expected.friendshipId);
  return (step.sent = known.then((id) => move.send(id, expected.username)));
}

const { write, usePending } = writeQueue(send, FRIEND_READS);

const lastStep = (steps: Step[], { id }: Diver): Step | undefined =>
  steps.findLast(({ expected }) => expected.id === id);

/** Changes how I stand to a diver. It shows at once, and rolls back with a message if refused. */
export function useFriendAction(diver: Diver): (move: FriendMove) => void {
  const { run } = useAction({
    write,
    optimistic({ from, expected }) {
      moveCounts(from, expected.standing);
      return () => moveCounts(expected.standing, from);
    },
    refreshes: GOING_READS,
  });
  return (name) => {
    const move = MOVES[name];
    const earlier = lastStep(usePending.getState(), diver);
    run({ move, from: diver.standing, expected: { ...diver, standing: move.leadsTo }, earlier });
  };
}

export function useExpectedDiver<Known extends Diver>(diver: Known): Known {
  const standing = usePending((steps) => lastStep(steps, diver)?.expected.standing);
  return standing ? { ...diver, standing } : diver;
}

/** By their ids, the divers as they will be once the writes under way are through. */
export function useExpectedDivers(): Map<string, Diver> {
  return new Map(usePending().map(({ expected }) => [expected.id, expected]));
}
