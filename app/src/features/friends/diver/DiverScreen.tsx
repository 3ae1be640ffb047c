import { diverRoutes, isFriend, type PublicProfile } from '@dive/core/friends';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, Text } from '@/components';
import { unlessGone, usePagedQuery, useRouteQuery } from '@/lib/api';
import { ActivitySection } from '../ActivitySection';
import { DiverFallback } from '../DiverFallback';
import { DiverIdentity } from './DiverIdentity';
import { DiverMenu } from './DiverMenu';
import { DiverStats } from './DiverStats';
import { MutualFriends } from './MutualFriends';
import { PublicCards, PublicDetails } from './PublicItems';

// A switch may have been turned a moment ago, by me or by the diver.
const FRESH = { staleTime: 0 };

function Profile({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const { username, standing, displayName: name } = profile;
  const isMine = standing === 'self';
  const seesPlans = isMine || isFriend(standing);
  const firstFew = { params: { username }, query: { limit: 3 } };
  const going = usePagedQuery(diverRoutes.going, firstFew, { ...FRESH, enabled: seesPlans });
  const organizing = usePagedQuery(diverRoutes.organizing, firstFew, FRESH);
  return (
    <>
      {isMine && <Notice icon="eye" message={t('friends.profile.previewNote')} />}
      <DiverIdentity profile={profile} />
      <DiverStats profile={profile} />
      <PublicCards profile={profile} />
      {seesPlans && (
        <ActivitySection
          label={t(isMine ? 'friends.profile.goingMine' : 'friends.profile.going')}
          paged={going}
        />
      )}
      <ActivitySection label={t('friends.profile.organizing')} paged={organizing} />
      <MutualFriends diver={profile} />
      <PublicDetails profile={profile} />
      {!isMine && (
        <Text variant="caption" className="px-4 pt-2 text-center">
          {t('friends.profile.publicOnly', { name })}
        </Text>
      )}
    </>
  );
}

export function DiverScreen(): ReactNode {
  const { t } = useTranslation();
  const { username, preview } = useLocalSearchParams<{ username: string; preview?: string }>();
  const query = useRouteQuery(diverRoutes.get, { params: { username } }, FRESH);
  // After a block, what was fetched before must not stay on show.
  const profile = unlessGone(query);
  const isPreview = preview === '1' && profile?.standing === 'self';
  return (
    <Screen
      title={t(isPreview ? 'friends.profile.preview' : 'friends.profile.title')}
      actions={profile && <DiverMenu diver={profile} />}
      savedAt={query.dataUpdatedAt || undefined}
    >
      {profile ? <Profile profile={profile} /> : <DiverFallback query={query} />}
    </Screen>
  );
}
