import type { Session, SignInInput, SignUpInput } from '@dive/core/accounts';
import { Refusal } from '@dive/core/contract';
import { eq, or } from 'drizzle-orm';
import { brokenConstraint, found, type Db } from '../platform/database';
import { hashPassword, passwordMatches } from './passwords';
import { userSearchText } from './search-text';
import { startSession } from './sessions';
import { passwordHashes, users, type UserRow } from './tables';

function explainClash(error: unknown): never {
  switch (brokenConstraint(error)) {
    case 'users_username_unique':
      throw new Refusal(409, 'username_taken', { field: 'username' });
    case 'users_email_unique':
      throw new Refusal(409, 'email_taken', { field: 'email' });
    default:
      throw error;
  }
}

export async function createUser(
  db: Db,
  values: Omit<typeof users.$inferInsert, 'searchText'>,
): Promise<UserRow> {
  const row = { ...values, searchText: userSearchText(values) };
  return found(await db.insert(users).values(row).returning().catch(explainClash));
}

export async function signUp(db: Db, { password, ...profile }: SignUpInput): Promise<Session> {
  const hash = await hashPassword(password);
  return db.transaction(async (tx) => {
    const user = await createUser(tx, profile);
    await tx.insert(passwordHashes).values({ userId: user.id, hash });
    return startSession(tx, user);
  });
}

export async function signIn(db: Db, { email, password }: SignInInput): Promise<Session> {
  const [account] = await db
    .select({ user: users, hash: passwordHashes.hash })
    .from(users)
    .innerJoin(passwordHashes, eq(passwordHashes.userId, users.id))
    .where(or(eq(users.email, email), eq(users.username, email.replace(/^@/, ''))));
  const matches = await passwordMatches(password, account?.hash ?? null);
  if (!account || !matches) throw new Refusal(401, 'wrong_password', { field: 'password' });
  return startSession(db, account.user);
}

export async function readUser(db: Db, id: string): Promise<UserRow> {
  return found(await db.select().from(users).where(eq(users.id, id)));
}
