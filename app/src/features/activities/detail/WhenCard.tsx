import { isActive, isOver, phaseOf } from '@dive/core/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '@/components';
import { FriendsLine } from '@/features/partners/together/FriendsLine';
import { formatFromNow, formatInstant } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { useNow } from '@/lib/use-now';
import { wordDates, wordDatesCaption } from './dates';
import { Spots } from './Spots';
import { type SectionProps } from './use-activity';

function Deadline({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { regDeadline, startAt, timeZone, regMode } = activity;
  const phase = phaseOf(activity, useNow());
  const deadline = formatInstant(regDeadline ?? startAt, timeZone);
  if (isOver(phase)) return null;
  if (phase === 'closed' || phase === 'inProgress') {
    return <Row icon="lock" tone="muted" title={t('registrations.when.closedOn', { deadline })} />;
  }
  return (
    <Row
      icon="clock"
      title={
        regDeadline
          ? t('registrations.when.registerBy', { deadline })
          : t('registrations.when.untilStart')
      }
      caption={joinFacts(
        phase === 'open' &&
          t('registrations.when.closes', { when: formatFromNow(regDeadline ?? startAt) }),
        t(`registrations.when.${regMode}`),
      )}
    />
  );
}

export function WhenCard({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row
        icon="calendar"
        title={wordDates(activity, '\n')}
        caption={wordDatesCaption(t, activity)}
      />
      {!isActive(activity.standing?.status) && <Deadline activity={activity} />}
      {activity.status !== 'cancelled' && <Spots activity={activity} />}
      <FriendsLine activity={activity} />
    </Card>
  );
}
