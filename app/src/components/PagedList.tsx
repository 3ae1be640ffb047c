import type { Route } from '@dive/core/contract';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { refresh, type Paged } from '@/lib/api';
import { ListCell } from './ListCell';
import { PullToRefresh } from './PullToRefresh';
import { COLUMN } from './Screen';
import { QueryFallback, Skeleton } from './States';
import { WhileShown } from './WhileShown';

interface PagedListProps<Item> extends Partial<Omit<FlashListProps<Item>, 'data' | 'renderItem'>> {
  paged: Paged<Item>;
  render(item: Item, index: number): ReactElement;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  empty: ReactNode;
  /** What else a pull to refresh reloads. */
  alsoRefreshes?: Route[];
  ref?: Ref<FlashListRef<Item>>;
}

/** An endless list with pull to refresh and every state. Put it in a `Screen` with `scroll={false}`. */
export function PagedList<Item>({
  paged,
  render,
  header,
  empty,
  alsoRefreshes = [],
  ...list
}: PagedListProps<Item>): ReactNode {
  const { query, items } = paged;
  const [pulling, setPulling] = useState(false);

  // While this stays the same, a new page does not redraw the rows on show.
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View className={`${COLUMN} pb-3`}>{render(item, index)}</View>
    ),
    [render],
  );

  function pull(): void {
    if (query.isPaused) return;
    setPulling(true);
    void refresh(...alsoRefreshes);
    void query.refetch().finally(() => setPulling(false));
  }

  function footer(): ReactNode {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.isFetchNextPageError)
      return <QueryFallback query={{ ...query, refetch: query.fetchNextPage }} />;
    if (query.isFetchingNextPage) return <Skeleton cards={1} />;
    return items.length === 0 ? empty : null;
  }

  return (
    <WhileShown>
      <FlashList
        data={items}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        keyExtractor={(item, index) => (item as { id?: string }).id ?? String(index)}
        ListHeaderComponent={
          <View className={`${COLUMN} gap-3 ${header ? 'py-3' : 'pt-3'}`}>{header}</View>
        }
        ListFooterComponent={<View className={`paged-list ${COLUMN} pb-3`}>{footer()}</View>}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
            void query.fetchNextPage();
        }}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh refreshing={pulling} onRefresh={pull} />}
        keyboardShouldPersistTaps="handled"
        {...list}
      />
    </WhileShown>
  );
}
