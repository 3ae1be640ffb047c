import { eq } from 'drizzle-orm';
import { found, type Db } from '../platform/database';
import { users } from './tables';

/**
 * Makes a diver's other writes, and their deletion, wait until `tx` commits. Take it before the
 * lock of any activity or organization.
 */
export async function lockDiver(tx: Db, userId: string): Promise<void> {
  found(
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update'),
  );
}
