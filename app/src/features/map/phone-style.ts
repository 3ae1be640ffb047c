import type { MapStyleElement } from 'react-native-maps';
import type { Colors } from '@/theme';

/** Google's map in the app's colours. Apple's takes only light or dark. */
export function phoneStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.sea }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.coast }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.coast }],
    },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  ];
}
