import { MY_LISTS, type MyList } from '@dive/core/registrations';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SignedInOnly,
} from '@/components';
import { ActivityCard } from '@/features/activities/ActivityCard';
import { afterSignIn } from '@/stores/session';
import { useMyActivities } from './queries';

const createActivity = afterSignIn(() => router.push('/activity/new'));

/** `?list=drafts` opens on that list. */
export function MyActivitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const asked = useLocalSearchParams<{ list?: string }>().list;
  const [list, setList] = useState<MyList>(MY_LISTS.find((one) => one === asked) ?? 'upcoming');
  const paged = useMyActivities(list);
  const action =
    list === 'organized' || list === 'drafts'
      ? { label: t('registrations.my.create'), onPress: createActivity }
      : { label: t('registrations.my.discover'), onPress: () => router.navigate('/') };

  return (
    <Screen
      title={t('registrations.my.title')}
      scroll={false}
      savedAt={paged.query.dataUpdatedAt || undefined}
      actions={
        <IconButton icon="plus" label={t('registrations.my.create')} onPress={createActivity} />
      }
    >
      <SignedInOnly
        icon="calendar"
        title={t('registrations.my.signInTitle')}
        message={t('registrations.my.signInMessage')}
      >
        <PagedList
          paged={paged}
          render={(activity) => <ActivityCard activity={activity} />}
          header={
            <ChipRow>
              {MY_LISTS.map((one) => (
                <Chip
                  key={one}
                  role="radio"
                  label={t(`registrations.my.${one}.name`)}
                  selected={one === list}
                  onPress={() => setList(one)}
                />
              ))}
            </ChipRow>
          }
          empty={
            <EmptyState
              icon="calendar"
              title={t(`registrations.my.${list}.emptyTitle`)}
              message={t(`registrations.my.${list}.emptyMessage`)}
              action={action}
            />
          }
        />
      </SignedInOnly>
    </Screen>
  );
}
