import { phaseOf, type ActivityCard } from '@dive/core/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';

const CLOSED_LOOKS = {
  draft: { tone: 'muted', icon: 'edit-3' },
  cancelled: { tone: 'red', icon: 'x-circle' },
  finished: { tone: 'muted', icon: 'check' },
  inProgress: { tone: 'good', icon: 'activity' },
  closed: { tone: 'muted', icon: 'lock' },
} as const;

/** Whether an activity still has room, or why it takes nobody. */
export function AvailabilityPills({ activity }: { activity: ActivityCard }): ReactNode {
  const { t } = useTranslation();
  const { freeSpots, capacity, waitlistCount } = activity;
  const phase = phaseOf(activity, new Date().toISOString());

  if (phase !== 'open') {
    const states = phase === 'inProgress' ? ([phase, 'closed'] as const) : [phase];
    return states.map((state) => (
      <Pill key={state} {...CLOSED_LOOKS[state]} label={t(`activities.states.${state}`)} />
    ));
  }
  if (freeSpots > 0)
    return <Pill icon="users" label={t('activities.spotsLeft', { count: freeSpots, capacity })} />;
  const full = waitlistCount
    ? t('activities.states.waiting', { count: waitlistCount })
    : t('activities.states.full');
  return <Pill tone="amber" icon="clock" label={full} />;
}
