import { uuid } from 'drizzle-orm/pg-core';
import { activities } from './tables';

/** The activity that a row belongs to. */
export const activityId = () =>
  uuid()
    .notNull()
    .references(() => activities.id, { onDelete: 'cascade' });
