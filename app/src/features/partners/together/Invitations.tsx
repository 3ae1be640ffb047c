import { isActive } from '@dive/core/activities';
import { invitationRoutes } from '@dive/core/partners';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconButton, Notice, SectionLabel, ShowMore, Text } from '@/components';
import { ActivityCard } from '@/features/activities/ActivityCard';
import type { SectionProps } from '@/features/activities/detail/use-activity';
import { call, useAction, usePagedQuery, writeQueue } from '@/lib/api';

const { write, usePending } = writeQueue(
  (params: { id: string }) => call(invitationRoutes.dismiss, { params }),
  [invitationRoutes.received],
);

/** Invitations that wait for me, in Community. With none, it takes no room. */
export function Invitations(): ReactNode {
  const { t } = useTranslation();
  const { items, query } = usePagedQuery(invitationRoutes.received, { query: { limit: 3 } });
  const dismissed = usePending().map(({ id }) => id);
  const dismiss = useAction({ write });
  const shown = items.filter(({ id }) => !dismissed.includes(id));
  if (shown.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('partners.invite.received')}</SectionLabel>
      {shown.map(({ id, inviter: { displayName: name, avatarUrl }, activity }) => (
        <Fragment key={id}>
          <View className="-mb-1 flex-row items-center gap-2">
            <Avatar name={name} imageUrl={avatarUrl} size={28} />
            <Text variant="strong" className="flex-1">
              {t('partners.invite.from', { name })}
            </Text>
            <IconButton
              icon="x"
              label={t('partners.invite.dismiss', { name })}
              onPress={() => dismiss.run({ id })}
            />
          </View>
          <ActivityCard activity={activity} />
        </Fragment>
      ))}
      <ShowMore query={query} />
    </>
  );
}

/** On an activity's page, for a diver who was invited and has not registered. */
export function InvitedNotice({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const isUnbooked = !isActive(activity.standing?.status);
  const [invitation] = usePagedQuery(
    invitationRoutes.received,
    { query: { activityId: activity.id, limit: 1 } },
    { enabled: isUnbooked },
  ).items;
  if (!invitation || !isUnbooked) return null;
  const name = invitation.inviter.displayName;
  return <Notice icon="mail" message={t('partners.invite.notice', { name })} />;
}
