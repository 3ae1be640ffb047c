import { Refusal } from '@dive/core/contract';
import { DrizzleQueryError } from 'drizzle-orm';

/** The row that a lookup found, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal(404, 'not_found');
  return row;
}

/** The name of the constraint that a failed query broke, if that is why it failed. */
export function brokenConstraint(error: unknown): string | undefined {
  if (!(error instanceof DrizzleQueryError)) return undefined;
  return (error.cause as { constraint?: string } | undefined)?.constraint;
}
