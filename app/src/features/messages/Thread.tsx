import type { Message, Peer } from '@dive/core/messages';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, COLUMN, EmptyState, QueryFallback } from '@/components';
import { MessageBubble, OutgoingBubble } from './Bubbles';
import { useHistory } from './queries';
import { forgetOutgoing, useUnsent, type Outgoing } from './unsent';
import { useMarkRead } from './use-mark-read';

/** The messages with one diver, the newest at the foot. */
export function Thread({ peer }: { peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const { query, items } = useHistory(peer.id);
  const outgoing = useUnsent((unsent) => unsent.outgoing).filter(({ to }) => to === peer.id);
  useMarkRead(peer.id, items);

  // One whose acknowledgement was lost turns up in the history.
  const arrived = outgoing.find((one) => items.some(({ clientId }) => clientId === one.clientId));
  useEffect(() => {
    if (arrived) forgetOutgoing(arrived.clientId);
  }, [arrived]);

  const rows: (Message | Outgoing)[] = [
    ...outgoing.filter((one) => one !== arrived).reverse(),
    ...items,
  ];
  if (rows.length === 0) {
    return (
      <View className={`${COLUMN} pt-3`}>
        {query.data ? (
          <EmptyState
            icon="message-circle"
            title={t('messages.emptyThread.title')}
            message={t('messages.emptyThread.message', { name: peer.displayName })}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
    );
  }

  function showEarlier(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  // FlashList 2.0 cannot be inverted, and only an inverted list stays put as history loads above.
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
      renderItem={({ item }) => (
        <View className={`${COLUMN} pb-2.5`}>
          {'id' in item ? (
            <MessageBubble message={item} isMine={item.from !== peer.id} />
          ) : (
            <OutgoingBubble message={item} />
          )}
        </View>
      )}
      ListFooterComponent={
        <View className={`${COLUMN} py-2`}>
          {!query.data && <QueryFallback query={query} />}
          {query.hasNextPage && (
            <Button
              variant="link"
              label={t('messages.earlier')}
              busy={query.isFetchingNextPage}
              onPress={showEarlier}
            />
          )}
        </View>
      }
      initialNumToRender={20}
      onEndReached={() => query.isFetchNextPageError || showEarlier()}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
    />
  );
}
