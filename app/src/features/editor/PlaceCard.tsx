import { distanceKm } from '@dive/core/geo';
import { siteRoutes, type Site } from '@dive/core/sites';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, TextField } from '@/components';
import { useRouteQuery } from '@/lib/api';
import type { Choice } from '../places/PlaceSearch';
import { PositionField } from '../places/PositionField';
import { SearchPicker } from '../places/SearchPicker';
import type { ActivityForm } from './use-activity-form';
import { AS_EDIT } from './use-place-details';

/** A pin that moves further than this is no longer at the place that was named. */
const SAME_PLACE_KM = 25;

function SiteField({ form }: { form: ActivityForm }): ReactNode {
  const { control, setValue } = form;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'siteId' });
  const position = useWatch({ control, name: 'position' });
  const id = field.value ?? '';
  const site = useRouteQuery(siteRoutes.get, { params: { id } }, { enabled: id !== '' }).data;
  const km = site && position ? Math.round(distanceKm(site, position)) : 0;

  function choose({ id, lat, lon, name }: Site): void {
    field.onChange(id);
    if (position) return;
    setValue('position', { lat, lon }, AS_EDIT);
    setValue('placeName', name, AS_EDIT);
  }

  return (
    <SearchPicker
      label={t('editor.site')}
      hint={km > 0 ? t('editor.siteAway', { km }) : t('editor.siteHint')}
      error={fieldState.error?.message}
      value={id && (site?.name ?? t('common.loading'))}
      prompt={t('places.search.site')}
      finds={['sites']}
      onChoose={({ site: chosen }) => chosen && choose(chosen)}
      onClear={() => field.onChange(null)}
    />
  );
}

export function PlaceCard({ form }: { form: ActivityForm }): ReactNode {
  const { control, setValue } = form;
  const { t } = useTranslation();
  const previous = useWatch({ control, name: 'position' });

  function follow({ place, site, ...position }: Choice): void {
    const name = site?.name ?? place?.label;
    if (site) setValue('siteId', site.id, AS_EDIT);
    if (name) setValue('placeName', name, AS_EDIT);
    else if (previous && distanceKm(previous, position) > SAME_PLACE_KM) setValue('placeName', '');
  }

  return (
    <Card title={t('editor.where')}>
      <PositionField
        control={control}
        name="position"
        label={t('editor.meetingPoint')}
        withSites
        onChoose={follow}
      />
      <TextField control={control} name="placeName" label={t('editor.placeName')} />
      <TextField
        control={control}
        name="meetingNote"
        label={t('editor.meetingNote')}
        hint={t('editor.meetingNoteHint')}
      />
      <SiteField form={form} />
    </Card>
  );
}
