import type { Person } from '@dive/core/accounts';
import { invitationRoutes } from '@dive/core/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pill } from '@/components';
import { call, useAction, useRouteQuery, writeQueue } from '@/lib/api';

interface Invitee {
  activityId: string;
  friend: Person;
}

interface Invitations {
  invite(invitee: Invitee): void;
  /** "Invite", or "Invited" once it is sent. `name` tells a screen reader which row it is in. */
  control(invitee: Invitee, name: string): ReactNode;
}

const { write, usePending } = writeQueue(
  ({ activityId: id, friend: { username } }: Invitee) =>
    call(invitationRoutes.send, { params: { id }, body: { username } }),
  [invitationRoutes.sent],
);

/** My invitations to one activity, or to one friend. */
export function useInvitations(of: { activityId: string } | { inviteeId: string }): Invitations {
  const { t } = useTranslation();
  const { data } = useRouteQuery(invitationRoutes.sent, { query: { ...of, limit: 100 } });
  const pending = usePending();
  const { run } = useAction({ write });
  const isInvited = ({ activityId, friend }: Invitee): boolean =>
    pending.some((one) => one.activityId === activityId && one.friend.id === friend.id) ||
    !!data?.items.some((one) => one.activityId === activityId && one.inviteeId === friend.id);

  return {
    invite: run,
    control: (invitee, name) =>
      isInvited(invitee) ? (
        <Pill tone="good" icon="check" label={t('partners.invite.sent')} />
      ) : (
        <Button
          compact
          label={t('partners.invite.send')}
          spokenLabel={t('partners.invite.spoken', { name })}
          onPress={() => run(invitee)}
        />
      ),
  };
}
