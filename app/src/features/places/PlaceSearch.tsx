import type { Position } from '@dive/core/geo';
import { formatPosition, placeRoutes, readPosition, type Place } from '@dive/core/places';
import { siteRoutes, type Site } from '@dive/core/sites';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Row, SearchField, SectionLabel, Text } from '@/components';
import { errorMessage, useRouteQuery } from '@/lib/api';
import { wordProblem } from '@/lib/i18n';
import { joinFacts } from '@/lib/join-facts';
import { useDebounced } from '@/lib/use-debounced';

/** A position, with the place or dive site that it came from, if any. */
export interface Choice extends Position {
  place?: Place;
  site?: Site;
}

export interface PlaceSearchProps {
  prompt: string;
  finds: readonly ('places' | 'sites' | 'coordinates')[];
  /** What stands under a place's name, where that is not its kind and area. */
  captionOf?(place: Place): string;
  onChoose(choice: Choice): void;
}

const LONGEST_NAME = 200;
const LONGEST_LINK = 2000;

function Matches(props: Omit<PlaceSearchProps, 'prompt'> & { typed: string }): ReactNode {
  const { typed, finds, captionOf, onChoose } = props;
  const { t } = useTranslation();
  const q = useDebounced(typed.slice(0, LONGEST_NAME));
  const [wantsPlaces, wantsSites] = [finds.includes('places'), finds.includes('sites')];
  const placeQuery = useRouteQuery(
    placeRoutes.geocode,
    { query: { q, limit: wantsSites ? 4 : 7 } },
    { enabled: wantsPlaces, keepPrevious: true },
  );
  const siteQuery = useRouteQuery(
    siteRoutes.list,
    { query: { q, limit: wantsPlaces ? 5 : 20 } },
    { enabled: wantsSites, keepPrevious: true },
  );
  const queries = [...(wantsPlaces ? [placeQuery] : []), ...(wantsSites ? [siteQuery] : [])];
  const [places, sites] = [placeQuery.data?.items ?? [], siteQuery.data?.items ?? []];

  const failed = queries.find(({ error }) => error);
  if (queries.some(({ isPaused }) => isPaused)) {
    return <Notice tone="amber" icon="wifi-off" message={t('places.offline')} />;
  }
  if (failed) {
    return (
      <>
        <Notice tone="red" message={errorMessage(failed.error)} />
        <Button variant="outline" label={t('common.retry')} onPress={failed.refetch} />
      </>
    );
  }
  if (places.length + sites.length === 0) {
    const isSearching = queries.some(({ isFetching }) => isFetching);
    return (
      <Text tone="muted" role="status">
        {isSearching ? t('places.searching') : t('places.nothingFound', { query: q })}
      </Text>
    );
  }
  const isMixed = places.length > 0 && sites.length > 0;
  return (
    <>
      {isMixed && <SectionLabel>{t('places.places')}</SectionLabel>}
      {places.map((place) => (
        <Row
          key={`${place.kind} ${place.label} ${place.lat}`}
          icon="map-pin"
          title={place.name}
          caption={captionOf?.(place) ?? joinFacts(t(`places.kinds.${place.kind}`), place.area)}
          onPress={() => onChoose({ lat: place.lat, lon: place.lon, place })}
        />
      ))}
      {isMixed && <SectionLabel>{t('places.sites')}</SectionLabel>}
      {sites.map((site) => (
        <SiteMatch key={site.id} site={site} onChoose={onChoose} />
      ))}
    </>
  );
}

/** Many sites share a name, so each says what it is near. */
function SiteMatch({ site, onChoose }: { site: Site; onChoose(choice: Choice): void }): ReactNode {
  const position = { lat: site.lat, lon: site.lon };
  const near = useRouteQuery(placeRoutes.locate, { query: position }, { staleTime: Infinity });
  return (
    <Row
      icon="droplet"
      title={site.name}
      caption={near.data?.placeName ?? formatPosition(site)}
      onPress={() => onChoose({ ...position, site })}
    />
  );
}

export function PlaceSearch({ prompt, ...search }: PlaceSearchProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const takesCoordinates = search.finds.includes('coordinates');
  const reading = takesCoordinates ? readPosition(typed) : null;
  // A short run of digits may also be the start of a site's name, such as "1000 Steps".
  const isName = !reading || /^\s*\d+\s*\w?$/.test(typed);

  function results(): ReactNode {
    if (!typed.trim()) return takesCoordinates && <Text tone="muted">{t('places.pasteHint')}</Text>;
    if (reading && 'position' in reading) {
      return (
        <Row
          icon="crosshair"
          title={t('places.useCoordinates')}
          caption={formatPosition(reading.position)}
          onPress={() => search.onChoose(reading.position)}
        />
      );
    }
    if (!isName) return <Notice tone="amber" message={wordProblem(reading.problem)} />;
    return <Matches {...search} typed={typed.trim()} />;
  }

  return (
    <>
      <SearchField
        autoFocus
        label={prompt}
        maxLength={LONGEST_LINK}
        value={typed}
        onChangeText={setTyped}
      />
      <View className="min-h-80 gap-2">{results()}</View>
    </>
  );
}
