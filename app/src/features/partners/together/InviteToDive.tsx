import type { Person } from '@dive/core/accounts';
import { phaseOf } from '@dive/core/activities';
import { discoverRoutes } from '@dive/core/discover';
import { diverRoutes } from '@dive/core/friends';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Row, SearchField, ShowMore, Text } from '@/components';
import { useMyActivities } from '@/features/registrations/queries';
import { usePagedQuery } from '@/lib/api';
import { formatInstant } from '@/lib/dates';
import { useDebounced } from '@/lib/use-debounced';
import { useNow } from '@/lib/use-now';
import { useInvitations } from './use-invitations';

/** My own activities to invite a friend to, and any other by search. Put it in a `Sheet`. */
export function InviteToDive({ friend }: { friend: Person }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const { control } = useInvitations({ inviteeId: friend.id });
  const mine = [
    useMyActivities('upcoming'),
    useMyActivities('waiting'),
    useMyActivities('organized'),
  ];
  const found = usePagedQuery(discoverRoutes.list, { query: { q } }, { enabled: !!q });
  const theirs = usePagedQuery(diverRoutes.going, {
    params: { username: friend.username },
    query: { limit: 100 },
  }).items;

  const lists = q ? [found] : mine;
  const waiting = lists.find(({ query }) => !query.data);
  const byId = new Map(lists.flatMap(({ items }) => items).map((one) => [one.id, one]));
  const open = [...byId.values()]
    .filter((activity) => phaseOf(activity, now) === 'open')
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  const unfinished = lists.find(
    ({ query, items }) => query.hasNextPage && (items.at(-1)?.startAt ?? '') > now,
  );
  return (
    <>
      <Text tone="muted">{t('partners.invite.holdsNoSeat')}</Text>
      <SearchField label={t('partners.invite.search')} value={typed} onChangeText={setTyped} />
      {waiting && <QueryFallback query={waiting.query} />}
      {!waiting && open.length === 0 && (
        <Text tone="muted">{t(q ? 'partners.invite.noMatch' : 'partners.invite.noneBooked')}</Text>
      )}
      {open.map(({ id, title, startAt, timeZone, placeName }) => (
        <Row
          key={id}
          icon="calendar"
          title={title}
          caption={`${formatInstant(startAt, timeZone)} · ${placeName}`}
          trailing={
            theirs.some((activity) => activity.id === id) ? (
              <Text variant="caption">{t('partners.invite.going')}</Text>
            ) : (
              control({ activityId: id, friend }, title)
            )
          }
        />
      ))}
      {unfinished && <ShowMore query={unfinished.query} />}
    </>
  );
}
