import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { shareActivity } from '@/features/activities/detail/share-activity';
import type { TabProps } from './participants';

export function NobodyYet({ activity }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { status } = activity;
  const share = { label: t('manage.share'), onPress: () => shareActivity(activity) };
  return (
    <EmptyState
      icon="users"
      title={t('manage.nobody')}
      message={t(
        `manage.nobodyHint.${status === 'draft' || status === 'published' ? status : 'over'}`,
      )}
      action={status === 'published' ? share : undefined}
    />
  );
}
