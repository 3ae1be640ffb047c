import { Refusal } from '@dive/core/contract';
import { DrizzleQueryError, sql, type SQL } from 'drizzle-orm';
import type { Db } from './types';

/** The row that a lookup found, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal(404, 'not_found');
  return row;
}

export async function holds(db: Db, condition: SQL<boolean>): Promise<boolean> {
  return (await db.execute(sql`select 1 where ${condition}`)).rows.length > 0;
}

const FOREIGN_KEY_VIOLATION = '23503';

function failureOf(error: unknown): { code?: string; message?: string; constraint?: string } {
  return (error instanceof DrizzleQueryError && error.cause) || {};
}

/** The name of the constraint that a failed query broke, if that is why it failed. */
export function brokenConstraint(error: unknown): string | undefined {
  return failureOf(error).constraint;
}

/** True when a write referred to a row that was deleted after it had been looked up. */
export function lostItsReference(error: unknown): boolean {
  return failureOf(error).code === FOREIGN_KEY_VIOLATION;
}

// A socket's error, or PostgreSQL's classes for a lost connection, no resources and a shutdown.
const OUTAGE_CODE = /^(E[A-Z_]+$|08|53|57P)/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** True when a query failed because the database is away or out of room, through no fault of its own. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = failureOf(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}
