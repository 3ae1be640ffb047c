import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** An instant, as ISO 8601 text in UTC. Milliseconds are all that a cursor can carry. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const createdAt = () =>
  instant()
    .notNull()
    .default(sql`clock_timestamp()`);
