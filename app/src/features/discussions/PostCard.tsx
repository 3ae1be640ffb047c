import type { Post } from '@dive/core/discussions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Row, Text } from '@/components';
import { formatFromNow } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { useUserId } from '@/stores/session';

export type PostAction = 'reply' | 'delete' | 'report';

interface PostCardProps {
  post: Post;
  /** The post that a notification led to, or that was just written. */
  marked: boolean;
  onAction(action: PostAction, post: Post): void;
}

export function PostCard({ post, marked, onAction }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const { author, replyTo, parentId, deleted, hidden, canDelete } = post;
  if (deleted || hidden) {
    return (
      <Card>
        <Text tone="muted">{t(deleted ? 'discussions.deleted' : 'discussions.hidden')}</Text>
      </Card>
    );
  }

  const name = author?.displayName ?? t('common.deletedAccount');
  const actions: (PostAction | false)[] = [
    'reply',
    canDelete && 'delete',
    author?.id !== userId && 'report',
  ];
  return (
    <View className={parentId ? 'ml-2 border-l-2 border-line pl-3' : undefined}>
      <Card highlighted={marked}>
        <View className="-mb-3 -mt-1 gap-1">
          <Row
            leading={<Avatar name={name} imageUrl={author?.avatarUrl} size={32} />}
            title={name}
            caption={joinFacts(
              replyTo && t('discussions.replyTo', { name: replyTo.displayName }),
              formatFromNow(post.createdAt),
            )}
            onPress={author ? () => router.push(`/diver/${author.username}`) : undefined}
          />
          <Text selectable>{post.body}</Text>
          <View className="flex-row flex-wrap gap-x-4">
            {actions
              .filter((action) => action !== false)
              .map((action) => (
                <Button
                  key={action}
                  variant="link"
                  label={t(`discussions.actions.${action}`)}
                  spokenLabel={`${t(`discussions.actions.${action}`)}: ${name}`}
                  onPress={() => onAction(action, post)}
                />
              ))}
          </View>
        </View>
      </Card>
    </View>
  );
}
