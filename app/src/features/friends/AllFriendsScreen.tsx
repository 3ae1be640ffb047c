import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PagedList, Screen, SearchField, SignedInOnly, Text } from '@/components';
import { StandingRow } from './StandingRow';
import { useFriendSearch } from './use-friend-search';

export function AllFriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const { field, paged, nobody } = useFriendSearch();
  return (
    <Screen title={t('friends.groups.friends')} scroll={false}>
      <SignedInOnly
        icon="users"
        title={t('friends.guest.title')}
        message={t('friends.guest.message')}
      >
        <PagedList
          paged={paged}
          header={<SearchField {...field} />}
          render={({ diver }) => (
            <Card>
              <StandingRow diver={diver} mixed={diver.standing === 'partner'} />
            </Card>
          )}
          empty={<Text tone="muted">{nobody}</Text>}
        />
      </SignedInOnly>
    </Screen>
  );
}
