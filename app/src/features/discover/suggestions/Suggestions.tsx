import type { PlaceKind } from '@dive/core/places';
import { dayIn } from '@dive/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, COLUMN, Notice, Row, SectionLabel, Text, type IconName } from '@/components';
import { TYPE_ICONS } from '@/features/activities/look';
import { errorMessage } from '@/lib/api';
import { formatDay } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { useIsOnline } from '@/stores/connection';
import { changeSearch, searchPlace, searchWords, whereOf } from '../changes';
import { wordDates } from '../date-choice';
import { recentLabel, useMemory } from '../memory';
import { searchNearMe } from '../near-me';
import { useReading } from './reading';

const PLACE_ICONS: Partial<Record<PlaceKind, IconName>> = {
  town: 'map-pin',
  region: 'map',
  country: 'globe',
  sea: 'globe',
};

/** Closes the suggestions, then acts. */
type Choose = (action: () => unknown) => () => void;

function Group({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

function Starters({ choose }: { choose: Choose }): ReactNode {
  const { t } = useTranslation();
  const recents = useMemory((memory) => memory.recents);
  const nearMe = (): Promise<void> => {
    changeSearch({ text: '' });
    return searchNearMe();
  };
  return (
    <>
      <Row
        icon="navigation"
        title={t('discover.nearMe.label')}
        caption={t('discover.nearMe.caption')}
        onPress={choose(nearMe)}
      />
      <Group title={t('discover.search.recent')}>
        {recents.map((recent) => (
          <Row
            key={recentLabel(recent)}
            icon="clock"
            tone="muted"
            title={recentLabel(recent)}
            onPress={choose(() =>
              recent.where ? searchPlace(recent.where) : searchWords(recent.text),
            )}
          />
        ))}
      </Group>
      {recents.length > 0 && (
        <Button
          variant="link"
          className="self-start"
          label={t('discover.search.forget')}
          onPress={() => useMemory.setState({ recents: [], lastPlace: null })}
        />
      )}
      <Text variant="caption">{t('discover.search.tip')}</Text>
    </>
  );
}

function Matches({ typed, choose }: { typed: string; choose: Choose }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, dates, found, error, isSettled } = useReading(typed);
  const { places = [], sites = [], activities = [] } = (isOnline && found) || {};
  const when = dates && wordDates(dates);
  const withDates = (action?: () => void): (() => void) =>
    choose(() => {
      if (dates) changeSearch({ dates });
      action?.();
    });
  return (
    <>
      {!isOnline && <Notice icon="wifi-off" message={t('discover.search.offline')} />}
      {isOnline && error ? <Notice tone="amber" message={errorMessage(error)} /> : null}
      {when && !text && <Row icon="calendar" title={when} onPress={withDates()} />}
      <Group title={t('discover.search.places')}>
        {places.map((place) => (
          <Row
            key={`${place.label} ${place.lat} ${place.lon}`}
            icon={PLACE_ICONS[place.kind] ?? 'sun'}
            title={place.name}
            caption={joinFacts(place.area, when)}
            onPress={withDates(() => searchPlace(whereOf(place)))}
          />
        ))}
      </Group>
      <Group title={t('discover.search.sites')}>
        {sites.map(({ id, name, area }) => (
          <Row
            key={id}
            icon="droplet"
            tone="good"
            title={name}
            caption={joinFacts(area)}
            onPress={choose(() => router.push(`/site/${id}`))}
          />
        ))}
      </Group>
      <Group title={t('discover.search.activities')}>
        {activities.map(({ id, type, title, startAt, timeZone, placeName }) => (
          <Row
            key={id}
            icon={TYPE_ICONS[type]}
            title={title}
            caption={joinFacts(formatDay(dayIn(startAt, timeZone), 'weekdayDayMonth'), placeName)}
            onPress={choose(() => router.push(`/activity/${id}`))}
          />
        ))}
      </Group>
      {isOnline && isSettled && found && places.length + sites.length + activities.length === 0 && (
        <Text tone="muted">{t('discover.search.nothing')}</Text>
      )}
      <Row
        icon="search"
        tone="muted"
        title={t('discover.search.forText', { text: typed })}
        onPress={choose(() => searchWords(typed))}
      />
    </>
  );
}

export function Suggestions({ typed, onDone }: { typed: string; onDone(): void }): ReactNode {
  const choose: Choose = (action) => () => {
    onDone();
    action();
  };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" className="flex-1">
      <View className={`${COLUMN} gap-3 py-3.5`}>
        {typed ? <Matches typed={typed} choose={choose} /> : <Starters choose={choose} />}
      </View>
    </ScrollView>
  );
}
