import { accountRoutes } from '@dive/core/accounts';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Segmented, Sheet } from '@/components';
import { queryClient, routeQuery } from '@/lib/api';
import { useSession } from '@/stores/session';
import { LinkForm } from './LinkForm';
import { OAuthButton } from './oauth/OAuthButton';
import { PasswordForm } from './PasswordForm';
import type { Question } from './proof';
import { ProofQuestion } from './ProofQuestion';
import { followOtherTabs, forgetSession } from './session';
import { SignUpForm } from './SignUpForm';
import { useTyped } from './typed';

type Way = 'password' | 'link' | 'signUp';

// Not through `useRouteQuery`, which rests while a session is expired.
const METHODS = routeQuery(accountRoutes.methods, {}, { offline: true });

function Ways(): ReactNode {
  const { t } = useTranslation();
  const [way, setWay] = useState<Way>('password');
  const [question, setQuestion] = useState<Question | null>(null);
  const methods = useQuery(METHODS).data;
  const delivery = methods?.emailLink ?? null;
  useEffect(() => () => useTyped.setState(useTyped.getInitialState()), []);

  if (question) return <ProofQuestion question={question} onBack={() => setQuestion(null)} />;
  const options = [
    { value: 'password', label: t('common.signIn') } as const,
    ...(delivery ? [{ value: 'link', label: t('accounts.link.tab') } as const] : []),
    { value: 'signUp', label: t('accounts.signUp') } as const,
  ];
  return (
    <>
      <Segmented<Way> options={options} value={way} onChange={setWay} />
      {way === 'password' && <PasswordForm />}
      {way === 'password' && methods && (
        <Button variant="link" label={t('accounts.forgot')} onPress={() => setWay('link')} />
      )}
      {way === 'link' && <LinkForm delivery={delivery} onAsk={setQuestion} />}
      {way === 'signUp' && <SignUpForm />}
      {methods?.oauthName ? <OAuthButton name={methods.oauthName} onAsk={setQuestion} /> : null}
    </>
  );
}

/** Opens over whatever screen called `ensureSignedIn`, which stays mounted beneath it. */
export function SignInSheet(): ReactNode {
  const { t } = useTranslation();
  const { prompt, expired } = useSession();
  useEffect(followOtherTabs, []);
  // Known before the sheet opens, so that its segments do not shift under a thumb.
  useEffect(() => void queryClient.prefetchQuery(METHODS), []);

  function decline(): void {
    prompt?.settle(false);
    if (expired) void forgetSession();
  }

  return (
    <Sheet open={prompt !== null} onClose={decline} title={t('accounts.title')}>
      {expired && <Notice message={t('accounts.expired')} />}
      <Ways />
    </Sheet>
  );
}
