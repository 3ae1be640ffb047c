import { activityPath } from '@dive/core/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { serverUrl } from '@/lib/api';
import { shareText } from '@/lib/share-text';
import { addToCalendar } from './add-to-calendar';
import { wordDates } from './dates';
import type { SectionProps } from './use-activity';

export function HeaderActions({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, placeName, publicUrl } = activity;
  if (activity.status === 'draft') return null;
  const link = publicUrl ?? serverUrl(activityPath(id));
  return (
    <>
      <IconButton
        icon="calendar"
        label={t('registrations.detail.addToCalendar')}
        onPress={() => addToCalendar(id)}
      />
      <IconButton
        icon="share"
        label={t('common.share')}
        onPress={() => shareText(`${title}\n${wordDates(activity)} · ${placeName}\n${link}`)}
      />
    </>
  );
}
