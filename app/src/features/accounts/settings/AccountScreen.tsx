import { accountRoutes } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, SignedInOnly } from '@/components';
import { useRouteQuery } from '@/lib/api';
import { AddressCard } from './AddressCard';
import { LeavingCards } from './LeavingCards';
import { PasswordCard } from './PasswordCard';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRouteQuery(accountRoutes.status, {});
  return (
    <Screen title={t('accounts.account')}>
      <SignedInOnly icon="user" title={t('accounts.signedOut')} message={t('accounts.guest')}>
        {query.data ? (
          <>
            <AddressCard status={query.data} />
            <PasswordCard status={query.data} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
        <LeavingCards />
      </SignedInOnly>
    </Screen>
  );
}
