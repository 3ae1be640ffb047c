import { friendRoutes, type Diver } from '@dive/core/friends';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, SearchField, Text } from '@/components';
import { usePagedQuery } from '@/lib/api';
import { useDebounced } from '@/lib/use-debounced';
import { DiverRow } from './DiverRow';
import { ShowMore } from './ShowMore';

interface FriendPickerProps {
  onPick(friend: Diver): void;
  /** Stands at the end of a friend's row, such as "Invited". */
  trailing?(friend: Diver): ReactNode;
}

/** My friends, with a search field. Put it in a `Sheet` or a `Card`. */
export function FriendPicker({ onPick, trailing }: FriendPickerProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const { query, items } = usePagedQuery(
    friendRoutes.list,
    { query: { group: 'accepted', q } },
    { keepPrevious: true },
  );
  return (
    <>
      <SearchField label={t('friends.picker.search')} value={typed} onChangeText={setTyped} />
      {!query.data && <QueryFallback query={query} />}
      {query.data && items.length === 0 && (
        <Text tone="muted">{t(q ? 'friends.picker.noMatch' : 'friends.picker.none')}</Text>
      )}
      {items.map(({ diver }) => (
        <DiverRow
          key={diver.id}
          diver={diver}
          onPress={() => onPick(diver)}
          trailing={trailing?.(diver)}
        />
      ))}
      <ShowMore query={query} />
    </>
  );
}
