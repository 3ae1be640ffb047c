import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Segmented, Sheet } from '@/components';
import { useSession } from '@/stores/session';
import { PasswordForm } from './PasswordForm';
import { forgetSession } from './session';
import { SignUpForm } from './SignUpForm';

function Ways(): ReactNode {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(false);
  const options = [
    { value: false, label: t('common.signIn') },
    { value: true, label: t('accounts.signUp') },
  ];
  return (
    <>
      <Segmented options={options} value={isNew} onChange={setIsNew} />
      {isNew ? <SignUpForm /> : <PasswordForm />}
    </>
  );
}

/** Opens over whatever screen called `ensureSignedIn`, which stays mounted beneath it. */
export function SignInSheet(): ReactNode {
  const { t } = useTranslation();
  const { prompt, expired } = useSession();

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
