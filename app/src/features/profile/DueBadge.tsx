import { dueState } from '@dive/core/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, PillRow } from '@/components';
import { today } from '@/lib/dates';

const LOOKS = {
  soon: { tone: 'amber', icon: 'clock' },
  past: { tone: 'red', icon: 'alert-triangle' },
} as const;

/** Shows nothing while the date is far off. */
export function DueBadge({
  of,
  dueOn,
}: {
  of: 'equipment' | 'documents';
  dueOn: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const state = dueOn ? dueState(dueOn, today()) : 'fine';
  if (state === 'fine') return null;
  return (
    <PillRow>
      <Pill label={t(`profile.${of}.${state}`)} {...LOOKS[state]} />
    </PillRow>
  );
}
