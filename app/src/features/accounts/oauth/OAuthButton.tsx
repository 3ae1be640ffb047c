import { accountRoutes } from '@dive/core/accounts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Text } from '@/components';
import { ApiError, call, routeQuery } from '@/lib/api';
import { useConnection } from '@/stores/connection';
import { signInOrAsk, type Ask } from '../proof';
import { loadOAuth } from './load';

export function OAuthButton({ name, onAsk }: { name: string; onAsk: Ask }): ReactNode {
  const { t } = useTranslation();
  const connected = useConnection((connection) => connection.connected);
  // A browser opens a window only right after a tap, so both are loaded before it.
  const client = useQuery(routeQuery(accountRoutes.oauthClient, {})).data;
  useEffect(() => void loadOAuth().catch(() => undefined), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { authorize } = await loadOAuth();
      const grant = await authorize(client ?? (await call(accountRoutes.oauthClient, {})));
      if (!grant) return;
      await signInOrAsk(
        (answers) => call(accountRoutes.oauth, { body: { ...grant, ...answers } }),
        onAsk,
      );
    },
  });

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Text variant="caption">{t('accounts.or')}</Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      {error && (
        <Notice
          tone="red"
          message={error instanceof ApiError ? error.message : t('accounts.oauth.blocked')}
        />
      )}
      <Button
        variant="outline"
        icon="log-in"
        label={t('accounts.oauth.continue', { name })}
        busy={isPending}
        disabled={!connected}
        onPress={mutate}
      />
    </>
  );
}
