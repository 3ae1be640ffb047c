import type { Diver, FriendStanding } from '@dive/core/friends';
import type { Rank } from '@dive/core/profile';
import { sql, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { activities } from '../activities/tables';
import { buddyPairs } from '../partners/tables';
import { certifications } from '../profile/tables';
import { friendIdsOf, isPair, suspendedIds, type UserRef } from './conditions';
import { friendships } from './tables';

const diverId = sql`${users}.id`;

/** For a query on `users`: the level that others see, from public cards only. */
export const publicRank: SQL<Rank | null> = sql`(select max(card.rank) from ${certifications} card
  where card.user_id = ${diverId} and card.public)`;

/** For a query on `users`: each fact, or nothing where its switch is off. */
export const publicFacts = {
  homeName: sql<string | null>`case when ${users}.home_public then ${users}.home_name end`,
  loggedDives: sql<
    number | null
  >`case when ${users}.logged_dives_public then ${users}.logged_dives end`,
  lastDiveOn: sql<
    string | null
  >`case when ${users}.last_dive_public then ${users}.last_dive_on::text end`,
  languages: sql<
    string[]
  >`case when ${users}.languages_public then ${users}.languages else '{}' end`,
  interests: sql<
    string[]
  >`case when ${users}.interests_public then ${users}.interests else '{}' end`,
};

/** The account with that id is not suspended. It reads the few that are, not the account. */
export function isUnsuspended(userId: SQL): SQL<boolean> {
  return sql`${userId} not in (${suspendedIds})`;
}

/** A subquery of the viewer's friends whose accounts are not suspended. */
export function activeFriendIdsOf(viewerId: UserRef): SQL {
  return sql`(select friend.id from ${friendIdsOf(viewerId)} friend where ${isUnsuspended(sql`friend.id`)})`;
}

/** For a query on `users`. As a filter, the viewer's friends are hashed once for all rows. */
export function mutualCount(
  viewerId: UserRef,
  friendIds = activeFriendIdsOf(viewerId),
): SQL<number> {
  if (!viewerId) return sql`0`;
  return sql`case when ${diverId} = ${viewerId} then 0 else
    (select count(*) filter (where theirs.id in ${friendIds})::int
      from ${friendIdsOf(diverId)} theirs) end`;
}

/** For a query on `users`: finished dives on which the two were a buddy pair. */
function divesTogether(viewerId: UserRef): SQL<number> {
  return sql`(select count(*)::int from ${buddyPairs} pair join ${activities} dive on dive.id = pair.activity_id
    where pair.user_id = ${viewerId} and pair.buddy_id = ${diverId}
      and dive.type = 'dive' and dive.status = 'finished')`;
}

/** What a row of `friendships` named `tie` means to the viewer. A decline is never told. */
export function tieStanding(viewerId: UserRef): SQL<FriendStanding> {
  return sql`case
    when tie.status <> 'accepted' then case
      when tie.requester_id = ${viewerId} and not tie.withdrawn then 'sent'
      when tie.status = 'pending' then 'received'
      else 'none' end
    when tie.buddy then 'partner'
    when tie.buddy_proposed_by is null then 'friend'
    when tie.buddy_proposed_by = ${viewerId} then 'partner_sent'
    else 'partner_received' end`;
}

/** Select these from `users`, with `visibleTo`, for a `Diver`. */
export function diverColumns(viewerId: UserRef): typeof personColumns & {
  [Key in Exclude<keyof Diver, keyof typeof personColumns>]: SQL<Diver[Key]>;
} {
  const ofPair = sql`from ${friendships} tie where ${isPair(viewerId, diverId, sql`tie`)}`;
  const standing = tieStanding(viewerId);
  return {
    ...personColumns,
    rank: publicRank,
    mutualCount: mutualCount(viewerId),
    divesTogether: divesTogether(viewerId),
    standing: viewerId
      ? sql`case when ${diverId} = ${viewerId} then 'self'
          else coalesce((select ${standing} ${ofPair}), 'none') end`
      : sql`'none'::text`,
    friendshipId: viewerId ? sql`(select tie.id ${ofPair} and ${standing} <> 'none')` : sql`null`,
  };
}
