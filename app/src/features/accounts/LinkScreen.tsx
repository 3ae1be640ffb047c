import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Screen, Text } from '@/components';
import { errorMessage, hasStatus } from '@/lib/api';
import { redeemLink, signInOrAsk, type Question } from './proof';
import { ProofQuestion } from './ProofQuestion';
import { useMe } from './session';

function SignedIn(): ReactNode {
  const { t } = useTranslation();
  const username = useMe().data?.username;
  return (
    <>
      <Notice tone="good" message={t('accounts.linkScreen.done', { username })} />
      <Text>{t('accounts.linkScreen.otherTab')}</Text>
      <Button label={t('common.crash.home')} onPress={() => router.replace('/')} />
      <Button
        variant="outline"
        label={t('accounts.linkScreen.choosePassword')}
        onPress={() => router.replace('/settings/account')}
      />
    </>
  );
}

/** Waits for a tap, since a mail scanner that opens the link would otherwise use it up. */
export function LinkScreen(): ReactNode {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const [question, setQuestion] = useState<Question | null>(null);
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: () => signInOrAsk(redeemLink(code || 'missing'), setQuestion),
  });

  function content(): ReactNode {
    if (question) {
      const close = (): void => setQuestion(null);
      return <ProofQuestion question={question} onDone={close} onBack={() => [reset(), close()]} />;
    }
    if (isSuccess) return <SignedIn />;
    return (
      <>
        {error ? (
          <Notice tone="red" message={errorMessage(error)} />
        ) : (
          <Text>{t('accounts.linkScreen.intro')}</Text>
        )}
        {hasStatus(error, 401) ? (
          <Button
            label={t('accounts.linkScreen.toProfile')}
            onPress={() => router.replace('/profile')}
          />
        ) : (
          <Button label={t('accounts.linkScreen.continue')} busy={isPending} onPress={mutate} />
        )}
      </>
    );
  }

  return (
    <Screen title={t('common.signIn')}>
      <Card title={t('accounts.title')}>{content()}</Card>
    </Screen>
  );
}
