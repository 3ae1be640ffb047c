import { signInInput, signUpInput } from '@dive/core/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components';
import { useWriteForm } from '@/lib/use-write-form';
import { NameFields, PasswordField } from './fields';
import type { Question, Redeem } from './proof';
import { adoptSession } from './session';
import { SlowSubmit } from './SlowSubmit';
import { useTyped } from './typed';

interface AnswerProps {
  redeem: Redeem;
  onDone?(): void;
}

function JoinForm({ redeem, onDone }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: signInInput.pick({ password: true }),
    defaultValues: { password: '' },
    write: (answers) => redeem({ ...answers, ask: true }).then(adoptSession),
    onDone,
  });
  return (
    <>
      <Text>{t('accounts.proof.join')}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.password')}
        hint={t('accounts.proof.forgot')}
        onSubmitEditing={form.submit}
      />
      <SlowSubmit form={form} label={t('accounts.proof.keep')} />
    </>
  );
}

function NamesForm({ redeem, onDone }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { displayName, username } = useTyped.getState();
  const form = useWriteForm({
    schema: signUpInput.pick({ displayName: true, username: true }),
    defaultValues: { displayName, username },
    write: (answers) => redeem(answers).then(adoptSession),
    onDone,
  });
  return (
    <>
      <NameFields control={form.control} />
      <SlowSubmit form={form} label={t('accounts.signUp')} />
    </>
  );
}

/** Between a good code and a session: which account is it for? */
export function ProofQuestion({
  question: { redeem, isContested, message },
  onBack,
  onDone,
}: {
  question: Question;
  onBack(): void;
  onDone?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(!isContested);
  const Form = isNew ? NamesForm : JoinForm;
  return (
    <>
      <Notice tone={isContested ? 'amber' : 'accent'} message={message} />
      {isContested && isNew && <Text>{t('accounts.proof.separate')}</Text>}
      <Form redeem={redeem} onDone={onDone} />
      {!isNew && (
        <Button
          variant="outline"
          label={t('accounts.proof.startNew')}
          onPress={() => setIsNew(true)}
        />
      )}
      <Button
        variant="link"
        label={t('common.back')}
        onPress={isContested && isNew ? () => setIsNew(false) : onBack}
      />
    </>
  );
}
