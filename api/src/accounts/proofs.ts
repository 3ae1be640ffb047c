import { LINK_MINUTES } from '@dive/core/accounts';
import { addMs, MINUTE_MS } from '@dive/core/time';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { hashToken } from './sessions';
import { proofs, type UserRow } from './tables';

type Store = Pick<Context, 'db' | 'now'>;

export type Proof = typeof proofs.$inferSelect;
export type Proven = Partial<Omit<Proof, 'codeHash' | 'expiresAt'>>;

export function linkExpiry(now: string): string {
  return addMs(now, LINK_MINUTES * MINUTE_MS);
}

export async function storeProof({ db, now }: Store, code: string, proven: Proven): Promise<void> {
  await db
    .insert(proofs)
    .values({ ...proven, codeHash: hashToken(code), expiresAt: linkExpiry(now()) })
    .onConflictDoNothing();
}

export async function findProof({ db, now }: Store, code: string): Promise<Proof | undefined> {
  const [proof] = await db
    .select()
    .from(proofs)
    .where(and(eq(proofs.codeHash, hashToken(code)), gt(proofs.expiresAt, now())));
  return proof;
}

/** False when another request spent it first. A rollback leaves it good. */
export async function spendProof(tx: Db, { codeHash }: Proof): Promise<boolean> {
  return (await tx.delete(proofs).where(eq(proofs.codeHash, codeHash)).returning()).length > 0;
}

/** Ends the unused links that open an account. Those to an unproven address may be someone else's. */
export async function dropProofsOf(tx: Db, { id, email, emailVerifiedAt }: UserRow): Promise<void> {
  const toOwnAddress = email && emailVerifiedAt ? eq(proofs.email, email) : undefined;
  await tx.delete(proofs).where(or(eq(proofs.userId, id), toOwnAddress));
}

export async function sweepProofs({ db, now }: Store): Promise<void> {
  await db.delete(proofs).where(lte(proofs.expiresAt, now()));
}
