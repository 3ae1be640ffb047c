import { serverUrl } from '@/lib/api';

export function profileLink(username: string): string {
  return serverUrl(`/diver/${username}`);
}

/** A pasted personal link searches for its owner. */
export function searchTermOf(typed: string): string {
  const username = /\/diver\/([\w.-]+)/.exec(typed)?.[1];
  return username ? `@${username}` : typed.trim();
}
