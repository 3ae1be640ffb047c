import type { Activity } from '@dive/core/activities';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  COLUMN,
  EmptyState,
  IconButton,
  QueryFallback,
  Screen,
  Segmented,
  SignedInOnly,
  Text,
} from '@/components';
import { useActivity } from '@/features/activities/detail/use-activity';
import { unlessGone } from '@/lib/api';
import { formatInstant } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import { DocumentsTab } from './DocumentsTab';
import { ListTab } from './ListTab';
import { MaterialsTab } from './MaterialsTab';
import { ParticipantsTab } from './ParticipantsTab';

const TABS = {
  participants: ParticipantsTab,
  documents: DocumentsTab,
  materials: MaterialsTab,
  list: ListTab,
};
type TabName = keyof typeof TABS;

function Tabs({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<TabName>('participants');
  const Tab = TABS[tab];
  return (
    <>
      <View className={`${COLUMN} gap-2.5 pt-3`}>
        <View>
          <Text variant="card" numberOfLines={1}>
            {activity.title}
          </Text>
          <Text variant="caption">{formatInstant(activity.startAt, activity.timeZone)}</Text>
        </View>
        <Segmented
          options={(Object.keys(TABS) as TabName[]).map((value) => ({
            value,
            label: t(`manage.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <Tab activity={activity} />
    </>
  );
}

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useActivity(id);
  const activity = unlessGone(query);

  function content(): ReactNode {
    if (!activity) return <QueryFallback query={query} />;
    if (activity.canManage) return <Tabs activity={activity} />;
    return (
      <EmptyState
        icon="lock"
        title={t('manage.locked')}
        message={t('manage.lockedHint')}
        action={{ label: t('common.notFound.action'), onPress: goBack }}
      />
    );
  }

  const edit = activity?.canManage && ['draft', 'published'].includes(activity.status) && (
    <IconButton
      icon="edit-2"
      label={t('common.edit')}
      onPress={() => router.push(`/activity/${id}/edit`)}
    />
  );
  return (
    <Screen scroll={false} title={t('manage.title')} actions={edit}>
      <SignedInOnly icon="lock" title={t('manage.locked')} message={t('problems.sign_in_required')}>
        {content()}
      </SignedInOnly>
    </Screen>
  );
}
