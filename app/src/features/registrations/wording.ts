import type { RegistrationStatus, Requirement } from '@dive/core/activities';
import type { Demands } from '@dive/core/registrations';
import type { TFunction } from 'i18next';
import type { PillProps } from '@/components';

const STATUS_LOOKS = {
  confirmed: { tone: 'good', icon: 'check-circle' },
  pending: { tone: 'amber', icon: 'clock' },
  waitlisted: { tone: 'amber', icon: 'list' },
  rejected: { tone: 'red', icon: 'x-circle' },
  cancelled: { tone: 'muted', icon: 'minus-circle' },
} satisfies Record<RegistrationStatus, Omit<PillProps, 'label'>>;

/** A registration's status in words, with its colour and icon. */
export function statusLook(
  t: TFunction,
  status: RegistrationStatus,
  position: number | null,
): Required<PillProps> {
  return { label: t(`registrations.status.${status}`, { position }), ...STATUS_LOOKS[status] };
}

/** "Advanced level", "20 logged dives" or "Medical certificate". */
export function requirementName(
  t: TFunction,
  requirement: Requirement,
  { minCertRank, minDives }: Pick<Demands, 'minCertRank' | 'minDives'>,
): string {
  if (requirement === 'level')
    return t('profile.rankLevel', { rank: t(`profile.ranks.${minCertRank ?? 1}`) });
  if (requirement === 'dives') return t('registrations.dives', { count: minDives ?? 0 });
  return t(`profile.documentKinds.${requirement}`);
}
