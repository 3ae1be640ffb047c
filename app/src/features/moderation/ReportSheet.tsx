import {
  moderationRoutes,
  REPORT_REASONS,
  reportDetails,
  type ReportTarget,
} from '@dive/core/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Sheet, SubmitButton, Text, TextField } from '@/components';
import { call } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { showToast } from '@/stores/toast';

interface ReportSheetProps {
  open: boolean;
  onClose(): void;
  targetType: ReportTarget;
  targetId: string;
}

/** The form lives outside the sheet, so that closing it by accident loses nothing. */
export function ReportSheet({ open, onClose, targetType, targetId }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: reportDetails,
    defaultValues: { note: '' },
    write: (details, signal) =>
      call(moderationRoutes.report, { body: { ...details, targetType, targetId } }, { signal }),
    onDone: (): void => {
      form.reset();
      onClose();
      showToast(t('moderation.sent'));
    },
  });
  return (
    <Sheet open={open} onClose={onClose} title={t(`moderation.title.${targetType}`)}>
      <Text tone="muted">{t('moderation.intro')}</Text>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('moderation.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField control={form.control} name="note" label={t('moderation.note')} multiline />
      <SubmitButton form={form} label={t('moderation.send')} />
    </Sheet>
  );
}
