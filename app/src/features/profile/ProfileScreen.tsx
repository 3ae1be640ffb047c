import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, Row, Screen, SignedInOnly } from '@/components';
import { signOut, useMe } from '@/features/accounts/session';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe().data;
  return (
    <Screen tabRoot title={t('common.tabs.profile')}>
      <SignedInOnly
        icon="user"
        title={t('accounts.title')}
        message={t('problems.sign_in_required')}
      >
        {me && (
          <Card>
            <Row
              leading={<Avatar name={me.displayName} />}
              title={me.displayName}
              caption={`@${me.username}`}
            />
          </Card>
        )}
        <Button variant="outline" label={t('accounts.signOut')} onPress={signOut} />
      </SignedInOnly>
    </Screen>
  );
}
