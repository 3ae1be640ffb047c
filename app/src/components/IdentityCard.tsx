import type { Person } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { withFontScale } from './font-scale';
import { PillRow } from './Pill';
import { Text } from './Text';

interface Parts {
  pills: ReactNode;
  /** Buttons, at the foot of the card. */
  children?: ReactNode;
}

interface ProfileCardProps extends Parts {
  name: string;
  imageUrl: string | null | undefined;
  caption: string | null;
  about: string;
}

/** The head of a profile. On a narrow screen, or with large text, the name moves under the photo. */
export function ProfileCard(props: ProfileCardProps): ReactNode {
  const { name, imageUrl, caption, about, pills, children } = props;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3.5">
        <Avatar name={name} imageUrl={imageUrl} size={80} />
        <View className="shrink grow gap-1" style={{ flexBasis: withFontScale(176) }}>
          <Text variant="detail" role="heading" aria-level={2}>
            {name}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          <PillRow>{pills}</PillRow>
        </View>
      </View>
      {about ? (
        <View className="rounded-2xl bg-soft p-3">
          <Text selectable>{about}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}

interface IdentityCardProps extends Parts {
  diver: Person & { bio: string; homeName?: string | null };
}

/** The head of a diver's profile. */
export function IdentityCard({ diver, ...parts }: IdentityCardProps): ReactNode {
  const { displayName, avatarUrl, username, homeName, bio } = diver;
  const caption = homeName ? `@${username} · ${homeName}` : `@${username}`;
  return (
    <ProfileCard name={displayName} imageUrl={avatarUrl} caption={caption} about={bio} {...parts} />
  );
}
