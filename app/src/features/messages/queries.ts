import { messageRoutes, type Message, type ReadMark } from '@dive/core/messages';
import {
  editPages,
  queryClient,
  reload,
  reloadQuery,
  routeKey,
  usePagedQuery,
  type Paged,
} from '@/lib/api';

const PAGE_SIZE = 40;

const historyOf = (peerId: string): { query: { with: string; limit: number } } => ({
  query: { with: peerId, limit: PAGE_SIZE },
});

/** Newest first. */
export function useHistory(peerId: string): Paged<Message> {
  return usePagedQuery(messageRoutes.history, historyOf(peerId));
}

function editHistory(peerId: string, edit: (items: Message[], page: number) => Message[]): void {
  const queryKey = routeKey(messageRoutes.history, historyOf(peerId));
  const [query] = queryClient.getQueryCache().findAll({ queryKey });
  // A reply already on its way would undo the edit, and an edit would make a stale copy look fresh.
  const needsFetch = query && (query.state.fetchStatus !== 'idle' || query.state.isInvalidated);
  editPages(queryKey, edit);
  if (needsFetch) void reloadQuery(queryKey);
  void reload(messageRoutes.conversations, messageRoutes.unread);
}

export function showMessage(peerId: string, message: Message): void {
  editHistory(peerId, (items, page) =>
    page === 0 && message.seq > (items[0]?.seq ?? 0) ? [message, ...items] : items,
  );
}

export function showReadMark(peerId: string, { from, upTo, readAt }: ReadMark): void {
  editHistory(peerId, (items) =>
    items.map((one) =>
      one.from === from && one.seq <= upTo && !one.readAt ? { ...one, readAt } : one,
    ),
  );
}
