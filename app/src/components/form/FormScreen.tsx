import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageGuard } from '@/lib/use-page-guard';
import type { Submission } from '@/lib/use-write-form';
import { confirm } from '@/stores/confirmation';
import { Screen, type ScreenProps } from '../Screen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps extends ScreenProps {
  form: Submission;
  submitLabel?: string;
}

/** A screen with a form's button at its foot. It asks before typed content is left behind. */
export function FormScreen({ form, submitLabel, footer, ...screen }: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function ask(): Promise<boolean> {
    const discards = await confirm({
      title: t('common.form.discard.title'),
      message: t('common.form.discard.message'),
      confirmLabel: t('common.form.discard.confirm'),
      cancelLabel: t('common.form.discard.cancel'),
    });
    if (discards) form.abandon();
    return discards;
  }

  usePageGuard({ isAtRisk: () => form.isDirty && !form.isSaved(), ask });
  usePreventRemove(form.isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (form.isSaved()) leave();
    else void ask().then((yes) => yes && leave());
  });

  return (
    <Screen
      {...screen}
      footer={footer ?? <SubmitButton form={form} label={submitLabel ?? t('common.save')} />}
    />
  );
}
