import { messageRoutes } from '@dive/core/messages';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, PagedList, Screen, Sheet, SignedInOnly } from '@/components';
import { FriendPicker } from '@/features/friends/FriendPicker';
import { Bell } from '@/features/notifications/Bell';
import { usePagedQuery } from '@/lib/api';
import { afterSignIn } from '@/stores/session';
import { ConversationCard } from './ConversationCard';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const conversations = usePagedQuery(messageRoutes.conversations, { query: {} });
  const [isPicking, setIsPicking] = useState(false);
  const pickFriend = afterSignIn(() => setIsPicking(true));

  return (
    <Screen
      tabRoot
      scroll={false}
      title={t('common.tabs.messages')}
      actions={
        <>
          <IconButton icon="edit" label={t('messages.new')} onPress={pickFriend} />
          <Bell />
        </>
      }
    >
      <SignedInOnly
        icon="message-circle"
        title={t('messages.guest.title')}
        message={t('messages.guest.message')}
      >
        <PagedList
          paged={conversations}
          keyExtractor={({ peer }) => peer.id}
          render={(conversation) => <ConversationCard conversation={conversation} />}
          empty={
            <EmptyState
              icon="message-circle"
              title={t('messages.empty.title')}
              message={t('messages.empty.message')}
              action={{ label: t('messages.empty.action'), onPress: pickFriend }}
            />
          }
        />
      </SignedInOnly>
      <Sheet open={isPicking} onClose={() => setIsPicking(false)} title={t('messages.new')}>
        <FriendPicker
          onPick={({ username }) => {
            setIsPicking(false);
            router.push(`/chat/${username}`);
          }}
        />
      </Sheet>
    </Screen>
  );
}
