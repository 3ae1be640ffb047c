import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submission } from '@/lib/use-write-form';
import { useConnection } from '@/stores/connection';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

/** Why a form's last try failed, or why none can be made. */
export function SubmitNotice({ form }: { form: Submission }): ReactNode {
  const { t } = useTranslation();
  const connected = useConnection((connection) => connection.connected);
  if (connected) return form.outcome && <Notice {...form.outcome} />;
  return <Notice tone="amber" icon="wifi-off" message={t('common.offline.write')} />;
}

/** A form's button, under its notice. */
export function SubmitButton({
  form,
  ...button
}: { form: Submission } & Omit<ButtonProps, 'onPress'>): ReactNode {
  const connected = useConnection((connection) => connection.connected);
  return (
    <>
      <SubmitNotice form={form} />
      <Button
        onPress={form.submit}
        busy={form.busy}
        {...button}
        disabled={!connected || button.disabled}
      />
    </>
  );
}
