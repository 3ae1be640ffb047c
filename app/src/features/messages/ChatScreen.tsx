import { messageRoutes } from '@dive/core/messages';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Pill, Screen, SignedInOnly } from '@/components';
import { DiverFallback } from '@/features/friends/DiverFallback';
import { unlessGone, useRouteQuery } from '@/lib/api';
import { Composer } from './Composer';
import { useIsConnected } from './socket';
import { Thread } from './Thread';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { username, about } = useLocalSearchParams<{ username: string; about?: string }>();
  const query = useRouteQuery(messageRoutes.peer, { params: { username } });
  const isConnected = useIsConnected();
  const peer = unlessGone(query);

  if (!peer) {
    return (
      <Screen title={t('messages.conversation')}>
        <SignedInOnly
          icon="message-circle"
          title={t('messages.guest.title')}
          message={t('messages.guest.message')}
        >
          <DiverFallback query={query} />
        </SignedInOnly>
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={peer.displayName}
      actions={
        <>
          {peer.online && isConnected && <Pill tone="good" label={t('messages.online')} />}
          <IconButton
            icon="user"
            label={t('messages.openProfile', { name: peer.displayName })}
            onPress={() => router.push(`/diver/${peer.username}`)}
          />
        </>
      }
      footer={<Composer peerId={peer.id} about={about} />}
    >
      <Thread peer={peer} />
    </Screen>
  );
}
