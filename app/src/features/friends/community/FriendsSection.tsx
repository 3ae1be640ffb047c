import { friendRoutes } from '@dive/core/friends';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryFallback, ShowMore, SignedInOnly } from '@/components';
import { Invitations } from '@/features/partners/together/Invitations';
import { usePagedQuery } from '@/lib/api';
import { ActivitySection } from '../ActivitySection';
import { mutualSentence } from '../mutual-sentence';
import { useFriendCounts } from '../queries';
import { DiverGroup } from './DiverGroup';
import type { SectionProps } from './section-props';
import { useGroup } from './use-group';

const ROWS = 8;

function MyCircle({ onShowLink }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const counts = useFriendCounts();
  const received = useGroup('received', ROWS);
  const partners = useGroup('partners', ROWS);
  const friends = useGroup('friends', ROWS);
  const sent = useGroup('sent', ROWS);
  const going = usePagedQuery(friendRoutes.going, { query: { limit: 3 } }, { offline: true });
  const suggestions = usePagedQuery(friendRoutes.suggestions, { query: { limit: 5 } });

  const waiting = [received, partners, friends, sent].find(({ query }) => !query.data);
  if (waiting) return <QueryFallback query={waiting.query} />;

  // Some of my own people always come before the cards, which fill a phone's screen.
  const hasPartners = partners.divers.length > 0;
  const plans = <ActivitySection label={t('friends.groups.going')} paged={going} />;

  return (
    <>
      <DiverGroup
        label={t('friends.groups.received')}
        count={counts?.received}
        divers={received.divers}
      >
        <ShowMore query={received.query} />
      </DiverGroup>
      <Invitations />
      {partners.divers.length + friends.divers.length === 0 && (
        <EmptyState
          icon="users"
          title={t('friends.empty.title')}
          message={t('friends.empty.message')}
          action={{ label: t('friends.empty.action'), onPress: onShowLink }}
        />
      )}
      <DiverGroup
        label={t('friends.groups.partners')}
        count={counts?.partners}
        divers={partners.divers}
      >
        <ShowMore query={partners.query} />
      </DiverGroup>
      {hasPartners && plans}
      <DiverGroup
        label={t('friends.groups.friends')}
        count={counts?.friends}
        divers={friends.divers}
        chatOnly
      >
        {friends.query.hasNextPage && (
          <Button
            variant="link"
            label={t('friends.seeAll')}
            onPress={() => router.push('/friends')}
          />
        )}
      </DiverGroup>
      {!hasPartners && plans}
      <DiverGroup
        label={t('friends.groups.suggestions')}
        divers={suggestions.items}
        captionOf={({ via, mutualCount }) => mutualSentence(via, mutualCount, t)}
      >
        <ShowMore query={suggestions.query} />
      </DiverGroup>
      <DiverGroup label={t('friends.groups.sent')} count={counts?.sent} divers={sent.divers}>
        <ShowMore query={sent.query} />
      </DiverGroup>
    </>
  );
}

export function FriendsSection(props: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SignedInOnly
      icon="users"
      title={t('friends.guest.title')}
      message={t('friends.guest.message')}
    >
      <MyCircle {...props} />
    </SignedInOnly>
  );
}
