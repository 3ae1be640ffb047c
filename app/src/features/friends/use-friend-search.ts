import { friendRoutes, type Friendship } from '@dive/core/friends';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchField } from '@/components';
import { usePagedQuery, type Paged } from '@/lib/api';
import { useDebounced } from '@/lib/use-debounced';

interface FriendSearch {
  field: ComponentProps<typeof SearchField>;
  paged: Paged<Friendship>;
  /** What to say when the list is empty. */
  nobody: string;
}

/** All my friends, partners included, narrowed by a search field. */
export function useFriendSearch(): FriendSearch {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  return {
    field: { label: t('friends.picker.search'), value: typed, onChangeText: setTyped },
    paged: usePagedQuery(
      friendRoutes.list,
      { query: { group: 'accepted', q } },
      { keepPrevious: true },
    ),
    nobody: t(q ? 'friends.picker.noMatch' : 'friends.picker.none'),
  };
}
