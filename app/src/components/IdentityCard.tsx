import type { Person } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { PillRow } from './Pill';
import { Text } from './Text';

interface IdentityCardProps {
  diver: Person & { bio: string; homeName?: string | null };
  pills: ReactNode;
  /** Buttons, at the foot of the card. */
  children?: ReactNode;
}

/** The head of a diver's profile. On a narrow screen the name moves under the photo. */
export function IdentityCard({ diver, pills, children }: IdentityCardProps): ReactNode {
  const { displayName, username, homeName, bio } = diver;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3.5">
        <Avatar name={displayName} imageUrl={diver.avatarUrl} size={80} />
        <View className="min-w-44 flex-1 gap-1">
          <Text variant="detail" role="heading" aria-level={2}>
            {displayName}
          </Text>
          <Text variant="caption">{homeName ? `@${username} · ${homeName}` : `@${username}`}</Text>
          <PillRow>{pills}</PillRow>
        </View>
      </View>
      {bio ? (
        <View className="rounded-2xl bg-soft p-3">
          <Text>{bio}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}
