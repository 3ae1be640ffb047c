import type { ActivityCard } from '@dive/core/activities';
import { discoverRoutes } from '@dive/core/discover';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, COLUMN, Notice, PagedList, Text } from '@/components';
import { useColors } from '@/theme';
import { changeSearch } from '../changes';
import { useHighlight } from '../highlight';
import type { Results } from '../results';
import type { Search } from '../search';
import { NoResults } from './NoResults';
import { LinkedCard, MeasuredCard } from './ResultCard';

interface ResultListProps {
  search: Search;
  results: Results;
  besideMap: boolean;
}

const renderLinked = (activity: ActivityCard): ReactElement => <LinkedCard activity={activity} />;
const renderMeasured = (activity: ActivityCard): ReactElement => (
  <MeasuredCard activity={activity} />
);

function Summary({ search, results }: Omit<ResultListProps, 'besideMap'>): ReactNode {
  const { t } = useTranslation();
  const { muted } = useColors();
  const { count, paged } = results;
  const sort = t(`discover.sort.${search.sort}`);
  return (
    <View className={`${COLUMN} min-h-11 flex-row flex-wrap content-center items-center gap-x-2`}>
      <Text variant="pill" tone="muted" aria-live="polite">
        {count === undefined ? '' : t('discover.count', { count })}
      </Text>
      {paged.query.isPlaceholderData && (
        <ActivityIndicator aria-label={t('common.loading')} size="small" color={muted} />
      )}
      <View className="grow" />
      {search.where ? (
        <Button
          variant="link"
          icon="repeat"
          label={sort}
          spokenLabel={t('discover.sort.change', { sort })}
          onPress={() => changeSearch({ sort: search.sort === 'soonest' ? 'nearest' : 'soonest' })}
        />
      ) : (
        <Text variant="pill" tone="muted">
          {sort}
        </Text>
      )}
    </View>
  );
}

export function ResultList({ search, results, besideMap }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const { paged, identity, isEarlier } = results;
  const list = useRef<FlashListRef<ActivityCard>>(null);
  const render = besideMap ? renderLinked : renderMeasured;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [identity]);

  const reveal = useEffectEvent((id: string) => {
    const index = paged.items.findIndex((activity) => activity.id === id);
    if (besideMap && index >= 0)
      void list.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
  });
  useEffect(
    () =>
      useHighlight.subscribe(({ opened }, before) => {
        if (opened !== before.opened && opened?.kind === 'pin') reveal(opened.id);
      }),
    [],
  );

  return (
    <PagedList
      ref={list}
      testID="results"
      paged={paged}
      alsoRefreshes={[discoverRoutes.count]}
      render={render}
      // Far ahead, so that a new page never arrives with a screenful of cards to draw at once.
      onEndReachedThreshold={5}
      ListHeaderComponent={
        <>
          <Summary search={search} results={results} />
          {isEarlier && (
            <View className={`${COLUMN} pb-3`}>
              <Notice message={t('discover.earlier')} />
            </View>
          )}
        </>
      }
      empty={paged.query.isPlaceholderData ? null : <NoResults search={search} />}
      keyboardDismissMode="on-drag"
    />
  );
}
