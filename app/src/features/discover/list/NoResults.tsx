import { discoverRoutes } from '@dive/core/discover';
import { distanceKm } from '@dive/core/geo';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, SectionLabel, type IconName } from '@/components';
import { ActivityCard } from '@/features/activities/ActivityCard';
import { useRouteQuery } from '@/lib/api';
import { changeSearch } from '../changes';
import { formatKm, RADII_KM, wordDistance } from '../distance';
import { filtersOf, listInputOf } from '../results';
import { countFilters, type Search } from '../search';

interface StepProps {
  search: Search;
  changes: Partial<Search>;
  icon: IconName;
  label: string;
}

/** A change to the search, offered only if it finds something. */
function Step({ search, changes, icon, label }: StepProps): ReactNode {
  const query = filtersOf({ ...search, ...changes });
  const count = useRouteQuery(discoverRoutes.count, { query }).data?.count;
  if (!count) return null;
  return <Button icon={icon} label={`${label} (${count})`} onPress={() => changeSearch(changes)} />;
}

export function NoResults({ search }: { search: Search }): ReactNode {
  const { t } = useTranslation();
  const { where, radiusKm, dates, text, types, flags } = search;
  const anywhere = {
    ...listInputOf({ ...search, radiusKm: null, sort: 'nearest' }),
    bounds: undefined,
    country: undefined,
  };
  const nearest = useRouteQuery(
    discoverRoutes.list,
    { query: { ...anywhere, limit: 1 } },
    { enabled: where !== null },
  ).data?.items[0];
  const wider =
    where && nearest && radiusKm && RADII_KM.find((km) => km > distanceKm(where, nearest));
  const isNarrowed = Boolean(where ?? text) || countFilters(search) > 0;
  const step = (icon: IconName, label: string, changes: Partial<Search>): ReactNode => (
    <Step search={search} icon={icon} label={label} changes={changes} />
  );

  return (
    <View className="gap-3">
      <View className="-my-6">
        <EmptyState
          icon="compass"
          title={t(isNarrowed ? 'discover.empty.title' : 'discover.empty.noneTitle')}
          message={t(isNarrowed ? 'discover.empty.message' : 'discover.empty.noneMessage')}
        />
      </View>
      {wider
        ? step('maximize-2', t('discover.empty.wider', { radius: formatKm(wider) }), {
            radiusKm: wider,
          })
        : null}
      {dates && step('calendar', t('discover.empty.otherDates'), { dates: null })}
      {types.length + flags.length > 0 &&
        step('filter', t('discover.filters.clear'), { dates: null, types: [], flags: [] })}
      {text !== '' && step('search', t('discover.empty.withoutText', { text }), { text: '' })}
      <Button
        variant={isNarrowed ? 'outline' : 'primary'}
        icon="plus"
        label={t('discover.empty.publish')}
        onPress={() => router.push('/activity/new')}
      />
      {nearest && (
        <>
          <SectionLabel>{t('discover.empty.nearest')}</SectionLabel>
          <ActivityCard activity={nearest} distance={wordDistance(where, nearest)} />
        </>
      )}
    </View>
  );
}
