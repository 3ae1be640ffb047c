import type { Position } from '@dive/core/geo';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PREVIEW_ZOOM } from './camera';
import { GeoMap } from './GeoMap';

/** A map is slow to start, so it lets its screen slide in and fill first. */
const WAIT_MS = 500;

interface MapPreviewProps {
  position: Position;
  /** The place's name. */
  label: string;
  zoom?: number;
  height?: number;
}

/** A still map with one pin, for a card. */
export function MapPreview({
  position: { lat, lon },
  label,
  zoom = PREVIEW_ZOOM,
  height = 128,
}: MapPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="overflow-hidden rounded-2xl bg-sea" style={{ minHeight: height }}>
      {isDue && (
        <GeoMap
          key={`${lat},${lon}`}
          still
          label={t('map.of', { place: label })}
          initialCamera={{ center: { lat, lon }, zoom }}
          markers={[
            {
              key: 'place',
              lat,
              lon,
              label: t('map.pin', { place: label }),
              look: { kind: 'place' },
            },
          ]}
        />
      )}
    </View>
  );
}
