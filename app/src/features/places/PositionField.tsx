import type { Position } from '@dive/core/geo';
import { formatPosition } from '@dive/core/places';
import { useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text, type Bound } from '@/components';
import { WORLD } from '../map/camera';
import { GeoMap } from '../map/GeoMap';
import { MapPreview } from '../map/MapPreview';
import type { GeoMapHandle } from '../map/types';
import type { Choice } from './PlaceSearch';
import { SearchPicker } from './SearchPicker';

const PIN_ZOOM = 11;

interface PositionOptions {
  /** The search offers dive sites too. */
  withSites?: boolean;
  /** Called after the form has the position, with the place or site that it came from. */
  onChoose?(choice: Choice): void;
}

/** A position by search, by pasted coordinates or by a pin. The form gets `{lat, lon}`. */
export function PositionField<Values extends FieldValues, Valid>(
  props: Bound<Values, Valid> & PositionOptions,
): ReactNode {
  const { control, name, withSites, onChoose, ...labels } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const position = value as Position | null | undefined;
  // The map takes gestures only on request, so that the form scrolls over it.
  const [isPinning, setPinning] = useState(false);
  const map = useRef<GeoMapHandle>(null);

  function choose(choice: Choice): void {
    onChange({ lat: choice.lat, lon: choice.lon });
    onChoose?.(choice);
  }

  const pin = { key: 'pin', label: t('places.pin'), look: { kind: 'place' } } as const;
  const pinLabel = position ? t('places.movePin') : t('places.dropPin');
  return (
    <SearchPicker
      {...labels}
      ref={ref}
      error={fieldState.error?.message}
      value={position && formatPosition(position)}
      prompt={t(withSites ? 'places.search.any' : 'places.search.position')}
      finds={withSites ? ['places', 'sites', 'coordinates'] : ['places', 'coordinates']}
      onChoose={(choice) => {
        choose(choice);
        const { place } = choice;
        map.current?.show(place ? { bounds: place.extent } : { center: choice, zoom: PIN_ZOOM });
      }}
    >
      {isPinning ? (
        <>
          <View className="h-72 overflow-hidden rounded-2xl">
            <GeoMap
              ref={map}
              label={t('places.pinMap')}
              initialCamera={position ? { center: position, zoom: PIN_ZOOM } : WORLD}
              markers={position ? [{ ...pin, ...position }] : []}
              onPress={choose}
            />
          </View>
          <Text variant="caption">{t('places.pinHint')}</Text>
        </>
      ) : (
        position && <MapPreview position={position} label={labels.label} />
      )}
      <Button
        variant="link"
        className="self-start"
        icon={isPinning ? 'check' : 'map-pin'}
        label={isPinning ? t('common.done') : pinLabel}
        onPress={() => setPinning(!isPinning)}
      />
    </SearchPicker>
  );
}
