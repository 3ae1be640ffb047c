import { isActive, isOver, phaseOf, type Requirement } from '@dive/core/activities';
import { requirementsOf } from '@dive/core/registrations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Pill, Row, type IconName, type Tone } from '@/components';
import { requirementName } from '@/features/registrations/wording';
import { useNow } from '@/lib/use-now';
import { ensureSignedIn, useUserId } from '@/stores/session';
import { wordLine } from './checklist-lines';
import { type SectionProps } from './use-activity';

const PLAIN_ICONS: Partial<Record<Requirement, IconName>> = { level: 'award', dives: 'book' };

function lookOf(requirement: Requirement, unmet?: Requirement[]): { icon: IconName; tone: Tone } {
  if (!unmet) return { icon: PLAIN_ICONS[requirement] ?? 'file-text', tone: 'accent' };
  if (!unmet.includes(requirement)) return { icon: 'check', tone: 'good' };
  // Only the level stops a registration outright.
  return requirement === 'level'
    ? { icon: 'x', tone: 'red' }
    : { icon: 'alert-triangle', tone: 'amber' };
}

export function ChecklistLine({
  activity,
  requirement,
}: SectionProps & { requirement: Requirement }): ReactNode {
  const { t } = useTranslation();
  const name = requirementName(t, requirement, activity);
  const { caption, fix } = wordLine(t, activity, requirement);
  return (
    <Row
      {...lookOf(requirement, activity.standing?.unmet)}
      title={name}
      caption={caption}
      trailing={
        fix && (
          <Button
            variant="link"
            label={fix.label}
            spokenLabel={`${fix.label}: ${name}`}
            onPress={() => router.push(fix.href)}
          />
        )
      }
    />
  );
}

function Verdict({ unmet }: { unmet: Requirement[] }): ReactNode {
  const { t } = useTranslation();
  return unmet.length === 0 ? (
    <Pill tone="good" icon="check" label={t('registrations.youQualify')} />
  ) : (
    <Pill tone="amber" label={t('registrations.check.toFix', { count: unmet.length })} />
  );
}

/** Personal for a diver who could take part; the plain requirements for anyone else. */
export function Checklist({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const isGuest = !useUserId();
  const phase = phaseOf(activity, useNow());
  const requirements = requirementsOf(activity);
  const own = activity.standing;
  const mayTakePart = isActive(own?.status)
    ? !isOver(phase)
    : phase === 'open' && !own?.canManage && own?.status !== 'rejected';
  const standing = mayTakePart ? own : undefined;
  const isAsking = standing && !isActive(standing.status);

  return (
    <Card
      title={t(isAsking ? 'registrations.check.title' : 'registrations.check.plainTitle')}
      aside={standing && requirements.length > 0 && <Verdict unmet={standing.unmet} />}
    >
      {requirements.map((requirement) => (
        <ChecklistLine
          key={requirement}
          activity={{ ...activity, standing }}
          requirement={requirement}
        />
      ))}
      {requirements.length === 0 && (
        <Row
          icon="check"
          tone="good"
          title={t('registrations.check.none')}
          caption={t('registrations.check.noneCaption')}
        />
      )}
      {isGuest && mayTakePart && requirements.length > 0 && (
        <Button
          variant="link"
          className="-my-2 self-start"
          label={t('registrations.check.signIn')}
          onPress={ensureSignedIn}
        />
      )}
    </Card>
  );
}
