import { blockRoutes, type Block } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  PagedList,
  Row,
  Screen,
  SignedInOnly,
} from '@/components';
import { call, queryClient, useAction, usePagedQuery, writeQueue } from '@/lib/api';
import { showToast } from '@/stores/toast';

const { write, usePending } = writeQueue(
  ({ id }: Block) => call(blockRoutes.remove, { params: { id } }),
  [blockRoutes.list],
);

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, items } = usePagedQuery(blockRoutes.list, { query: {} });
  const lifted = usePending().map(({ id }) => id);
  const unblock = useAction({
    write,
    onDone: (_, { diver }) => {
      showToast(t('friends.blocked.lifted', { name: diver.displayName }));
      void queryClient.invalidateQueries();
    },
  });
  const about = { icon: 'slash', message: t('friends.blocked.hint') } as const;

  return (
    <Screen title={t('friends.blocked.title')} scroll={false}>
      <SignedInOnly {...about} title={t('friends.blocked.title')}>
        <PagedList
          paged={{ query, items: items.filter(({ id }) => !lifted.includes(id)) }}
          render={(block) => {
            const { displayName, username, avatarUrl } = block.diver;
            return (
              <Card>
                <Row
                  title={displayName}
                  caption={`@${username}`}
                  leading={<Avatar name={displayName} imageUrl={avatarUrl} />}
                  trailing={
                    <Button
                      compact
                      variant="outline"
                      label={t('friends.blocked.unblock')}
                      spokenLabel={t('friends.spoken.unblock', { name: displayName })}
                      onPress={() => unblock.run(block)}
                    />
                  }
                />
              </Card>
            );
          }}
          empty={<EmptyState {...about} title={t('friends.blocked.none')} />}
        />
      </SignedInOnly>
    </Screen>
  );
}
