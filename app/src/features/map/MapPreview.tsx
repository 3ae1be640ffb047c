import type { Position } from '@dive/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PREVIEW_ZOOM } from './camera';
import { GeoMap } from './GeoMap';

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
  return (
    <View className="overflow-hidden rounded-2xl" style={{ minHeight: height }}>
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
    </View>
  );
}
