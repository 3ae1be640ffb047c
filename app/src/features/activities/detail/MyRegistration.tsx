import { isActive, isOver, phaseOf } from '@dive/core/activities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row } from '@/components';
import { ShowGoingRow } from '@/features/partners/together/ShowGoingRow';
import { LeaveButton } from '@/features/registrations/LeaveButton';
import { formatFromNow } from '@/lib/dates';
import { useNow } from '@/lib/use-now';
import { type SectionProps } from './use-activity';

export function MyRegistration({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { id, registration } = activity;
  const phase = phaseOf(activity, useNow());
  if (!registration || !isActive(registration.status)) return null;
  if (isOver(phase)) return null;
  return (
    <Card title={t('registrations.mine.title')}>
      <Row
        icon="download-cloud"
        title={t('registrations.mine.since', { when: formatFromNow(registration.createdAt) })}
        caption={t('registrations.mine.offline')}
      />
      {registration.note ? (
        <Row icon="edit-3" title={t('registrations.mine.yourNote')} caption={registration.note} />
      ) : null}
      <ShowGoingRow registration={registration} />
      <Button
        compact
        variant="outline"
        label={t('registrations.mine.edit')}
        onPress={() => router.push(`/activity/${id}/register`)}
      />
      {/* An organizer's bar offers Manage in its place. */}
      {activity.canManage && phase !== 'inProgress' && <LeaveButton registration={registration} />}
    </Card>
  );
}
