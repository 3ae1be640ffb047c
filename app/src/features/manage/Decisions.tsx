import type { Activity, RegistrationStatus } from '@dive/core/activities';
import { registrationRoutes, type Participant } from '@dive/core/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';
import { SEAT_READS } from '@/features/registrations/queries';
import { call, useAction } from '@/lib/api';
import { confirm } from '@/stores/confirmation';
import { showParticipant } from './participants';

const STATUS_SENT = {
  approve: 'confirmed',
  reject: 'rejected',
  remove: 'rejected',
  undo: 'pending',
} as const;
type Decision = keyof typeof STATUS_SENT;

function decisionsFor(status: RegistrationStatus, { freeSpots }: Activity): Decision[] {
  if (status === 'confirmed') return ['remove'];
  if (status === 'rejected') return ['undo'];
  if (status === 'cancelled') return [];
  return status === 'pending' || freeSpots > 0 ? ['reject', 'approve'] : ['reject'];
}

export interface ParticipantProps {
  activity: Activity;
  participant: Participant;
}

export function Decisions({ activity, participant }: ParticipantProps): ReactNode {
  const { t } = useTranslation();
  const { id, status, user } = participant;
  const name = user.displayName;
  const send = useAction({
    write: (decision: Decision) =>
      call(registrationRoutes.update, { params: { id }, body: { status: STATUS_SENT[decision] } }),
    refreshes: SEAT_READS,
    onDone: showParticipant,
  });

  async function decide(decision: Decision): Promise<void> {
    if (decision === 'reject' || decision === 'remove') {
      const question = {
        title: t(`manage.ask.${decision}`, { name }),
        message: t('manage.ask.message'),
        confirmLabel: t(`manage.${decision}`),
      };
      if (!(await confirm(question))) return;
    }
    send.run(decision);
  }

  const decisions = decisionsFor(status, activity);
  if (activity.status !== 'published' || decisions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {decisions.map((decision) => (
        <Button
          key={decision}
          compact
          className="grow basis-24"
          variant={decision === 'approve' ? 'primary' : 'outline'}
          label={t(`manage.${decision}`)}
          spokenLabel={`${t(`manage.${decision}`)}: ${name}`}
          disabled={send.busy}
          onPress={() => decide(decision)}
        />
      ))}
    </View>
  );
}
