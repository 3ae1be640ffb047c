import type { Person } from '@dive/core/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, Row } from '@/components';

interface DiverRowProps {
  diver: Person;
  /** The handle, when left out. */
  caption?: string;
  trailing?: ReactNode;
  /** Opens the diver's profile, when left out. */
  onPress?(): void;
  children?: ReactNode;
}

export function DiverRow({ diver, caption, onPress, ...rest }: DiverRowProps): ReactNode {
  return (
    <Row
      title={diver.displayName}
      caption={caption || `@${diver.username}`}
      leading={<Avatar name={diver.displayName} imageUrl={diver.avatarUrl} />}
      onPress={onPress ?? (() => router.push(`/diver/${diver.username}`))}
      {...rest}
    />
  );
}
