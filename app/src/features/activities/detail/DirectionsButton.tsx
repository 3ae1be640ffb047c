import type { Position } from '@dive/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { MAPS_APP } from './maps-app';

/** Opens the device's own maps app. A computer with none gets OpenStreetMap. */
function openDirections({ lat, lon }: Position): void {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const address = {
    apple: `https://maps.apple.com/?daddr=${point}`,
    android: `geo:${point}?q=${point}`,
    browser: `https://www.openstreetmap.org/directions?to=${point}`,
  }[MAPS_APP];
  Linking.openURL(address).catch(() => showToast(i18n.t('registrations.place.noMapsApp')));
}

export function DirectionsButton({ to }: { to: Position }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="outline"
      icon="navigation"
      label={t('registrations.place.directions')}
      onPress={() => openDirections(to)}
    />
  );
}
