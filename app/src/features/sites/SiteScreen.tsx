import { formatPosition } from '@dive/core/places';
import { siteRoutes, type SiteDetail } from '@dive/core/sites';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  Pill,
  PillRow,
  QueryFallback,
  Screen,
  SectionLabel,
  Text,
} from '@/components';
import { ActivityCard } from '@/features/activities/ActivityCard';
import { DirectionsButton } from '@/features/activities/detail/DirectionsButton';
import { MapPreview } from '@/features/map/MapPreview';
import { usePagedQuery } from '@/lib/api';
import { useUserId } from '@/stores/session';
import { ConditionsCard } from './ConditionsCard';
import { PhotosCard } from './PhotosCard';
import { SectionItems } from './SectionItems';
import { useSite } from './SiteRow';
import { formatMeasure } from './wording';

function Overview({ site }: { site: SiteDetail }): ReactNode {
  const { t } = useTranslation();
  const { name, near, maxDepthM, credit } = site;
  return (
    <>
      <Text variant="detail" role="heading" aria-level={2}>
        {name}
      </Text>
      {(near !== null || maxDepthM !== null) && (
        <PillRow>
          {near !== null && <Pill icon="map-pin" label={t('sites.near', { place: near })} />}
          {maxDepthM !== null && (
            <Pill label={t('sites.depth', { metres: formatMeasure(maxDepthM) })} />
          )}
        </PillRow>
      )}
      <Card>
        <MapPreview position={site} label={name} height={180} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text selectable>{formatPosition(site)}</Text>
          <DirectionsButton to={site} />
        </View>
        {credit ? <Text variant="caption">{t('sites.source', { credit })}</Text> : null}
      </Card>
    </>
  );
}

function Upcoming({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const upcoming = usePagedQuery(
    siteRoutes.activities,
    { params: { id: siteId }, query: { limit: 5 } },
    { offline: true },
  );
  // Publishing, editing and booking all change these cards while this page lies beneath them.
  const { refetch } = upcoming.query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <>
      <SectionLabel>{t('sites.activities.title')}</SectionLabel>
      <SectionItems paged={upcoming} empty={t('sites.activities.empty')}>
        {upcoming.items.map((activity) => (
          <ActivityCard key={activity.id} activity={activity} />
        ))}
      </SectionItems>
      <Button
        variant="outline"
        icon="calendar"
        label={t('sites.activities.add')}
        onPress={() => router.push(`/activity/new?siteId=${siteId}`)}
      />
    </>
  );
}

export function SiteScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const site = useSite(id);
  const userId = useUserId();
  const edit = userId && site.data?.createdBy === userId && (
    <IconButton
      icon="edit-2"
      label={t('sites.edit.title')}
      onPress={() => router.push(`/site/${id}/edit`)}
    />
  );
  return (
    <Screen title={t('sites.title')} actions={edit} savedAt={site.dataUpdatedAt || undefined}>
      {site.data ? (
        <>
          <Overview site={site.data} />
          <ConditionsCard siteId={id} />
          <PhotosCard siteId={id} />
          <Upcoming siteId={id} />
        </>
      ) : (
        <QueryFallback query={site} />
      )}
    </Screen>
  );
}
