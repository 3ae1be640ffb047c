import type { ActivityCard } from '@dive/core/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';

/** Whether an activity still has room, or why it takes nobody. */
export function AvailabilityPills({ activity }: { activity: ActivityCard }): ReactNode {
  const { t } = useTranslation();
  const { status, startAt, endAt, regDeadline, freeSpots, capacity, waitlistCount } = activity;
  const now = new Date().toISOString();

  if (status === 'draft')
    return <Pill tone="muted" icon="edit-3" label={t('activities.states.draft')} />;
  if (status === 'cancelled')
    return <Pill tone="red" icon="x-circle" label={t('activities.states.cancelled')} />;
  if (status === 'finished' || endAt <= now)
    return <Pill tone="muted" icon="check" label={t('activities.states.finished')} />;
  if ((regDeadline ?? startAt) <= now) {
    return (
      <>
        {startAt <= now && (
          <Pill tone="good" icon="activity" label={t('activities.states.inProgress')} />
        )}
        <Pill tone="muted" icon="lock" label={t('activities.states.closed')} />
      </>
    );
  }
  if (freeSpots > 0)
    return <Pill icon="users" label={t('activities.spotsLeft', { count: freeSpots, capacity })} />;
  const full = waitlistCount
    ? t('activities.states.waiting', { count: waitlistCount })
    : t('activities.states.full');
  return <Pill tone="amber" icon="clock" label={full} />;
}
