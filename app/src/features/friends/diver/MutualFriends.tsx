import { diverRoutes, type Diver } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionLabel, ShowMore } from '@/components';
import { usePagedQuery } from '@/lib/api';
import { DiverRow } from '../DiverRow';

export function MutualFriends({ diver: { username, mutualCount } }: { diver: Diver }): ReactNode {
  const { t } = useTranslation();
  const { query, items } = usePagedQuery(
    diverRoutes.mutualFriends,
    { params: { username }, query: { limit: 5 } },
    { enabled: mutualCount > 0 },
  );
  if (mutualCount === 0 || items.length === 0) return null;
  return (
    <>
      <SectionLabel>{`${t('friends.profile.mutual')} · ${mutualCount}`}</SectionLabel>
      <Card>
        {items.map((friend) => (
          <DiverRow key={friend.id} diver={friend} />
        ))}
        <ShowMore query={query} />
      </Card>
    </>
  );
}
