import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/columns';
import { activityId } from '../activities/columns';

/** A pair is two rows, one from each side, so that the key allows one pair a diver an activity. */
export const buddyPairs = pgTable(
  'buddy_pairs',
  { activityId: activityId(), userId: ownerId(), buddyId: ownerId() },
  (table) => [
    primaryKey({ columns: [table.activityId, table.userId] }),
    check('buddy_pairs_two_divers', sql`${table.userId} <> ${table.buddyId}`),
    index().on(table.userId, table.buddyId),
    index().on(table.buddyId),
  ],
);
