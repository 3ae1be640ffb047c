import { isActive, REGISTRATION_STATUSES, type RegistrationStatus } from '@dive/core/activities';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  PagedList,
  Pill,
  PillRow,
  Text,
} from '@/components';
import { DiverRow } from '@/features/friends/DiverRow';
import { openChat } from '@/features/friends/open-chat';
import { requirementName, statusLook } from '@/features/registrations/wording';
import { joinFacts } from '@/lib/join-facts';
import { useUserId } from '@/stores/session';
import { useIsWide } from '@/theme';
import { Decisions, type ParticipantProps } from './Decisions';
import { NobodyYet } from './NobodyYet';
import { useParticipants, wordBuddy, wordExperience, type TabProps } from './participants';

function ParticipantCard({ activity, participant }: ParticipantProps): ReactNode {
  const { t } = useTranslation();
  const { id, user, status, waitlistPosition, unmet, note, buddy, documents } = participant;
  const isMe = useUserId() === user.id;
  const unchecked = documents.filter(({ verified }) => !verified).length;
  return (
    <Card>
      <DiverRow
        diver={user}
        caption={wordExperience(t, participant)}
        trailing={
          !isMe && (
            <IconButton
              icon="message-circle"
              label={t('manage.message', { name: user.displayName })}
              onPress={openChat(user)}
            />
          )
        }
      />
      <PillRow>
        <Pill {...statusLook(t, status, waitlistPosition)} />
        {isActive(status) && (
          <Pill
            tone={buddy ? 'accent' : 'muted'}
            icon={buddy ? 'users' : 'user'}
            label={wordBuddy(t, participant)}
          />
        )}
        {documents.length > 0 && !documents.some(({ kind }) => unmet.includes(kind)) && (
          <Pill
            tone={unchecked ? 'muted' : 'good'}
            icon="file-text"
            label={
              unchecked
                ? t('manage.documents.toVerify', { count: unchecked })
                : t('manage.documents.allVerified')
            }
          />
        )}
        {unmet.map((requirement) => (
          <Pill
            key={requirement}
            tone="red"
            icon="alert-triangle"
            label={t('manage.unmet', { requirement: requirementName(t, requirement, activity) })}
          />
        ))}
      </PillRow>
      {note ? (
        <View className="rounded-2xl bg-soft p-3">
          <Text selectable>{note}</Text>
        </View>
      ) : null}
      {/* Keyed, since the list reuses a card for another diver while a decision is under way. */}
      <Decisions key={id} activity={activity} participant={participant} />
    </Card>
  );
}

export function ParticipantsTab({ activity }: TabProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RegistrationStatus>();
  const paged = useParticipants(activity.id, { status });
  const { confirmedCount, pendingCount, waitlistCount } = activity;
  const counts: Record<string, number> = {
    active: confirmedCount + pendingCount + waitlistCount,
    pending: pendingCount,
    confirmed: confirmedCount,
    waitlisted: waitlistCount,
  };
  // A mouse cannot easily scroll sideways.
  const Chips = useIsWide() ? PillRow : ChipRow;
  const filters = (
    <View role="radiogroup" aria-label={t('manage.filter')} className="-my-1">
      <Chips>
        {(['active', ...REGISTRATION_STATUSES] as const).map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={joinFacts(t(`manage.filters.${filter}`), counts[filter]?.toString())}
            selected={filter === (status ?? 'active')}
            onPress={() => setStatus(filter === 'active' ? undefined : filter)}
          />
        ))}
      </Chips>
    </View>
  );
  return (
    <PagedList
      paged={paged}
      header={filters}
      render={(participant) => <ParticipantCard activity={activity} participant={participant} />}
      empty={
        status ? (
          <EmptyState
            icon="filter"
            title={t('manage.nobody')}
            message={t('manage.nobodyWithStatus')}
          />
        ) : (
          <NobodyYet activity={activity} />
        )
      }
    />
  );
}
