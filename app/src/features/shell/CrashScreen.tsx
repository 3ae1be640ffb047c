import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components';
import { reportCrash } from '@/lib/crash-reports';
import { ThemeScope } from '@/theme/ThemeScope';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);
  return (
    <ThemeScope>
      <View className="flex-1 items-center justify-center bg-page">
        <EmptyState
          icon="life-buoy"
          tone="amber"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{
            label: t('common.crash.home'),
            onPress: () => retry().then(() => router.navigate('/')),
          }}
        />
        <Button variant="link" label={t('common.retry')} onPress={retry} />
      </View>
    </ThemeScope>
  );
}
