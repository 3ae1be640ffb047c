import { isActive, plan, planChanges, type Plan } from '@dive/core/activities';
import { distanceKm } from '@dive/core/geo';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '@/components';
import { formatKm } from '@/features/discover/distance';
import { joinFacts } from '@/lib/join-facts';
import { wordDates, wordZone } from './dates';
import type { SectionProps } from './use-activity';

function wordMove(t: TFunction, before: Plan, now: Plan): string {
  const km = distanceKm(before, now);
  const distance = km < 1 ? `${Math.ceil(km * 1000)} m` : formatKm(km);
  return joinFacts(
    before.placeName !== now.placeName && t('registrations.changed.was', { old: before.placeName }),
    km > 0 && t('registrations.changed.pinMoved', { distance }),
    before.siteId !== now.siteId && t('registrations.changed.site'),
    before.meetingNote !== now.meetingNote && t('registrations.changed.note'),
  );
}

/** The new dates or place, each above what it was when the diver registered. */
export function ChangesCard({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { registration } = activity;
  if (!registration?.bookedPlan || !isActive(registration.status)) return null;
  const [before, now] = [registration.bookedPlan, plan.parse(activity)];
  const changes = planChanges(before, now);
  if (changes.length === 0) return null;

  const oldDates = joinFacts(
    wordDates(before),
    before.timeZone !== now.timeZone && wordZone(t, before.timeZone),
  );
  return (
    <Card title={t('registrations.changed.title')} highlighted>
      {changes.includes('dates') && (
        <Row
          icon="calendar"
          tone="amber"
          title={wordDates(now, '\n')}
          caption={t('registrations.changed.was', { old: oldDates })}
        />
      )}
      {changes.includes('place') && (
        <Row icon="map-pin" tone="amber" title={now.placeName} caption={wordMove(t, before, now)} />
      )}
    </Card>
  );
}
