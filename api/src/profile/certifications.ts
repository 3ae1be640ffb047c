import type { Page, PageQuery } from '@dive/core/contract';
import {
  findAgency,
  rankOf,
  type Certification,
  type CertificationInput,
} from '@dive/core/profile';
import { releaseFile, requireOwnFile } from '../files';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { ownItem, pageOfItems, requireRoom, type ItemKey } from './items';
import { requirePast } from './past-days';
import { certifications } from './tables';

async function checked(
  tx: Db,
  now: string,
  userId: string,
  card: CertificationInput,
): Promise<CertificationInput> {
  requirePast(now, 'issuedOn', card.issuedOn);
  if (card.cardFileId) await requireOwnFile(tx, card.cardFileId, userId, { field: 'cardFileId' });
  return { ...card, agency: findAgency(card.agency) ?? card.agency, rank: rankOf(card) };
}

export function listCertifications(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<Certification>> {
  return pageOfItems(db.select().from(certifications).$dynamic(), certifications, userId, page);
}

export function addCertification(
  { db, now }: Context,
  userId: string,
  input: CertificationInput,
): Promise<Certification> {
  return db.transaction(async (tx) => {
    await requireRoom(tx, certifications, userId);
    const card = await checked(tx, now(), userId, input);
    return found(
      await tx
        .insert(certifications)
        .values({ ...card, userId })
        .returning(),
    );
  });
}

export async function updateCertification(
  context: Context,
  key: ItemKey,
  change: Partial<CertificationInput>,
): Promise<Certification> {
  const mine = ownItem(certifications, key);
  const { before, after } = await context.db.transaction(async (tx) => {
    const before = found(await tx.select().from(certifications).where(mine).for('update'));
    const { agency = before.agency, level = before.level } = change;
    // A rank belongs to its card: another card does not inherit it.
    const rank = agency === before.agency && level === before.level ? before.rank : null;
    const card = await checked(tx, context.now(), key.userId, { agency, level, rank, ...change });
    return {
      before,
      after: found(await tx.update(certifications).set(card).where(mine).returning()),
    };
  });
  if (before.cardFileId !== after.cardFileId) await releaseFile(context, before.cardFileId);
  return after;
}

export async function removeCertification(context: Context, key: ItemKey): Promise<void> {
  const removal = context.db.delete(certifications).where(ownItem(certifications, key));
  await releaseFile(context, found(await removal.returning()).cardFileId);
}
