import { isFriend, type PublicProfile } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Pill, PillRow, Text } from '@/components';
import { useExpectedDiver } from '../expected';
import { DiverActions } from './DiverActions';

export function DiverIdentity({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const diver = useExpectedDiver(profile);
  const { displayName, username, homeName, bio, rank, standing } = diver;
  const isOpen = ['sent', 'received', 'partner_sent', 'partner_received'].includes(standing);
  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={displayName} imageUrl={diver.avatarUrl} size={80} />
        <View className="flex-1 gap-1">
          <Text variant="detail" role="heading" aria-level={2}>
            {displayName}
          </Text>
          <Text variant="caption">{homeName ? `@${username} · ${homeName}` : `@${username}`}</Text>
          <PillRow>
            {isFriend(standing) && (
              <Pill
                tone="good"
                icon="check"
                label={t(`friends.standing.${standing === 'partner' ? 'partner' : 'friend'}`)}
              />
            )}
            {rank && <Pill label={t(`profile.ranks.${rank}`)} />}
            {isOpen && standing !== 'none' && (
              <Pill tone="amber" icon="clock" label={t(`friends.standing.${standing}`)} />
            )}
          </PillRow>
        </View>
      </View>
      {bio ? (
        <View className="rounded-2xl bg-soft px-3 py-3">
          <Text>{bio}</Text>
        </View>
      ) : null}
      {standing !== 'self' && <DiverActions diver={diver} />}
    </Card>
  );
}
