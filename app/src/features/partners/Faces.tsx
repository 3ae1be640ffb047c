import type { Person } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components';

/** A few avatars that overlap. The words beside them say who they are. */
export function Faces({ divers, size }: { divers: Person[]; size: number }): ReactNode {
  return (
    <View className="flex-row">
      {divers.map(({ id, displayName, avatarUrl }, place) => (
        <View key={id} className={`rounded-full bg-card p-0.5 ${place > 0 ? '-ml-1.5' : ''}`}>
          <Avatar name={displayName} imageUrl={avatarUrl} size={size} />
        </View>
      ))}
    </View>
  );
}
