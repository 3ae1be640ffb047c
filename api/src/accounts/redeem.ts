import { randomInt } from 'node:crypto';
import type { ProofAnswers, Session } from '@dive/core/accounts';
import { Refusal } from '@dive/core/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { passwordMatches } from './passwords';
import { findProof, linkExpiry, spendProof, type Proof } from './proofs';
import { createUser, readUser } from './service';
import { startSession } from './sessions';
import { oauthIdentities, passwordHashes, users, type UserRow } from './tables';

/** The unproven account that the password opens, if one was given. */
async function openedBy(db: Db, { email }: Proof, password?: string): Promise<string | undefined> {
  if (!email || !password) return undefined;
  const [holder] = await db
    .select({ id: users.id, hash: passwordHashes.hash })
    .from(users)
    .leftJoin(passwordHashes, eq(passwordHashes.userId, users.id))
    .where(and(eq(users.email, email), isNull(users.emailVerifiedAt)));
  if (holder && !(await passwordMatches(password, holder.hash)))
    throw new Refusal(401, 'wrong_current_password', { field: 'password' });
  return holder?.id;
}

async function knownUserId(tx: Db, { userId, issuer, subject }: Proof): Promise<string | null> {
  if (!issuer || !subject) return userId;
  const [identity] = await tx
    .select()
    .from(oauthIdentities)
    .where(and(eq(oauthIdentities.issuer, issuer), eq(oauthIdentities.subject, subject)));
  return identity?.userId ?? null;
}

/**
 * An address that was never proven may be mistyped or someone else's. So its first proof joins the
 * account that gave it only when that account is among `shownIds`, and otherwise takes the address.
 */
async function accountOfAddress(
  tx: Db,
  email: string | null,
  answers: ProofAnswers,
  shownIds: (string | undefined)[],
  now: string,
): Promise<UserRow> {
  const [holder] = email
    ? await tx.select().from(users).where(eq(users.email, email)).for('update')
    : [];
  if (holder?.emailVerifiedAt) return holder;
  if (holder && shownIds.includes(holder.id)) {
    await tx.update(users).set({ emailVerifiedAt: now }).where(eq(users.id, holder.id));
    return holder;
  }
  if (answers.ask && !answers.username) {
    throw holder
      ? new Refusal(409, 'address_unproven', { values: { username: holder.username } })
      : new Refusal(409, 'account_needed');
  }
  if (holder) await tx.update(users).set({ email: null }).where(eq(users.id, holder.id));
  // Names are public, so none is made from the address.
  const { username = `diver-${randomInt(36 ** 7).toString(36)}`, displayName = username } = answers;
  return createUser(tx, { username, displayName, email, emailVerifiedAt: email && now });
}

/** Turns a one-time code into a session. A refusal leaves the code good for another answer. */
export async function redeem(
  context: Context,
  code: string,
  answers: ProofAnswers,
  viewerId: string | undefined,
): Promise<Session> {
  const { db, now } = context;
  const invalid = new Refusal(401, 'link_invalid', { field: 'code' });
  const proof = await findProof(context, code);
  if (!proof) throw invalid;
  const { email, issuer, subject } = proof;
  const shownIds = [viewerId, await openedBy(db, proof, answers.password)];

  return db.transaction(async (tx) => {
    // Two first proofs of one person take turns, and make one account.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${email ?? subject ?? ''}))`);
    if (!(await spendProof(tx, proof))) throw invalid;
    const knownId = await knownUserId(tx, proof);
    const user = knownId
      ? await readUser(tx, knownId)
      : await accountOfAddress(tx, email, answers, shownIds, now());
    if (issuer && subject && !knownId)
      await tx.insert(oauthIdentities).values({ issuer, subject, userId: user.id });
    return startSession(tx, user, linkExpiry(now()));
  });
}
