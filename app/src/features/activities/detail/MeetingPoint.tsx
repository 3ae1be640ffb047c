import type { Position } from '@dive/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, Text } from '@/components';
import { wordDistance } from '@/features/discover/distance';
import { useOrigin } from '@/features/discover/use-origin';
import { MapPreview } from '@/features/map/MapPreview';
import { SiteRow } from '@/features/sites/SiteRow';
import { copyText } from '@/lib/copy-text';
import { joinFacts } from '@/lib/join-facts';
import { DirectionsButton } from './DirectionsButton';
import type { SectionProps } from './use-activity';

/** "Away" is from the device alone: a traveller is seldom in the town that they searched for. */
function useHowFar(to: Position): string | undefined {
  const { t } = useTranslation();
  const origin = useOrigin();
  if (!origin || origin.kind === 'area') return undefined;
  const values = { distance: wordDistance(origin, to), place: origin.label.split(', ')[0] };
  return t(`registrations.place.${origin.kind === 'device' ? 'away' : 'from'}`, values);
}

export function MeetingPoint({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { lat, lon, placeName, meetingNote, siteId } = activity;
  const position = [lat, lon].map((degrees) => Number(degrees.toFixed(5))).join(', ');
  const away = useHowFar(activity);
  return (
    <Card title={t('registrations.place.title')}>
      <MapPreview position={activity} label={placeName} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Pressable
          role="button"
          aria-label={joinFacts(placeName, away, t('registrations.place.copy', { position }))}
          onPress={() => copyText(position)}
          className="min-h-11 shrink grow basis-36 justify-center gap-px active:opacity-70"
        >
          <Text variant="strong">{placeName}</Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption">{position}</Text>
            <Icon name="copy" size={12} tone="muted" />
            {away && <Text variant="caption">{away}</Text>}
          </View>
        </Pressable>
        <DirectionsButton to={activity} />
      </View>
      {meetingNote ? <Text selectable>{meetingNote}</Text> : null}
      {siteId && <SiteRow siteId={siteId} />}
    </Card>
  );
}
