import { uuid } from 'drizzle-orm/pg-core';
import { files } from './tables';

/** The file that a row holds. Add the column to `ATTACHMENTS`, or the sweep takes the file. */
export const fileId = () =>
  uuid()
    .notNull()
    .references(() => files.id, { onDelete: 'cascade' });
