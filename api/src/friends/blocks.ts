import type { Page, PageQuery } from '@dive/core/contract';
import type { Block } from '@dive/core/friends';
import { kindsUnder } from '@dive/core/notifications';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { announceTeams } from '../organizations/announce';
import { orgInvitations } from '../organizations/tables';
import { partBlocked } from '../partners/parting';
import type { Context } from '../platform/context';
import { found, pastCursor, toPage, type Db } from '../platform/database';
import { isPair, lockPair } from './conditions';
import { sever } from './friendship';
import { requireOther } from './lookup';
import { retract } from './retract';
import { blocks, friendships } from './tables';

export async function blockDiver(
  { db, now }: Context,
  viewerId: string,
  username: string,
): Promise<Block> {
  const diver = await requireOther(db, username, viewerId);
  return db.transaction(async (tx) => {
    await lockPair(tx, viewerId, diver.id);
    const [tie] = await tx.select().from(friendships).where(isPair(viewerId, diver.id));
    if (tie) await sever(tx, tie);
    await partBlocked(tx, viewerId, diver.id, now());
    const both: [string, string] = [viewerId, diver.id];
    const lapsed = await tx
      .delete(orgInvitations)
      .where(and(inArray(orgInvitations.invitedBy, both), inArray(orgInvitations.userId, both)))
      .returning();
    await announceTeams(
      tx,
      lapsed.map(({ orgId }) => orgId),
    );
    await retract(tx, both, kindsUnder('friendRequests'));
    const rows = await tx
      .insert(blocks)
      .values({ blockerId: viewerId, blockedId: diver.id })
      .onConflictDoUpdate({
        target: [blocks.blockerId, blocks.blockedId],
        set: { blockedId: diver.id },
      })
      .returning();
    return { ...found(rows), diver };
  });
}

export async function unblockDiver(db: Db, viewerId: string, id: string): Promise<void> {
  found(
    await db
      .delete(blocks)
      .where(and(eq(blocks.id, id), eq(blocks.blockerId, viewerId)))
      .returning(),
  );
}

export async function listBlocks(
  db: Db,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Block>> {
  const rows = await db
    .select({ id: blocks.id, createdAt: blocks.createdAt, diver: personColumns })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewerId),
        pastCursor(cursor, [blocks.createdAt, blocks.id], 'desc'),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
