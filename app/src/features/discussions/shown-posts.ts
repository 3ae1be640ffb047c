import type { Page } from '@dive/core/contract';
import type { Post } from '@dive/core/discussions';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { editPages, queryClient } from '@/lib/api';

function replacePost(key: QueryKey, id: string, by: (post: Post) => Post[]): void {
  editPages<Post>(key, (posts) => posts.flatMap((post) => (post.id === id ? by(post) : [post])));
}

export function showDeleted(key: QueryKey, id: string): void {
  replacePost(key, id, (post) => [{ ...post, deleted: true, body: '' }]);
}

/** A new thread goes first, and a reply at the end of its thread, if that end is loaded. */
export function showAdded(key: QueryKey, added: Post): void {
  const pages = queryClient.getQueryData<InfiniteData<Page<Post>>>(key)?.pages ?? [];
  const posts = pages.flatMap(({ items }) => items);
  if (posts.some(({ id }) => id === added.id)) return;
  const parent = posts.findIndex(({ id }) => id === added.parentId);
  if (added.parentId && parent < 0) return;
  const nextThread = posts.find(({ parentId }, index) => index > parent && !parentId);
  const last = posts.at(-1);
  if (nextThread) replacePost(key, nextThread.id, (post) => [added, post]);
  else if (last && !pages.at(-1)?.nextCursor) replacePost(key, last.id, (post) => [post, added]);
}
