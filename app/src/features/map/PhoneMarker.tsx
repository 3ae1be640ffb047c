import { useEffect, useState, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';
import { useScheme } from '@/theme';
import { MarkerView, stackOrder } from './MarkerView';
import type { MapMarker } from './types';

const DRAWING_MS = 400;
const CENTRED = { x: 0.5, y: 0.5 };

interface PhoneMarkerProps {
  marker: MapMarker;
  selected: boolean;
  onPress?(): void;
}

export function PhoneMarker({ marker, selected, onPress }: PhoneMarkerProps): ReactNode {
  const { lat, lon, label, look } = marker;
  // Android copies a tracked marker to a bitmap on every frame, so tracking ends once it is drawn.
  const appearance = JSON.stringify([look, selected, useScheme()]);
  const [drawn, setDrawn] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(appearance), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [appearance]);

  return (
    <Marker
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      accessibilityState={{ selected }}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTRED}
      zIndex={stackOrder(look, selected)}
      tracksViewChanges={drawn !== appearance}
      stopPropagation
      onPress={onPress}
    >
      <MarkerView look={look} selected={selected} />
    </Marker>
  );
}
