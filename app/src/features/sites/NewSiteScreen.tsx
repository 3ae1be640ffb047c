import { discoverRoutes } from '@dive/core/discover';
import type { Position } from '@dive/core/geo';
import { MAX_SITE_NAME, newSite, siteRoutes } from '@dive/core/sites';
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

const schema = newSite
  .omit({ lat: true, lon: true })
  .extend({ position: newSite.pick({ lat: true, lon: true }) });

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

export function NewSiteScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema,
    defaultValues: { name: '', maxDepthM: null },
    write: ({ position, ...rest }, signal) =>
      call(siteRoutes.create, { body: { ...rest, ...position } }, { signal }),
    refreshes: [siteRoutes.list, siteRoutes.namesakes, discoverRoutes.map, discoverRoutes.suggest],
    onDone({ id }) {
      showToast(t('sites.new.saved'));
      router.replace(`/site/${id}`);
    },
  });
  const { control } = form;
  const [name, position] = useWatch({ control, name: ['name', 'position'] });
  const namesakes = useNamesakes(name, position);

  return (
    <FormScreen
      title={t('sites.new.title')}
      form={form}
      submitLabel={t(namesakes.length > 0 ? 'sites.new.submitAnyway' : 'sites.new.submit')}
    >
      <Card>
        <TextField control={control} name="name" label={t('sites.new.name')} />
        {namesakes.length > 0 && <Notice tone="amber" message={t('sites.new.namesakes')} />}
        {namesakes.map((site) => (
          <Row
            key={site.id}
            icon="droplet"
            title={site.name}
            caption={t('sites.new.away', { distance: formatKm(site.distanceKm) })}
            onPress={() => router.push(`/site/${site.id}`)}
          />
        ))}
        <PositionField control={control} name="position" label={t('sites.new.position')} />
        <NumberField control={control} name="maxDepthM" label={t('sites.new.depth')} />
      </Card>
    </FormScreen>
  );
}
