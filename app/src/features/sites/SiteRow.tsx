import { siteRoutes, type SiteDetail } from '@dive/core/sites';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/components';
import { useRouteQuery } from '@/lib/api';
import { wordAge, wordReadings } from './wording';

export function useSite(id: string): UseQueryResult<SiteDetail> {
  return useRouteQuery(siteRoutes.get, { params: { id } }, { offline: true });
}

/** A link to a site, with its latest conditions and its source. `name` shows while it loads. */
export function SiteRow({ siteId, name }: { siteId: string; name?: string }): ReactNode {
  const { t } = useTranslation();
  const site = useSite(siteId).data;
  const known = site?.name ?? name;
  const conditions = site?.latest
    ? [...wordReadings(site.latest), wordAge(site.latest.observedOn)].join(' · ')
    : site && t('sites.conditions.none');
  return (
    <Row
      icon="droplet"
      title={known ? t('sites.named', { name: known }) : t('sites.title')}
      caption={conditions}
      onPress={() => router.push(`/site/${siteId}`)}
    >
      {site?.credit ? (
        <Text variant="caption">{t('sites.source', { credit: site.credit })}</Text>
      ) : null}
    </Row>
  );
}
