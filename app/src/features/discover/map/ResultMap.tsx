import type { ActivityCard } from '@dive/core/activities';
import { project, shifted } from '@dive/core/basemap';
import type { Marker } from '@dive/core/discover';
import type { Bounds, Position } from '@dive/core/geo';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconButton } from '@/components';
import { GeoMap } from '@/features/map/GeoMap';
import type { GeoMapHandle, Viewport } from '@/features/map/types';
import { lookIn } from '../changes';
import { standsFor, useHighlight } from '../highlight';
import { searchNearMe, useNearMe } from '../near-me';
import { filtersOf } from '../results';
import type { Search } from '../search';
import { MarkerCards } from './MarkerCards';
import { useCamera } from './use-camera';
import { useMarkers, type DrawnMarker } from './use-markers';

/** Closer than this nothing more comes apart, so a cluster opens as a list. */
const CLOSEST_ZOOM = 16;
/** One tap on a cluster goes no closer than where the coast still shows the way. */
const COAST_ZOOM = 11;
const CARD_MARGIN = 14;
const MARKER_ROOM = 28;
/** The room for "Search this area". */
const CHIP_HEIGHT = 48;

interface ResultMapProps {
  search: Search;
  listed: ActivityCard[];
  besideList?: boolean;
  /** The height of the controls that lie over the map. */
  coveredTop?: number;
}

const open = (opened: Marker | null): void => useHighlight.setState({ opened });

function searchArea({ bounds, center }: Viewport): void {
  const rounded = (degrees: number): number => Number(degrees.toFixed(4));
  const [lat, lon] = [rounded(center.lat), rounded(center.lon)];
  lookIn({ kind: 'area', label: '', lat, lon, extent: bounds.map(rounded) as Bounds });
}

/** How far above the map's foot a position is drawn, as a share of the map's height. */
function riseOf({ lat }: Position, [, south, , north]: Bounds): number {
  const y = (latitude: number): number => project({ lat: latitude, lon: 0 }).y;
  return (y(south) - y(lat)) / (y(south) - y(north));
}

export function ResultMap({
  search,
  listed,
  besideList,
  coveredTop = 0,
}: ResultMapProps): ReactNode {
  const { t } = useTranslation();
  const map = useRef<GeoMapHandle>(null);
  const [view, setView] = useState<Viewport>();
  const [height, setHeight] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(0);
  const { camera, isMoved, noteMove } = useCamera(map, search, listed);
  const filters = filtersOf(search);
  const { markers, retry } = useMarkers(filters, view?.bounds, listed);
  const { card, opened } = useHighlight();
  const isLocating = useNearMe((nearMe) => nearMe.busy);
  const lit = card ? markers.find((marker) => standsFor(marker, card)) : opened;
  const coveredBottom = opened ? cardsHeight + CARD_MARGIN : 0;
  const inset = { top: coveredTop + CHIP_HEIGHT, bottom: coveredBottom };

  const asked = JSON.stringify(filters);
  useEffect(() => () => useHighlight.setState(useHighlight.getInitialState()), [asked]);

  const keepInSight = useEffectEvent(() => {
    if (
      opened &&
      view &&
      height > 0 &&
      riseOf(opened, view.bounds) * height < coveredBottom + MARKER_ROOM
    )
      map.current?.show({ center: opened, zoom: view.zoom });
  });
  useEffect(() => keepInSight(), [opened, cardsHeight]);

  function press(marker: Marker): void {
    const zoom = view?.zoom ?? 0;
    if (marker.kind !== 'cluster' || zoom > CLOSEST_ZOOM - 0.1) return open(marker);
    useHighlight.setState(useHighlight.getInitialState());
    noteMove();
    const maxZoom = Math.min(Math.max(zoom + 3, COAST_ZOOM), CLOSEST_ZOOM);
    map.current?.show({ bounds: marker.bounds, maxZoom });
  }

  function zoomBy(step: number): void {
    if (!view) return;
    noteMove();
    const zoom = view.zoom + step;
    // `show` centres in the uncovered part, and the view's centre is that of the whole map.
    const center = shifted(view.center, zoom, 0, (inset.top - inset.bottom) / 2);
    map.current?.show({ center, zoom });
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <GeoMap<DrawnMarker>
        ref={map}
        label={t('discover.map.label')}
        initialCamera={camera}
        markers={markers}
        selectedKey={lit?.key}
        inset={inset}
        onMarkerPress={press}
        onMarkerHover={(marker) => besideList && useHighlight.setState({ marker })}
        onPress={() => open(null)}
        onViewChange={(shown) => {
          setView(shown);
          if (shown.byUser) noteMove();
        }}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 items-center"
        style={{ top: coveredTop + 4 }}
      >
        {retry && <Chip icon="alert-triangle" label={t('discover.map.failed')} onPress={retry} />}
        {view && isMoved && (besideList || search.where) ? (
          <Chip
            icon="search"
            label={t('discover.map.searchArea')}
            onPress={() => searchArea(view)}
          />
        ) : null}
      </View>
      <View
        pointerEvents="box-none"
        className="absolute right-5 items-end gap-2"
        style={{ bottom: coveredBottom + CARD_MARGIN }}
      >
        {besideList && (
          <>
            <IconButton icon="plus" label={t('discover.map.zoomIn')} onPress={() => zoomBy(1)} />
            <IconButton icon="minus" label={t('discover.map.zoomOut')} onPress={() => zoomBy(-1)} />
          </>
        )}
        <IconButton
          icon={isLocating ? 'loader' : 'navigation'}
          label={t('discover.nearMe.label')}
          onPress={searchNearMe}
        />
        {!opened && (
          <Chip
            icon="plus"
            label={t('sites.new.short')}
            spokenLabel={t('sites.new.title')}
            onPress={() => router.push('/site/new')}
          />
        )}
      </View>
      {opened && (
        <View
          testID="marker-cards"
          className="absolute max-h-[52%] w-full max-w-[460px] self-center px-5"
          style={{ bottom: CARD_MARGIN }}
          onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
        >
          <MarkerCards
            marker={opened}
            filters={filters}
            listed={listed}
            onClose={() => open(null)}
          />
        </View>
      )}
    </View>
  );
}
