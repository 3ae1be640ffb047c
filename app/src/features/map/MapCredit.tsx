import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';

/** What an operator's style asks to be shown, which is HTML, as plain text. */
function creditsOf(map: LibreMap): string {
  const credits = Object.keys(map.getStyle()?.sources ?? {})
    .map((id) => map.getSource(id)?.attribution ?? '')
    .map((html) => new DOMParser().parseFromString(html, 'text/html').body.textContent);
  return [...new Set(credits)].filter(Boolean).join(' · ');
}

export function MapCredit({ map, bottom }: { map: LibreMap; bottom: number }): ReactNode {
  const { t } = useTranslation();
  const [credits, setCredits] = useState('');
  useEffect(() => map.on('idle', () => setCredits(creditsOf(map))).unsubscribe, [map]);
  return (
    <View className="absolute inset-x-2 items-start" style={{ bottom, pointerEvents: 'none' }}>
      <Text
        variant="caption"
        tone="text"
        className="rounded bg-card px-1 opacity-90"
        style={{ fontSize: 10 }}
      >
        {credits || t('map.credit')}
      </Text>
    </View>
  );
}
