import { notificationRoutes, type Notification } from '@dive/core/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  PagedList,
  Pill,
  PillRow,
  Row,
  Screen,
  SignedInOnly,
  Text,
} from '@/components';
import { call, useAction, usePagedQuery, useRouteQuery } from '@/lib/api';
import { formatInstant } from '@/lib/dates';
import { iconOf, sentenceOf } from './describe';
import { openNotification } from './open';

function InboxCard({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const { actor, activity, createdAt, readAt } = notification;
  return (
    <Card highlighted={!readAt}>
      <Row
        title={sentenceOf(notification)}
        icon={actor && !activity ? undefined : iconOf(notification)}
        leading={actor && <Avatar name={actor.displayName} imageUrl={actor.avatarUrl} size={40} />}
        onPress={() => openNotification(notification)}
      >
        <PillRow>
          <Text variant="caption">{formatInstant(createdAt)}</Text>
          {!readAt && <Pill label={t('notifications.new')} />}
        </PillRow>
      </Row>
    </Card>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = usePagedQuery(notificationRoutes.list, { query: {} });
  const markAllRead = useAction({
    write: () => call(notificationRoutes.markRead, { body: { until: inbox.items[0]?.createdAt } }),
    refreshes: [notificationRoutes.list, notificationRoutes.unread],
  });
  const unread = useRouteQuery(notificationRoutes.unread, {}).data?.count ?? 0;
  const title = t('notifications.title');

  return (
    <Screen
      scroll={false}
      title={title}
      actions={
        <IconButton
          icon="settings"
          label={t('notifications.settings.title')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <SignedInOnly icon="bell" title={title} message={t('notifications.guest')}>
        <PagedList
          paged={inbox}
          render={(notification) => <InboxCard notification={notification} />}
          header={
            unread > 0 && (
              <Button
                variant="link"
                icon="check"
                className="self-end"
                label={t('notifications.markAllRead')}
                busy={markAllRead.busy}
                onPress={markAllRead.run}
              />
            )
          }
          empty={
            <EmptyState
              icon="bell"
              title={t('notifications.empty.title')}
              message={t('notifications.empty.message')}
              action={{
                label: t('notifications.empty.action'),
                onPress: () => router.navigate('/'),
              }}
            />
          }
        />
      </SignedInOnly>
    </Screen>
  );
}
