import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFromNow } from '@/lib/dates';
import { useConnection, useIsOnline } from '@/stores/connection';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner({ savedAt }: { savedAt?: number }): ReactNode {
  const { t } = useTranslation();
  const connected = useConnection((connection) => connection.connected);
  if (useIsOnline()) return null;
  const cause = t(connected ? 'common.offline.unreachable' : 'common.offline.banner');
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-amberTint px-5 py-2"
    >
      <Icon name="wifi-off" size={14} tone="amber" />
      <Text variant="pill" tone="amber" className="shrink">
        {savedAt
          ? `${cause} ${t('common.offline.savedAt', { age: formatFromNow(savedAt) })}`
          : cause}
      </Text>
    </View>
  );
}
