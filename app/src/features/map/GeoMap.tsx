import { fitBounds, normaliseBounds, shifted, type Size } from '@dive/core/basemap';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { useColors, useScheme } from '@/theme';
import { focusOf } from './camera';
import { MapMessage } from './MapMessage';
import { phoneStyle } from './phone-style';
import { PhoneMarker } from './PhoneMarker';
import type { Focus, GeoMapProps, MapMarker } from './types';

const MOVE_MS = 400;

/** Android's map ends the app when the build has no key. Expo Go brings its own. */
function lacksKey(): boolean {
  return (
    Platform.OS === 'android' &&
    !Constants.expoConfig?.extra?.hasGoogleMapsKey &&
    Constants.executionEnvironment !== ExecutionEnvironment.StoreClient
  );
}

function regionOf({ center, zoom }: Focus, { width, height }: Size): Region {
  const northWest = shifted(center, zoom, -width / 2, -height / 2);
  const southEast = shifted(center, zoom, width / 2, height / 2);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: center.lon,
    latitudeDelta: northWest.lat - southEast.lat,
    // Google Maps reads a span of 360° as none.
    longitudeDelta: Math.min(southEast.lon - northWest.lon, 359),
  };
}

function PhoneMap<Marker extends MapMarker>({ ref, ...props }: GeoMapProps<Marker>): ReactNode {
  const { label, markers, selectedKey, onMarkerPress, onPress, onViewChange, inset, still } = props;
  const { top = 0, bottom = 0 } = inset ?? {};
  const isGoogle = Platform.OS === 'android';
  const colors = useColors();
  const scheme = useScheme();
  const mapStyle = useMemo(() => phoneStyle(colors), [colors]);
  const map = useRef<MapView>(null);
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>(window);
  const [ready, setReady] = useState(false);
  const [firstCamera, setFirstCamera] = useState(props.initialCamera);
  // Only Google's map tells a gesture from an animation.
  const movedByApp = useRef(true);

  // Google's map keeps its own camera and logo clear of `mapPadding`; Apple's is told each apart.
  const regionFor = (camera: typeof firstCamera): Region => {
    const frame = isGoogle ? { ...size, height: Math.max(size.height - top - bottom, 1) } : size;
    return regionOf(focusOf(camera, frame, isGoogle ? {} : inset), frame);
  };

  useImperativeHandle(ref, () => ({
    show(camera) {
      movedByApp.current = true;
      if (ready) map.current?.animateToRegion(regionFor(camera), MOVE_MS);
      else setFirstCamera(camera);
    },
  }));

  async function report(isGesture = false): Promise<void> {
    const byUser = isGesture || (!isGoogle && !movedByApp.current);
    movedByApp.current = false;
    // It rejects when the map has left the screen meanwhile.
    const box = await map.current?.getMapBoundaries().catch(() => undefined);
    if (!box) return;
    const { southWest: from, northEast: to } = box;
    const bounds = normaliseBounds([from.longitude, from.latitude, to.longitude, to.latitude]);
    onViewChange?.({ bounds, ...fitBounds(bounds, { ...size, height: Infinity }), byUser });
  }

  const clear = { top, bottom, left: 0, right: 0 };
  return (
    <View
      className="flex-1 bg-sea"
      pointerEvents={still ? 'none' : 'auto'}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={regionFor(firstCamera)}
        customMapStyle={mapStyle}
        userInterfaceStyle={scheme}
        mapPadding={isGoogle && ready ? clear : undefined}
        legalLabelInsets={bottom ? { ...clear, top: 0, left: 70 } : undefined}
        appleLogoInsets={bottom ? { ...clear, top: 0, left: 12 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => {
          // Android's map says so again each time its screen comes back, and has kept its place.
          if (ready) return;
          setReady(true);
          // `initialRegion` was worked out before the map's size was known.
          map.current?.animateToRegion(regionFor(firstCamera), 0);
          void report().then(() => (movedByApp.current = true));
        }}
        onPanDrag={() => (movedByApp.current = false)}
        onRegionChangeComplete={(_, details) => void report(details?.isGesture)}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press')
            onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
        }}
      >
        {markers.map((marker) => (
          <PhoneMarker
            key={marker.key}
            marker={marker}
            selected={marker.key === selectedKey}
            onPress={onMarkerPress && (() => onMarkerPress(marker))}
          />
        ))}
      </MapView>
    </View>
  );
}

/** A map that fills its parent. */
export function GeoMap<Marker extends MapMarker>(props: GeoMapProps<Marker>): ReactNode {
  const { t } = useTranslation();
  return lacksKey() ? <MapMessage text={t('map.noKey')} /> : <PhoneMap {...props} />;
}
