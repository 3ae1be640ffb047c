import { isActive, isOver, phaseOf, type Phase } from '@dive/core/activities';
import type { TFunction } from 'i18next';
import type { IconName, Tone } from '@/components';
import { requirementName, statusLook } from '@/features/registrations/wording';
import { formatFromNow } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import type { ShownActivity } from './use-activity';

type FootAction = 'register' | 'joinWaitlist' | 'leave' | 'manage';

interface FootWords {
  label: string;
  caption: string;
  tone?: Tone;
  icon?: IconName;
}

function wordPhase(t: TFunction, activity: ShownActivity, phase: Phase): FootWords {
  const { freeSpots, waitlistCount, regDeadline, startAt, endAt, cancelReason } = activity;
  if (phase === 'open') {
    return {
      label:
        freeSpots > 0
          ? t('registrations.spots.left', { count: freeSpots })
          : joinFacts(
              t('registrations.spots.full'),
              waitlistCount && t('registrations.spots.waiting', { count: waitlistCount }),
            ),
      caption: t('registrations.when.closes', { when: formatFromNow(regDeadline ?? startAt) }),
    };
  }
  const label = t(`registrations.bar.${phase}`);
  if (phase === 'cancelled') {
    const caption = cancelReason === '' ? t('registrations.bar.noReason') : (cancelReason ?? '');
    return { label, caption, tone: 'red', icon: 'x-circle' };
  }
  if (phase === 'finished')
    return { label, caption: t('registrations.bar.ended', { when: formatFromNow(endAt) }) };
  return { label, caption: t(`registrations.bar.${phase}Caption`) };
}

function wordStanding(t: TFunction, activity: ShownActivity, phase: Phase): FootWords {
  const { status, waitlistPosition = null, unmet, canManage } = activity.standing ?? {};
  const general = wordPhase(t, activity, phase);
  if (isOver(phase)) return general;
  if (status && status !== 'cancelled') {
    const look = statusLook(t, status, waitlistPosition);
    if (phase === 'inProgress') return { ...general, caption: look.label };
    const caption =
      status === 'confirmed'
        ? t('registrations.bar.starts', { when: formatFromNow(activity.startAt) })
        : t(`registrations.bar.${status}Caption`);
    return { ...look, caption };
  }
  if (canManage && activity.pendingCount > 0)
    return { ...general, caption: t('manage.toApprove', { count: activity.pendingCount }) };
  if (phase !== 'open' || canManage || !unmet?.includes('level')) return general;
  return {
    ...general,
    caption: t('registrations.needs', { requirement: requirementName(t, 'level', activity) }),
  };
}

function actionOf({ standing, freeSpots }: ShownActivity, phase: Phase): FootAction | undefined {
  if (standing?.canManage) return 'manage';
  const isAhead = phase === 'open' || phase === 'closed';
  if (isActive(standing?.status)) return isAhead ? 'leave' : undefined;
  if (phase !== 'open' || standing?.status === 'rejected') return undefined;
  return freeSpots > 0 ? 'register' : 'joinWaitlist';
}

/** Where the viewer stands, and the one thing that they can do. */
export function footState(
  t: TFunction,
  activity: ShownActivity,
  now: string,
): FootWords & { action?: FootAction } {
  const phase = phaseOf(activity, now);
  return { ...wordStanding(t, activity, phase), action: actionOf(activity, phase) };
}
