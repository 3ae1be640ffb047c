import { isActive } from '@dive/core/activities';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterFirstFrame, Notice, QueryFallback, Screen } from '@/components';
import { DraftCard } from '@/features/editor/DraftCard';
import { MaterialsCard } from '@/features/manage/MaterialsCard';
import { BuddyCard } from '@/features/partners/together/BuddyCard';
import { InvitedNotice } from '@/features/partners/together/Invitations';
import { About } from './About';
import { ChangesCard } from './ChangesCard';
import { Checklist } from './Checklist';
import { FootBar } from './FootBar';
import { Footnotes } from './Footnotes';
import { HeaderActions } from './HeaderActions';
import { Heading } from './Heading';
import { MeetingPoint } from './MeetingPoint';
import { MyRegistration } from './MyRegistration';
import { OrganizerCard } from './OrganizerCard';
import { useShownActivity } from './use-activity';
import { WhenCard } from './WhenCard';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, activity } = useShownActivity(useLocalSearchParams<{ id: string }>().id);
  if (!activity) {
    return (
      <Screen title={t('registrations.detail.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  // For a diver who is booked and meets every requirement, where to meet matters more.
  const isSettled = isActive(activity.standing?.status) && activity.standing.unmet.length === 0;
  return (
    <Screen
      title={t(`activities.types.${activity.type}`)}
      actions={<HeaderActions activity={activity} />}
      footer={<FootBar activity={activity} />}
      savedAt={query.dataUpdatedAt || undefined}
    >
      <Heading activity={activity} />
      <DraftCard activity={activity} />
      <ChangesCard activity={activity} />
      <InvitedNotice activity={activity} />
      <WhenCard activity={activity} />
      <AfterFirstFrame>
        <BuddyCard activity={activity} />
        {!isSettled && <Checklist activity={activity} />}
        <MeetingPoint activity={activity} />
        {!query.data && query.isPaused && (
          <Notice tone="muted" icon="wifi-off" message={t('registrations.detail.partial')} />
        )}
        {!query.data && query.isError && <QueryFallback query={query} />}
        <MaterialsCard activity={activity} />
        <MyRegistration activity={activity} />
        <About activity={activity} />
        {isSettled && <Checklist activity={activity} />}
        <OrganizerCard activity={activity} />
        <Footnotes activity={activity} />
      </AfterFirstFrame>
    </Screen>
  );
}
