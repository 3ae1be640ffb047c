import type { ActivityCard } from '@dive/core/activities';
import { sql } from 'drizzle-orm';
import { asker } from '../friends/conditions';
import { orgMembers } from '../organizations/tables';
import { friendsGoingTo } from '../partners/going';
import type { Context } from '../platform/context';
import { found, preparedOnce } from '../platform/database';
import { viewerFacts, viewerFields } from '../registrations/viewer';
import { represents } from './access';

const standingsQuery = preparedOnce((db) => {
  const viewerId = sql.placeholder('viewerId');
  const ids = sql`${sql.placeholder('ids')}::uuid[]`;
  return db
    .select({
      facts: viewerFacts(viewerId, ids),
      going: friendsGoingTo(asker, ids),
      // Each card names its organizer, which saves reading the activities a second time.
      represented: sql<string[]>`(select coalesce(json_agg(m.org_id), '[]') from ${orgMembers} m
        where m.user_id = ${viewerId} and ${represents(viewerId, sql`m.org_id`)})`,
    })
    .from(sql`(select) as once`)
    .prepare('standings');
});

/** Adds what each card means to the viewer, in place and in one query. A guest's cards stay as they are. */
export async function personalise<Card extends ActivityCard>(
  { db }: Context,
  viewerId: string | null,
  cards: Card[],
): Promise<Card[]> {
  if (!viewerId || cards.length === 0) return cards;
  const ids = cards.map(({ id }) => id);
  const { facts, going, represented } = found(await standingsQuery(db).execute({ viewerId, ids }));
  const actsFor = new Set<string | undefined>([viewerId, ...represented]);
  for (const card of cards) {
    card.friendsGoing = going[card.id];
    card.standing = viewerFields(card, facts, actsFor.has(card.organizer?.id)).standing;
  }
  return cards;
}
