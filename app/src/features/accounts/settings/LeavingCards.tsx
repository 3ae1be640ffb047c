import { accountRoutes } from '@dive/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Text } from '@/components';
import { call, errorMessage, needsSignIn } from '@/lib/api';
import { confirm } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import { endingSession, signOut } from '../session';

const ROUTES = { everywhere: accountRoutes.signOutEverywhere, remove: accountRoutes.remove };

/** Asks, then has the server end this session with the others. */
function EndButton({ action }: { action: keyof typeof ROUTES }): ReactNode {
  const { t } = useTranslation();
  const label = t(`accounts.${action}.label`);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => endingSession(() => call(ROUTES[action], {})),
    onSuccess: () => showToast(t(`accounts.${action}.done`)),
  });
  const question = {
    title: t(`accounts.${action}.question`),
    message: t(`accounts.${action}.message`),
    confirmLabel: t(`accounts.${action}.confirm`),
  };
  return (
    <>
      {error && !needsSignIn(error) && <Notice tone="red" message={errorMessage(error)} />}
      <Button
        variant={action === 'remove' ? 'danger' : 'outline'}
        label={label}
        busy={isPending}
        onPress={() => void confirm(question).then((yes) => yes && mutate())}
      />
    </>
  );
}

export function LeavingCards(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('accounts.devices')}>
        <Button variant="outline" icon="log-out" label={t('accounts.signOut')} onPress={signOut} />
        <EndButton action="everywhere" />
      </Card>
      <Card title={t('accounts.remove.title')}>
        <Text>{t('accounts.remove.about')}</Text>
        <EndButton action="remove" />
      </Card>
    </>
  );
}
