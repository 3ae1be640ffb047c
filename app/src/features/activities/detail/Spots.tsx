import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';
import { joinFacts } from '@/lib/join-facts';
import type { SectionProps } from './use-activity';

export function Spots({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { capacity, freeSpots, confirmedCount, pendingCount, waitlistCount } = activity;
  const share = (count: number): `${number}%` => `${(100 * count) / capacity}%`;
  return (
    <View className="gap-1.5">
      <View
        className="flex-row flex-wrap items-baseline justify-between gap-x-3"
        aria-live="polite"
      >
        <Text variant="strong">
          {freeSpots > 0
            ? t('activities.spotsLeft', { count: freeSpots, capacity })
            : t('registrations.spots.allTaken', { capacity })}
        </Text>
        <Text variant="caption">
          {joinFacts(
            t('registrations.spots.confirmed', { count: confirmedCount }),
            pendingCount && t('registrations.spots.pending', { count: pendingCount }),
            waitlistCount && t('registrations.spots.waiting', { count: waitlistCount }),
          )}
        </Text>
      </View>
      <View
        role="meter"
        aria-label={t('registrations.spots.label')}
        aria-valuemin={0}
        aria-valuemax={capacity}
        aria-valuenow={capacity - freeSpots}
        className="h-2 flex-row overflow-hidden rounded-full bg-soft"
      >
        <View className="bg-accent" style={{ width: share(confirmedCount) }} />
        <View className="bg-accent opacity-40" style={{ width: share(pendingCount) }} />
      </View>
    </View>
  );
}
