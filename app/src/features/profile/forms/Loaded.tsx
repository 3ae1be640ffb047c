import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFound, QueryFallback, Screen, SignedInOnly } from '@/components';
import { useUserId } from '@/stores/session';
import type { ItemsQuery } from '../queries';

/** Stands in for a form until its record is at hand. */
export function NotLoaded({ title, query }: { title: string; query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <SignedInOnly
        icon="user"
        title={t('profile.guest.title')}
        message={t('profile.guest.message')}
      >
        {query.data && !query.isFetching ? <NotFound /> : <QueryFallback query={query} />}
      </SignedInOnly>
    </Screen>
  );
}

interface LoadedItemProps<Item> {
  title: string;
  query: ItemsQuery<Item>;
  form(props: { item?: Item }): ReactNode;
}

/** Shows `form` for the item that the address names, or with no item for `new`. */
export function LoadedItem<Item extends { id: string }>(props: LoadedItemProps<Item>): ReactNode {
  const { title, query, form: Form } = props;
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = query.data?.items.find((item) => item.id === id);
  // Once open, the form outlasts its item's deletion, so that it can close in peace.
  const [lastSeen, setLastSeen] = useState(listed);
  if (listed && listed !== lastSeen) setLastSeen(listed);
  const item = useUserId() ? (listed ?? lastSeen) : undefined;
  if (id === 'new') return <Form />;
  return item ? <Form key={item.id} item={item} /> : <NotLoaded title={title} query={query} />;
}
