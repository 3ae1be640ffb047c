import type { Person } from '@dive/core/accounts';
import type { TFunction } from 'i18next';

/** "Friends with Mia, Jo and 3 more", from the first of `total` mutual friends. */
export function mutualSentence(known: Person[], total: number, t: TFunction): string {
  const [first, second] = known.map(({ displayName }) => displayName);
  if (!first) return t('friends.mutualCount', { count: total });
  if (!second) return t('friends.via.one', { first });
  return total > 2
    ? t('friends.via.many', { first, second, more: total - 2 })
    : t('friends.via.two', { first, second });
}
