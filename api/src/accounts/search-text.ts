import { searchText } from '../platform/search-text';

/** Store it with every change of either name. */
export function userSearchText(user: { displayName: string; username: string }): string {
  return searchText(`${user.displayName} ${user.username}`);
}
