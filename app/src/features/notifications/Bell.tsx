import { notificationRoutes } from '@dive/core/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useRouteQuery } from '@/lib/api';
import { useUserId } from '@/stores/session';

/** Opens the inbox. A guest has none. */
export function Bell(): ReactNode {
  const { t } = useTranslation();
  const count = useRouteQuery(notificationRoutes.unread, {}).data?.count;
  const label = t('notifications.title');
  if (!useUserId()) return null;
  return (
    <IconButton
      icon="bell"
      label={count ? t('common.withUnread', { label, count }) : label}
      badge={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
