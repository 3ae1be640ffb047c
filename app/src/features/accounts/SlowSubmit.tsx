import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SubmitButton } from '@/components';
import { useDebounced } from '@/lib/use-debounced';
import type { Submission } from '@/lib/use-write-form';

const SLOW_MS = 4000;

/** A submit button that says when the server is slow, and offers another try. */
export function SlowSubmit({ form, label }: { form: Submission; label: string }): ReactNode {
  const { t } = useTranslation();
  const isSlow = useDebounced(form.busy, form.busy ? SLOW_MS : 0) && form.busy;
  return (
    <>
      {isSlow && <Notice tone="amber" icon="clock" message={t('accounts.slow')} />}
      <SubmitButton form={form} label={label} />
      {isSlow && <Button variant="outline" label={t('common.retry')} onPress={form.submit} />}
    </>
  );
}
