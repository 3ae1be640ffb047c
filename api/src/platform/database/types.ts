import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/**
 * The database or an open transaction. Inside a transaction use only its `tx`: the embedded
 * database has one connection, so the outer `db` would wait for ever.
 */
export type Db = PgDatabase<RowsResult>;

export interface Database {
  db: Db;
  /** The embedded database hands over what its own statements NOTIFY. */
  listen?(channel: string, handle: (payload: string) => void): Promise<void>;
  close(): Promise<void>;
}
