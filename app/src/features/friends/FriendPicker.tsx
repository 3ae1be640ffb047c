import type { Diver } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { QueryFallback, SearchField, ShowMore, Text } from '@/components';
import { DiverRow } from './DiverRow';
import { useFriendSearch } from './use-friend-search';

interface FriendPickerProps {
  onPick(friend: Diver): void;
  /** Stands at the end of a friend's row, such as "Invited". */
  trailing?(friend: Diver): ReactNode;
}

/** My friends, with a search field. Put it in a `Sheet` or a `Card`. */
export function FriendPicker({ onPick, trailing }: FriendPickerProps): ReactNode {
  const { field, paged, nobody } = useFriendSearch();
  const { query, items } = paged;
  return (
    <>
      <SearchField {...field} />
      {!query.data && <QueryFallback query={query} />}
      {query.data && items.length === 0 && <Text tone="muted">{nobody}</Text>}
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
