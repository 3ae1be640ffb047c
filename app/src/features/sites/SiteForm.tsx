import { discoverRoutes } from '@dive/core/discover';
import type { Position } from '@dive/core/geo';
import { MAX_SITE_NAME, newSite, siteRoutes, type Site } from '@dive/core/sites';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, Notice, NumberField, Row, TextField } from '@/components';
import { formatKm } from '@/features/discover/distance';
import { PositionField } from '@/features/places/PositionField';
import { call, useRouteQuery, type ItemOf } from '@/lib/api';
import { useDebounced } from '@/lib/use-debounced';
import { useWriteForm } from '@/lib/use-write-form';
import { showToast } from '@/stores/toast';
import { returnToSite } from './return-to-site';

const schema = newSite
  .omit({ lat: true, lon: true })
  .extend({ position: newSite.pick({ lat: true, lon: true }) });

const SITE_READS = [
  siteRoutes.get,
  siteRoutes.list,
  siteRoutes.namesakes,
  discoverRoutes.map,
  discoverRoutes.suggest,
];

function useNamesakes(typed: string, position?: Position): ItemOf<typeof siteRoutes.namesakes>[] {
  const name = useDebounced(typed.trim().slice(0, MAX_SITE_NAME));
  const enabled = name !== '' && position !== undefined;
  const { data } = useRouteQuery(
    siteRoutes.namesakes,
    { query: { name, lat: 0, lon: 0, ...position } },
    { enabled, keepPrevious: true },
  );
  return (enabled && data?.items) || [];
}

/** Adds a site, or corrects the one given. */
export function SiteForm({ site }: { site?: Site }): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema,
    defaultValues: {
      name: site?.name ?? '',
      position: site && { lat: site.lat, lon: site.lon },
      maxDepthM: site?.maxDepthM ?? null,
    },
    write({ position, ...rest }, signal) {
      const body = { ...rest, ...position };
      return site
        ? call(siteRoutes.update, { params: { id: site.id }, body }, { signal })
        : call(siteRoutes.create, { body }, { signal });
    },
    refreshes: SITE_READS,
    onDone({ id }) {
      if (site) return returnToSite(id, t('sites.edit.saved'));
      showToast(t('sites.new.saved'));
      router.replace(`/site/${id}`);
    },
  });
  const { control } = form;
  const [name, position] = useWatch({ control, name: ['name', 'position'] });
  const namesakes = useNamesakes(name, position).filter(({ id }) => id !== site?.id);
  const addLabel = t(namesakes.length > 0 ? 'sites.new.submitAnyway' : 'sites.new.submit');

  return (
    <FormScreen
      title={t(site ? 'sites.edit.title' : 'sites.new.title')}
      form={form}
      submitLabel={site ? undefined : addLabel}
    >
      <Card>
        <TextField control={control} name="name" label={t('sites.new.name')} />
        {namesakes.length > 0 && <Notice tone="amber" message={t('sites.new.namesakes')} />}
        {namesakes.map((other) => (
          <Row
            key={other.id}
            icon="droplet"
            title={other.name}
            caption={t('sites.new.away', { distance: formatKm(other.distanceKm) })}
            onPress={() => router.push(`/site/${other.id}`)}
          />
        ))}
        <PositionField control={control} name="position" label={t('sites.new.position')} />
        <NumberField control={control} name="maxDepthM" label={t('sites.new.depth')} />
      </Card>
    </FormScreen>
  );
}
