import type { ActivityCard } from '@dive/core/activities';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, preparedOnce } from '../platform/database';
import { viewerFacts, viewerFields } from '../registrations/viewer';
import { managesActivity } from './access';
import { activities } from './tables';

const standingsQuery = preparedOnce((db) => {
  const viewerId = sql.placeholder('viewerId');
  const ids = sql`${sql.placeholder('ids')}::uuid[]`;
  return db
    .select({
      facts: viewerFacts(viewerId, ids),
      managed: sql<string[]>`(select coalesce(json_agg(id), '[]') from ${activities}
        where id = any(${ids}) and ${managesActivity(viewerId)})`,
    })
    .from(sql`(select) as once`)
    .prepare('standings');
});

/** Adds what each card means to the viewer, in one query. A guest's cards stay as they are. */
export async function personalise<Card extends ActivityCard>(
  { db }: Context,
  viewerId: string | null,
  cards: Card[],
): Promise<Card[]> {
  if (!viewerId || cards.length === 0) return cards;
  const ids = cards.map(({ id }) => id);
  const { facts, managed } = found(await standingsQuery(db).execute({ viewerId, ids }));
  return cards.map((card) =>
    Object.assign(card, {
      standing: viewerFields(card, facts, managed.includes(card.id)).standing,
    }),
  );
}
