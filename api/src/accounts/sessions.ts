import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@dive/core/accounts';
import { Refusal } from '@dive/core/contract';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import type { Authenticate } from '../platform/http/api-router';
import { sessions, users, type UserRow } from './tables';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Only this is stored, so that a copy of the database signs nobody in. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

export async function startSession(db: Db, user: UserRow, resetUntil?: string): Promise<Session> {
  if (user.suspendedAt) throw new Refusal(403, 'account_suspended');
  const token = newToken();
  await db.insert(sessions).values({ userId: user.id, tokenHash: hashToken(token), resetUntil });
  return { token, user };
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endSessionsOf(db: Db, userId: string, keptId?: string): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined));
}

export function sessionReader(db: Db): Authenticate {
  const query = db
    .select({ id: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(users.suspendedAt)))
    .prepare('session_by_token');
  return async (token) => (await query.execute({ tokenHash: hashToken(token) }))[0] ?? null;
}
