import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, QueryFallback, Sheet, Text } from '@/components';
import { copyText } from '@/lib/copy-text';
import { shareText } from '@/lib/share-text';
import { useMe } from '../../accounts/session';
import { profileLink } from '../link';
import { QrCode } from '../QrCode';

function MyLink(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  if (!me.data) return <QueryFallback query={me} />;
  const link = profileLink(me.data.username);
  return (
    <>
      <Text tone="muted">{t('friends.link.intro')}</Text>
      <QrCode value={link} label={t('friends.link.code')} />
      <View className="items-center">
        <Text variant="card" className="text-center">
          {me.data.displayName}
        </Text>
        <Text variant="caption" selectable className="max-w-full text-center">
          {link}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          icon="copy"
          label={t('friends.link.copy')}
          onPress={() => copyText(link)}
          className="flex-1"
        />
        <Button
          icon="share-2"
          label={t('common.share')}
          onPress={() => shareText(t('friends.link.message', { link }))}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function MyLinkSheet({ open, onClose }: { open: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('friends.link.title')}>
      <MyLink />
    </Sheet>
  );
}
