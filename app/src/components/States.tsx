import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage, hasStatus } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { ensureSignedIn, useUserId } from '@/stores/session';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile, type IconName, type Tone } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <IconTile name={icon} tone={tone} />
      <Text variant="card" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-sm text-center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} className="flex-row">
          <View className="h-16 w-16 rounded-2xl bg-soft" />
          <View className="flex-1 justify-center gap-2">
            <View className="h-4 w-3/4 rounded-full bg-soft" />
            <View className="h-3 w-1/2 rounded-full bg-soft" />
          </View>
        </Card>
      ))}
    </View>
  );
}

export function NotFound(): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.notFound.action'), onPress: goBack };
  return (
    <EmptyState
      icon="compass"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={action}
    />
  );
}

type Waiting = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch(): unknown };

/** What stands in for a query that has no data: loading, offline, not found, or failed. */
export function QueryFallback({ query }: { query: Waiting }): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.offline.title')}
        message={t('common.offline.nothingSaved')}
      />
    );
  }
  if (!query.error) return <Skeleton />;
  if (hasStatus(query.error, 404)) return <NotFound />;
  const retry = { label: t('common.retry'), onPress: query.refetch };
  return (
    <EmptyState
      icon="alert-triangle"
      tone="amber"
      title={t('common.errors.notLoaded')}
      message={errorMessage(query.error)}
      action={retry}
    />
  );
}

/** Shows its children to a signed-in diver, and asks a guest to sign in. */
export function SignedInOnly({
  children,
  ...invitation
}: Omit<EmptyStateProps, 'action'> & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useUserId()) return children;
  return (
    <EmptyState {...invitation} action={{ label: t('common.signIn'), onPress: ensureSignedIn }} />
  );
}
