import type { Person } from '@dive/core/accounts';
import { pairRoutes, type BuddyCandidate, type Pairing } from '@dive/core/partners';
import { create } from 'zustand';
import { call, reload, routeKey, useAction } from '@/lib/api';

/** `drop` withdraws, declines or ends. */
type Move = 'propose' | 'accept' | 'drop';

interface Step {
  activityId: string;
  diver: Person;
  move: Move;
}

/** The writes under way, oldest first. Screens lay them over what they fetched. */
const useSteps = create<Step[]>(() => []);

function settle(step: Step): void {
  useSteps.setState((steps) => steps.filter((other) => other !== step), true);
}

function useStepsOn(activityId: string): Step[] {
  return useSteps().filter((step) => step.activityId === activityId);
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

async function reloadPairing(): Promise<void> {
  const routes = [pairRoutes.mine, pairRoutes.candidates];
  await Promise.all(routes.map((route) => reload({ queryKey: routeKey(route) })));
}

async function send({ activityId: id, diver: { username }, move }: Step): Promise<void> {
  const sent =
    move === 'drop'
      ? call(pairRoutes.drop, { params: { id, username } })
      : call(pairRoutes.propose, { params: { id }, body: { username } });
  // A refusal often means that the other diver acted first.
  sent.catch(reloadPairing);
  await sent;
  await reloadPairing();
}

// Quick taps reach the server in their order.
let latest = Promise.resolve();

/** Changes how I stand to a diver on a dive. It shows at once, and rolls back if refused. */
export function usePairAction(activityId: string, diver: Person): (move: Move) => void {
  const { run } = useAction({
    write: (step: Step) => (latest = latest.catch(() => undefined).then(() => send(step))),
    optimistic(step) {
      useSteps.setState((steps) => [...steps, step], true);
      return () => settle(step);
    },
    onDone: (_, step) => settle(step),
  });
  return (move) => run({ activityId, diver, move });
}
