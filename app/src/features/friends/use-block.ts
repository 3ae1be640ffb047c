import type { Person } from '@dive/core/accounts';
import { blockRoutes } from '@dive/core/friends';
import { useTranslation } from 'react-i18next';
import { call, queryClient, useAction } from '@/lib/api';
import { confirm } from '@/stores/confirmation';
import { afterSignIn } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** Asks, then blocks. A block reaches into every feature, so all that was fetched is reloaded. */
export function useBlock(
  { username, displayName: name }: Person,
  onBlocked: () => void,
): () => void {
  const { t } = useTranslation();
  const { run } = useAction({
    write: () => call(blockRoutes.create, { body: { username } }),
    onDone: () => {
      onBlocked();
      showToast(t('friends.block.done', { name }));
      void queryClient.invalidateQueries();
    },
  });
  return afterSignIn(async () => {
    const isSure = await confirm({
      title: t('friends.block.title', { name }),
      message: t('friends.block.message'),
      confirmLabel: t('friends.block.action'),
    });
    if (isSure) run();
  });
}
