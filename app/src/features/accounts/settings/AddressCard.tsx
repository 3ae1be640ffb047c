import { accountRoutes, LINK_MINUTES, type AccountStatus } from '@dive/core/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row } from '@/components';
import { call, useAction, useRouteQuery } from '@/lib/api';
import { showToast } from '@/stores/toast';
import { PasteForm } from '../LinkForm';
import { useMe } from '../session';
import { AddressForm } from './AddressForm';

function Confirm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const delivery = useRouteQuery(accountRoutes.methods, {}, { offline: true }).data?.emailLink;
  const [isSent, setIsSent] = useState(false);
  const send = useAction({
    write: () => call(accountRoutes.emailLink, { body: { email } }),
    onDone: () => setIsSent(true),
  });
  if (!delivery) return null;
  return (
    <>
      {isSent && (
        <>
          <Notice
            tone="good"
            icon="mail"
            message={t(`accounts.link.sent.${delivery}`, { email, minutes: LINK_MINUTES })}
          />
          <PasteForm
            label={t('accounts.address.confirm')}
            onAsk={() => showToast(t('accounts.address.otherLink'))}
          />
        </>
      )}
      <Button
        variant="outline"
        label={t(isSent ? 'accounts.link.again' : 'accounts.address.send')}
        busy={send.busy}
        onPress={send.run}
      />
    </>
  );
}

function Unconfirmed({ status }: { status: AccountStatus }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <AddressForm status={status} onClose={() => setIsEditing(false)} />;
  return (
    <>
      {status.email !== null && <Confirm key={status.email} email={status.email} />}
      <Button
        variant={status.email ? 'link' : 'outline'}
        label={t(status.email ? 'accounts.address.change' : 'accounts.address.add')}
        onPress={() => setIsEditing(true)}
      />
    </>
  );
}

export function AddressCard({ status }: { status: AccountStatus }): ReactNode {
  const { t } = useTranslation();
  const { email, emailVerified } = status;
  const username = useMe().data?.username;
  const state = email ? (emailVerified ? 'confirmed' : 'unconfirmed') : 'none';
  return (
    <Card title={t('accounts.email')}>
      <Row
        icon={emailVerified ? 'check' : 'mail'}
        tone={emailVerified ? 'good' : 'amber'}
        title={email ?? t('accounts.address.missing')}
        caption={t(`accounts.address.${state}`, { username })}
      />
      {!emailVerified && <Unconfirmed status={status} />}
    </Card>
  );
}
