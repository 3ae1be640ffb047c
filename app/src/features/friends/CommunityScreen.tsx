import type { Route } from '@dive/core/contract';
import { organizationRoutes } from '@dive/core/organizations';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Chip,
  ChipRow,
  COLUMN,
  IconButton,
  PullToRefresh,
  Screen,
  SearchField,
} from '@/components';
import { queryClient, refresh, routeKey } from '@/lib/api';
import { afterSignIn } from '@/stores/session';
import { Bell } from '../notifications/Bell';
import { OrganizationsSection } from '../organizations/OrganizationsSection';
import { PartnersSection } from '../partners/find/PartnersSection';
import { PARTNER_READS } from '../partners/queries';
import { FriendsSection } from './community/FriendsSection';
import { MyLinkSheet } from './community/MyLinkSheet';
import { SearchResults } from './community/SearchResults';
import { searchTermOf } from './link';
import { FRIEND_READS } from './queries';

/** Each is a chip, and `?section=` in the address. `reads` are reloaded by a pull. */
const SECTIONS = [
  { name: 'friends', label: 'friends.groups.friends', Body: FriendsSection, reads: FRIEND_READS },
  { name: 'partners', label: 'partners.section', Body: PartnersSection, reads: PARTNER_READS },
  {
    name: 'organizations',
    label: 'organizations.title',
    Body: OrganizationsSection,
    reads: [organizationRoutes.mine, organizationRoutes.search],
  },
] as const;

// A tab stays mounted, and the end of a friendship comes with no notice.
function reloadStale(): void {
  for (const route of SECTIONS.flatMap(({ reads }): readonly Route[] => reads)) {
    void queryClient.refetchQueries(
      { queryKey: routeKey(route), type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }
}

function Sections({ onShowLink }: { onShowLink(): void }): ReactNode {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const chosen = SECTIONS.find(({ name }) => name === section) ?? SECTIONS[0];
  const [pulling, setPulling] = useState(false);

  function pull(): void {
    setPulling(true);
    void refresh(...chosen.reads).finally(() => setPulling(false));
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh refreshing={pulling} onRefresh={pull} />}
    >
      <View className={`${COLUMN} gap-3 pb-6 pt-1`}>
        <View role="radiogroup" aria-label={t('friends.sections')} className="-mb-2">
          <ChipRow>
            {SECTIONS.map(({ name, label }) => (
              <Chip
                key={name}
                role="radio"
                label={t(label)}
                selected={name === chosen.name}
                onPress={() => router.setParams({ section: name })}
              />
            ))}
          </ChipRow>
        </View>
        <chosen.Body onShowLink={onShowLink} />
      </View>
    </ScrollView>
  );
}

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [showsLink, setShowsLink] = useState(false);
  const showLink = afterSignIn(() => setShowsLink(true));
  const term = searchTermOf(typed);
  useFocusEffect(reloadStale);

  return (
    <Screen
      tabRoot
      scroll={false}
      title={t('common.tabs.community')}
      actions={
        <>
          <IconButton icon="user-plus" label={t('friends.link.title')} onPress={showLink} />
          <Bell />
        </>
      }
    >
      <View className={`${COLUMN} pb-1 pt-3.5`}>
        <SearchField label={t('friends.search.label')} value={typed} onChangeText={setTyped} />
      </View>
      {term ? <SearchResults term={term} /> : <Sections onShowLink={showLink} />}
      <MyLinkSheet open={showsLink} onClose={() => setShowsLink(false)} />
    </Screen>
  );
}
