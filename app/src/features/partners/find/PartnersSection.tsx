import type { User } from '@dive/core/accounts';
import type { Trip } from '@dive/core/partners';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Chip, EmptyState, QueryFallback, Row, SignedInOnly } from '@/components';
import { useMe } from '@/features/accounts/session';
import { formatDay, formatDayRange } from '@/lib/dates';
import { choosePlace, HOME, useChosenPlace } from '../chosen-place';
import { useTrips } from '../queries';
import { HomeRow } from './HomeRow';
import { Matches } from './Matches';
import { townOf } from './wording';

const addTrip = (): void => router.push('/trip/new');

function TripRow({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const place = townOf(trip.placeName);
  return (
    <Row
      icon="map-pin"
      title={`${place}, ${formatDayRange(trip.startOn, trip.endOn)}`}
      caption={t('partners.trip.findable')}
      trailing={
        <Button
          variant="link"
          label={t('common.edit')}
          spokenLabel={t('partners.trip.edit', { place })}
          onPress={() => router.push(`/trip/${trip.id}`)}
        />
      }
    />
  );
}

function PlaceChips({ trips, chosen }: { trips: Trip[]; chosen?: Trip }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {trips
        .filter((trip) => trip !== chosen)
        .map(({ id, placeName, startOn }) => (
          <Chip
            key={id}
            icon="map-pin"
            label={`${townOf(placeName)}, ${formatDay(startOn, 'dayShortMonth')}`}
            onPress={() => choosePlace(id)}
          />
        ))}
      {chosen && (
        <Chip icon="home" label={t('partners.home.chip')} onPress={() => choosePlace(HOME)} />
      )}
      <Chip icon="plus" label={t('partners.trip.add')} onPress={addTrip} />
    </View>
  );
}

function Finder({ me, trips }: { me: User; trips: Trip[] }): ReactNode {
  const { t } = useTranslation();
  const { chosen } = useChosenPlace();
  const trip = chosen === HOME ? undefined : (trips.find(({ id }) => id === chosen) ?? trips[0]);
  const { findableNearHome, homeLat: lat, homeLon: lon } = me;
  const near = trip ?? (findableNearHome && lat !== null && lon !== null ? { lat, lon } : null);
  const isNew = trips.length === 0 && !near;
  return (
    <>
      {isNew && (
        <EmptyState
          icon="map-pin"
          title={t('partners.find.start.title')}
          message={t('partners.find.start.message')}
          action={{ label: t('partners.trip.add'), icon: 'plus', onPress: addTrip }}
        />
      )}
      <Card>
        {trip ? <TripRow trip={trip} /> : <HomeRow me={me} />}
        {!isNew && <PlaceChips trips={trips} chosen={trip} />}
      </Card>
      {near && <Matches trip={trip} near={near} />}
      {near && !(me.loggedDivesPublic && me.languagesPublic && me.interestsPublic) && (
        <Card>
          <Row
            icon="eye"
            title={t('partners.find.better.title')}
            caption={t('partners.find.better.caption')}
            onPress={() => router.navigate('/profile')}
          />
        </Card>
      )}
    </>
  );
}

export function PartnersSection(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const trips = useTrips();
  // A notification names the trip that it is about.
  const named = useLocalSearchParams<{ trip?: string }>().trip;
  useEffect(() => {
    if (!named) return;
    choosePlace(named);
    router.setParams({ trip: undefined });
  }, [named]);
  return (
    <SignedInOnly
      icon="map-pin"
      title={t('partners.find.start.title')}
      message={t('partners.find.guest')}
    >
      {me.data && trips.data ? (
        <Finder me={me.data} trips={trips.data.items} />
      ) : (
        <QueryFallback query={me.data ? trips : me} />
      )}
    </SignedInOnly>
  );
}
