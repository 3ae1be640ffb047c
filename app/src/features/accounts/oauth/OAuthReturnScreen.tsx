import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '@/components';
import { loadOAuth } from './load';

/** On the web, the issuer's window ends here. It hands its address to its opener, which closes it. */
export function OAuthReturnScreen(): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void loadOAuth().then((oauth) => oauth.maybeCompleteAuthSession()), []);
  return (
    <Screen title={t('common.signIn')}>
      <Notice message={t('accounts.oauth.returning')} />
    </Screen>
  );
}
