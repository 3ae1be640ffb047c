import type { Person } from '@dive/core/accounts';
import { pairRoutes, type BuddyCandidate, type Pairing } from '@dive/core/partners';
import { call, useAction, writeQueue } from '@/lib/api';

/** `drop` withdraws, declines or ends. */
type Move = 'propose' | 'accept' | 'drop';

interface Step {
  activityId: string;
  diver: Person;
  move: Move;
}

const { write, usePending } = writeQueue(
  ({ activityId: id, diver: { username }, move }: Step) =>
    move === 'drop'
      ? call(pairRoutes.drop, { params: { id, username } })
      : call(pairRoutes.propose, { params: { id }, body: { username } }),
  [pairRoutes.mine, pairRoutes.candidates],
);

function useStepsOn(activityId: string): Step[] {
  return usePending().filter((step) => step.activityId === activityId);
}

export function useExpectedBuddy(activityId: string, fetched: Pairing['buddy']): Pairing['buddy'] {
  return useStepsOn(activityId).reduce((buddy, { move, diver }) => {
    if (move === 'accept') return diver;
    return move === 'drop' && diver.id === buddy?.id ? null : buddy;
  }, fetched);
}

export function useExpectedProposal(
  activityId: string,
  { id, proposal }: BuddyCandidate,
): BuddyCandidate['proposal'] {
  const last = useStepsOn(activityId).findLast(({ diver }) => diver.id === id);
  if (!last) return proposal;
  return last.move === 'propose' ? 'sent' : null;
}

/** Changes how I stand to a diver on a dive. It shows at once, and rolls back if refused. */
export function usePairAction(activityId: string, diver: Person): (move: Move) => void {
  const { run } = useAction({ write });
  return (move) => run({ activityId, diver, move });
}
