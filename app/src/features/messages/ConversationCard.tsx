import type { Conversation } from '@dive/core/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Pill, Text } from '@/components';
import { formatSentAt } from './sent-time';

export function ConversationCard({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { peer, lastMessage, unreadCount } = conversation;
  const text = lastMessage.body || (lastMessage.activity?.title ?? t('messages.activityGone'));
  return (
    <Card
      className="flex-row items-center"
      highlighted={unreadCount > 0}
      onPress={() => router.push(`/chat/${peer.username}`)}
    >
      <Avatar name={peer.displayName} imageUrl={peer.avatarUrl} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="header" numberOfLines={1} className="flex-1">
            {peer.displayName}
          </Text>
          <Text variant="caption">{formatSentAt(lastMessage.createdAt, { withTime: false })}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text tone={unreadCount ? 'title' : 'muted'} numberOfLines={1} className="flex-1">
            {lastMessage.from === peer.id ? text : t('messages.fromYou', { text })}
          </Text>
          {unreadCount > 0 && <Pill label={t('messages.unread', { count: unreadCount })} />}
        </View>
        {peer.online && (
          <Text variant="pill" tone="good">
            {t('messages.online')}
          </Text>
        )}
      </View>
    </Card>
  );
}
