import type { Person } from '@dive/core/accounts';
import { pairRoutes } from '@dive/core/partners';
import { call, refresh, useAction, type Action } from '@/lib/api';

/** `propose` also accepts; `drop` withdraws, declines or ends. It is busy until the result shows. */
export function usePairAction(id: string, { username }: Person): Action<'propose' | 'drop'> {
  return useAction({
    async write(move: 'propose' | 'drop') {
      const sent =
        move === 'propose'
          ? call(pairRoutes.propose, { params: { id }, body: { username } })
          : call(pairRoutes.drop, { params: { id, username } });
      const reload = (): Promise<void> => refresh(pairRoutes.mine, pairRoutes.candidates);
      // A refusal often means that the other diver acted first.
      sent.catch(reload);
      await sent;
      await reload();
    },
  });
}
