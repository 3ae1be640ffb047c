import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submission } from '@/lib/use-write-form';
import { useConnection } from '@/stores/connection';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

/** A form's button, under the reason why the last try failed or why none can be made. */
export function SubmitButton({
  form,
  ...button
}: { form: Submission } & Omit<ButtonProps, 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const connected = useConnection((connection) => connection.connected);
  return (
    <>
      {connected ? (
        form.outcome && <Notice {...form.outcome} />
      ) : (
        <Notice tone="amber" icon="wifi-off" message={t('common.offline.write')} />
      )}
      <Button
        onPress={form.submit}
        busy={form.busy}
        {...button}
        disabled={!connected || button.disabled}
      />
    </>
  );
}
