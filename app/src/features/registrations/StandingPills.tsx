import { phaseOf, type ActivityCard } from '@dive/core/activities';
import { requirementsOf } from '@dive/core/registrations';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillProps } from '@/components';
import { requirementName, statusLook } from './wording';

function pillOf(t: TFunction, activity: ActivityCard): PillProps | null {
  const { standing } = activity;
  const phase = phaseOf(activity, new Date().toISOString());
  if (phase === 'cancelled') return null;
  if (standing?.status && standing.status !== 'cancelled')
    return statusLook(t, standing.status, standing.waitlistPosition);
  if (standing?.canManage) return { label: t('registrations.youOrganize'), icon: 'star' };

  const [first] = requirementsOf(activity);
  if (phase !== 'open' || !first) return null;
  if (!standing)
    return { label: requirementName(t, first, activity), tone: 'muted', icon: 'award' };
  const [gap, ...more] = standing.unmet;
  if (!gap) return { label: t('registrations.youQualify'), tone: 'good', icon: 'check' };
  const label = t(more.length > 0 ? 'registrations.needsMore' : 'registrations.needs', {
    requirement: requirementName(t, gap, activity),
    more: more.length,
  });
  return { label, tone: 'amber', icon: 'alert-triangle' };
}

/** Where the viewer stands, for a card's `PillRow`. A guest sees the first requirement. */
export function StandingPills({ activity }: { activity: ActivityCard }): ReactNode {
  const pill = pillOf(useTranslation().t, activity);
  return pill && <Pill {...pill} />;
}
