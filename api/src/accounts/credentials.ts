import type { AccountStatus, AddressChange, PasswordChange } from '@dive/core/accounts';
import { Refusal } from '@dive/core/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { brokenConstraint, found, type Db } from '../platform/database';
import type { Viewer } from '../platform/http/endpoint';
import { hashPassword, passwordMatches } from './passwords';
import { dropProofsOf } from './proofs';
import { readUser } from './service';
import { endSessionsOf } from './sessions';
import { passwordHashes, sessions, users } from './tables';

export async function readStatus(
  { db, now }: Context,
  viewer: Viewer,
): Promise<AccountStatus & { hash: string | null }> {
  const { user, hash, resetUntil } = found(
    await db
      .select({ user: users, hash: passwordHashes.hash, resetUntil: sessions.resetUntil })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(passwordHashes, eq(passwordHashes.userId, users.id))
      .where(eq(sessions.id, viewer.sessionId)),
  );
  const mayReset = resetUntil !== null && now() < resetUntil;
  return {
    email: user.email,
    emailVerified: user.emailVerifiedAt !== null,
    hasPassword: hash !== null,
    needsCurrentPassword: hash !== null && !mayReset,
    hash,
  };
}

/** Ends the account's sessions, but for the one kept, and its unused links. */
export async function revokeAccess(tx: Db, userId: string, keptSessionId?: string): Promise<void> {
  await dropProofsOf(tx, await readUser(tx, userId));
  await endSessionsOf(tx, userId, keptSessionId);
}

async function requirePassword(context: Context, viewer: Viewer, given: string): Promise<void> {
  const status = await readStatus(context, viewer);
  if (status.needsCurrentPassword && !(await passwordMatches(given, status.hash)))
    throw new Refusal(403, 'wrong_current_password', { field: 'currentPassword' });
}

/** A confirmed address stays: a mistyped one in its place could lock its owner out. */
export async function changeAddress(
  context: Context,
  viewer: Viewer,
  { currentPassword, email }: AddressChange,
): Promise<void> {
  await requirePassword(context, viewer, currentPassword);
  const changed = await context.db
    .update(users)
    .set({ email })
    .where(and(eq(users.id, viewer.id), isNull(users.emailVerifiedAt)))
    .returning({ id: users.id })
    .catch((error: unknown) => {
      if (brokenConstraint(error) !== 'users_email_unique') throw error;
      throw new Refusal(409, 'address_in_use', { field: 'email' });
    });
  if (changed.length === 0) throw new Refusal(409, 'address_confirmed');
}

export async function changePassword(
  context: Context,
  viewer: Viewer,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  await requirePassword(context, viewer, currentPassword);
  const hash = await hashPassword(password);
  await context.db.transaction(async (tx) => {
    await tx
      .insert(passwordHashes)
      .values({ userId: viewer.id, hash })
      .onConflictDoUpdate({ target: passwordHashes.userId, set: { hash } });
    await revokeAccess(tx, viewer.id, viewer.sessionId);
    await tx.update(sessions).set({ resetUntil: null }).where(eq(sessions.id, viewer.sessionId));
  });
}
