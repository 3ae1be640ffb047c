import { basemapRoutes, MAX_MAP_ZOOM, normaliseBounds } from '@dive/core/basemap';
import { wrapLongitude, type Position } from '@dive/core/geo';
import type { LngLat, Map as LibreMap, StyleSpecification } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRouteQuery } from '@/lib/api';
import { useColors } from '@/theme';
import { focusOf } from './camera';
import { MapCredit } from './MapCredit';
import { MapMessage } from './MapMessage';
import type { Camera, GeoMapProps, Inset, MapMarker } from './types';
import { useMapLibrary, type MapLibre } from './use-map-library';
import './web-map.css';
import { webStyle } from './web-style';
import { WebMarker } from './WebMarker';

const MOVE_MS = 600;

const positionOf = ({ lat, lng }: LngLat): Position => ({ lat, lon: wrapLongitude(lng) });

function viewOf(camera: Camera, frame: HTMLElement, inset?: Inset): object {
  // A map on a screen that is not in front has no size yet.
  const size = { width: frame.clientWidth || 400, height: frame.clientHeight || 300 };
  const { center, zoom } = focusOf(camera, size, inset);
  return { center: [center.lon, center.lat], zoom };
}

/** The operator's style or ours. Undefined until the server has said which, or cannot say. */
function useStyle(): StyleSpecification | string | undefined {
  const colors = useColors();
  const { data, isLoading, failureCount } = useRouteQuery(
    basemapRoutes.settings,
    {},
    { offline: true },
  );
  const own = useMemo(() => webStyle(colors), [colors]);
  return isLoading && failureCount === 0 ? undefined : (data?.styleUrl ?? own);
}

export function GeoMap<Marker extends MapMarker>({
  ref,
  ...props
}: GeoMapProps<Marker>): ReactNode {
  const { label, markers, selectedKey, onMarkerPress, onMarkerHover, inset, still } = props;
  const { t } = useTranslation();
  const { library, retry } = useMapLibrary();
  const style = useStyle();
  const frame = useRef<HTMLDivElement>(null);
  const firstCamera = useRef(props.initialCamera);
  const [map, setMap] = useState<LibreMap | 'unsupported'>();
  const shown = typeof map === 'object' ? map : undefined;

  useImperativeHandle(ref, () => ({
    show(camera) {
      firstCamera.current = camera;
      shown?.flyTo({ ...viewOf(camera, shown.getContainer(), inset), duration: MOVE_MS });
    },
  }));

  const report = useEffectEvent((from: LibreMap, byUser: boolean) => {
    const box = from.getBounds();
    props.onViewChange?.({
      bounds: normaliseBounds([box.getWest(), box.getSouth(), box.getEast(), box.getNorth()]),
      center: positionOf(from.getCenter()),
      zoom: from.getZoom(),
      byUser,
    });
  });
  const press = useEffectEvent((at: LngLat) => props.onPress?.(positionOf(at)));

  const create = useEffectEvent((from: MapLibre, container: HTMLElement): LibreMap | undefined => {
    try {
      const created = new from.Map({
        container,
        style,
        ...viewOf(firstCamera.current, container, inset),
        maxZoom: MAX_MAP_ZOOM,
        maxPitch: 0,
        interactive: !still,
        dragRotate: false,
        attributionControl: false,
        locale: { 'Map.Title': label },
      });
      created.touchZoomRotate.disableRotation();
      created.keyboard.disableRotation();
      setMap(created);
      return created;
    } catch {
      setMap('unsupported');
    }
  });

  const hasStyle = style !== undefined;
  useEffect(() => {
    const created = library && hasStyle && frame.current && create(library, frame.current);
    if (!created) return;
    // A wheel's zoom ends with no event of the user's, so it is noted as it happens.
    let wheeled = false;
    created.on('wheel', () => (wheeled = true));
    created.on('moveend', ({ originalEvent }) => {
      report(created, wheeled || Boolean(originalEvent));
      wheeled = false;
    });
    created.on('click', ({ originalEvent, lngLat }) => {
      if (originalEvent.target === created.getCanvas()) press(lngLat);
    });
    // A tile that does not load leaves a gap, which the next move asks for again.
    created.on('error', () => {});
    report(created, false);
    return () => created.remove();
  }, [library, hasStyle]);

  const applied = useRef(style);
  useEffect(() => {
    if (style && applied.current && style !== applied.current) shown?.setStyle(style);
    applied.current = style;
  }, [shown, style]);

  if (map === 'unsupported') return <MapMessage text={t('map.noWebGl')} />;
  if (retry) {
    const action = { label: t('common.retry'), onPress: retry };
    return <MapMessage text={t('map.notLoaded')} action={action} />;
  }
  return (
    <View className="flex-1 bg-sea">
      <div ref={frame} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {library &&
        shown &&
        markers.map((marker) => (
          <WebMarker
            key={marker.key}
            library={library}
            map={shown}
            marker={marker}
            selected={marker.key === selectedKey}
            onPress={onMarkerPress && (() => onMarkerPress(marker))}
            onHover={(isOver) => onMarkerHover?.(isOver ? marker : null)}
          />
        ))}
      {shown && <MapCredit map={shown} bottom={(inset?.bottom ?? 0) + 2} />}
    </View>
  );
}
