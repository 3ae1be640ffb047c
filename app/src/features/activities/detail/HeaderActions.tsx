import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { addToCalendar } from './add-to-calendar';
import { shareActivity } from './share-activity';
import type { SectionProps } from './use-activity';

export function HeaderActions({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (activity.status === 'draft') return null;
  return (
    <>
      <IconButton
        icon="calendar"
        label={t('registrations.detail.addToCalendar')}
        onPress={() => addToCalendar(activity.id)}
      />
      <IconButton icon="share" label={t('common.share')} onPress={() => shareActivity(activity)} />
    </>
  );
}
