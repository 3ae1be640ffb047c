import { problem, type Page } from '@dive/core/contract';
import {
  MATCH_RADIUS_KM,
  tripDayRules,
  tripFields,
  tripRoutes,
  type Trip,
} from '@dive/core/partners';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Card, DeleteButton, FormScreen, Notice, PickerField } from '@/components';
import { PlaceField } from '@/features/places/PlaceField';
import { LoadedItem } from '@/features/profile/forms/Loaded';
import { call, queryClient, routeKey, useAction } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { useWriteForm } from '@/lib/use-write-form';
import { choosePlace } from './chosen-place';
import { ALL_TRIPS, PARTNER_READS, useTrips } from './queries';

const { placeName, lat, lon } = tripFields.shape;
const schema = tripFields
  .pick({ startOn: true, endOn: true })
  .extend({
    place: z
      .object({ name: placeName, lat, lon })
      .nullable()
      .refine((place) => place !== null, problem('trip_place_required')),
  })
  .check(...tripDayRules);

/** Ahead of the list's reload, so that the screen beneath never asks for a trip that is gone. */
function showTrips(change: (trips: Trip[]) => Trip[]): void {
  queryClient.setQueryData<Page<Trip>>(
    routeKey(tripRoutes.list, ALL_TRIPS),
    (page) => page && { ...page, items: change(page.items) },
  );
}

function TripForm({ item: trip }: { item?: Trip }): ReactNode {
  const { t } = useTranslation();
  const isDeleted = useRef(false);
  const form = useWriteForm({
    schema,
    defaultValues: {
      place: trip ? { name: trip.placeName, lat: trip.lat, lon: trip.lon } : null,
      startOn: trip?.startOn,
      endOn: trip?.endOn,
    },
    write({ place, ...days }, signal): Promise<Trip> {
      const { name, ...position } = place as NonNullable<typeof place>;
      const body = { placeName: name, ...position, ...days };
      return trip
        ? call(tripRoutes.replace, { params: { id: trip.id }, body }, { signal })
        : call(tripRoutes.create, { body }, { signal });
    },
    refreshes: PARTNER_READS,
    onDone(saved) {
      showTrips((trips) => [...trips.filter(({ id }) => id !== saved.id), saved]);
      choosePlace(saved.id);
      goBack();
    },
  });
  const removal = useAction({
    write: (id: string) => call(tripRoutes.remove, { params: { id } }),
    refreshes: [tripRoutes.list],
    onDone(_, deletedId) {
      isDeleted.current = true;
      showTrips((trips) => trips.filter(({ id }) => id !== deletedId));
      goBack();
    },
  });

  const { control } = form;
  return (
    <FormScreen
      title={t(trip ? 'partners.trip.title' : 'partners.trip.add')}
      submitLabel={trip ? undefined : t('partners.trip.post')}
      form={{ ...form, isSaved: () => isDeleted.current || form.isSaved() }}
    >
      <Card>
        <PlaceField
          control={control}
          name="place"
          label={t('partners.trip.place')}
          hint={t('partners.trip.placeHint', { km: MATCH_RADIUS_KM })}
        />
        <PickerField
          control={control}
          name="startOn"
          mode="date"
          label={t('partners.trip.first')}
        />
        <PickerField control={control} name="endOn" mode="date" label={t('partners.trip.last')} />
      </Card>
      <Notice icon="eye" message={t('partners.trip.whoSees')} />
      {trip && (
        <DeleteButton
          label={t('partners.trip.delete')}
          title={t('partners.trip.deleteTitle', { place: trip.placeName })}
          message={t('partners.trip.deleteMessage')}
          busy={removal.busy}
          onConfirmed={() => removal.run(trip.id)}
        />
      )}
    </FormScreen>
  );
}

export function TripScreen(): ReactNode {
  const { t } = useTranslation();
  return <LoadedItem title={t('partners.trip.title')} query={useTrips()} form={TripForm} />;
}
