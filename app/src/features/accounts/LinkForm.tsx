import { accountRoutes, email, LINK_MINUTES, linkCode } from '@dive/core/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import * as z from 'zod';
import { Button, Notice, Text, TextField } from '@/components';
import { call } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { VERBATIM } from './fields';
import { redeemLink, signInOrAsk, type Ask } from './proof';
import { SlowSubmit } from './SlowSubmit';
import { useKeepTyped, useTyped } from './typed';

function AddressForm(): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: z.object({ email }),
    defaultValues: { email: useTyped.getState().email },
    async write(body, signal) {
      await call(accountRoutes.emailLink, { body }, { signal });
      useTyped.setState({ linkSentTo: body.email });
    },
  });
  useKeepTyped(form);
  return (
    <>
      <TextField
        {...VERBATIM}
        control={form.control}
        name="email"
        label={t('accounts.email')}
        hint={t('accounts.link.hint')}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
      <SlowSubmit form={form} label={t('accounts.link.send')} />
    </>
  );
}

export function PasteForm({ label, onAsk }: { label: string; onAsk: Ask }): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: z.object({ code: linkCode }),
    defaultValues: { code: '' },
    write: ({ code }) => signInOrAsk(redeemLink(code), onAsk),
  });
  return (
    <>
      <TextField
        {...VERBATIM}
        control={form.control}
        name="code"
        label={t('accounts.link.code')}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <SlowSubmit form={form} label={label} />
    </>
  );
}

/** With no `delivery`, the server sends no links, and one can only come from its operator. */
export function LinkForm({
  delivery,
  onAsk,
}: {
  delivery: 'mail' | 'console' | null;
  onAsk: Ask;
}): ReactNode {
  const { t } = useTranslation();
  const { linkSentTo, isPasting } = useTyped();
  const startOver = (): void => useTyped.setState({ linkSentTo: '', isPasting: false });

  if (delivery && !linkSentTo && !isPasting) {
    return (
      <>
        <AddressForm />
        <Button
          variant="link"
          label={t('accounts.link.have')}
          onPress={() => useTyped.setState({ isPasting: true })}
        />
      </>
    );
  }
  return (
    <>
      {!delivery && <Notice message={t('accounts.link.fromOperator')} />}
      {delivery && linkSentTo ? (
        <>
          <Notice
            tone="good"
            icon="mail"
            message={t(`accounts.link.sent.${delivery}`, {
              email: linkSentTo,
              minutes: LINK_MINUTES,
            })}
          />
          <Text>
            {t(Platform.OS === 'web' ? 'accounts.link.openOrPaste' : 'accounts.link.paste')}
          </Text>
        </>
      ) : null}
      <PasteForm label={t('common.signIn')} onAsk={onAsk} />
      {delivery && <Button variant="link" label={t('accounts.link.again')} onPress={startOver} />}
    </>
  );
}
