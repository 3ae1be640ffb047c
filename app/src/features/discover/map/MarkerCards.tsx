import { activityRoutes, type ActivityCard } from '@dive/core/activities';
import { discoverRoutes, type FiltersInput, type Marker } from '@dive/core/discover';
import { siteRoutes } from '@dive/core/sites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Card, IconButton, Notice, Skeleton, Text } from '@/components';
import { SiteRow } from '@/features/sites/SiteRow';
import { errorMessage, usePagedQuery, useRouteQuery, type Paged } from '@/lib/api';
import { standsFor } from '../highlight';
import { MeasuredCard } from '../list/ResultCard';
import { labelOf } from './use-markers';

interface MarkerCardsProps<Kind = Marker> {
  marker: Kind;
  filters: FiltersInput;
  /** The cards that the list has loaded, which show at once and offline. */
  listed: ActivityCard[];
  onClose(): void;
}

function SiteCard({ id, name }: { id: string; name: string }): ReactNode {
  return (
    <Card>
      <SiteRow siteId={id} name={name} />
    </Card>
  );
}

function PinCard({ id, known }: { id: string; known?: ActivityCard }): ReactNode {
  const { data, error } = useRouteQuery(
    activityRoutes.get,
    { params: { id } },
    { enabled: !known },
  );
  const activity = known ?? data;
  if (activity) return <MeasuredCard activity={activity} />;
  return error ? <Notice tone="amber" message={errorMessage(error)} /> : <Skeleton cards={1} />;
}

function More({ query }: Pick<Paged<unknown>, 'query'>): ReactNode {
  const { t } = useTranslation();
  if (query.isLoading) return <Skeleton cards={1} />;
  if (!query.error && !query.hasNextPage) return null;
  return (
    <Button
      variant="outline"
      label={t(query.error ? 'common.retry' : 'common.showMore')}
      busy={query.isFetching}
      onPress={query.hasNextPage ? query.fetchNextPage : query.refetch}
    />
  );
}

function StackCards(props: MarkerCardsProps<Exclude<Marker, { kind: 'pin' }>>): ReactNode {
  const { marker, filters, listed, onClose } = props;
  const { t } = useTranslation();
  const bounds = marker.bounds.join();
  const activities = usePagedQuery(
    discoverRoutes.list,
    { query: { ...filters, bounds } },
    { enabled: marker.activityCount > 0 },
  );
  const sites = usePagedQuery(
    siteRoutes.list,
    { query: { bounds } },
    { enabled: marker.siteCount > 0 },
  );
  const cards = activities.query.data
    ? activities.items
    : listed.filter((card) => standsFor(marker, card));
  return (
    <View className="shrink overflow-hidden rounded-3xl border border-line bg-pageEnd">
      <View className="flex-row items-center gap-2 border-b border-line bg-card py-2 pl-4 pr-2">
        <Text variant="strong" role="heading" aria-level={2} className="flex-1">
          {labelOf(marker, t)}
        </Text>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView contentContainerClassName="gap-2 p-2">
        {sites.items.map(({ id, name }) => (
          <SiteCard key={id} id={id} name={name} />
        ))}
        <More query={sites.query} />
        {cards.map((activity) => (
          <MeasuredCard key={activity.id} activity={activity} />
        ))}
        <More query={activities.query} />
      </ScrollView>
    </View>
  );
}

/** A pin's card, or all that stands on one point. */
export function MarkerCards({ marker, ...props }: MarkerCardsProps): ReactNode {
  if (marker.kind !== 'pin') return <StackCards key={marker.key} marker={marker} {...props} />;
  if (marker.type === 'site') return <SiteCard id={marker.id} name={marker.name} />;
  return <PinCard id={marker.id} known={props.listed.find(({ id }) => id === marker.id)} />;
}
