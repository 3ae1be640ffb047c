import type { PublicProfile } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components';
import { monthOrYear } from '../month-or-year';

export function DiverStats({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const { loggedDives, lastDiveOn, mutualCount, divesTogether } = profile;
  const stats = [
    { label: t('friends.profile.loggedDives'), value: loggedDives },
    {
      label: t('friends.profile.lastDive'),
      value: lastDiveOn && monthOrYear(lastDiveOn, 'shortMonth'),
    },
    divesTogether > 0
      ? { label: t('partners.togetherLabel'), value: divesTogether }
      : { label: t('friends.profile.mutual'), value: mutualCount || null },
  ].filter(({ value }) => value !== null);
  if (loggedDives === null && lastDiveOn === null && !divesTogether) return null;
  return (
    <Card>
      <View className="flex-row">
        {stats.map(({ label, value }, place) => (
          <View
            key={label}
            accessible
            className={`flex-1 items-center px-1 ${place > 0 ? 'border-l border-line' : ''}`}
          >
            <Text variant="detail">{value}</Text>
            <Text variant="caption" className="text-center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
