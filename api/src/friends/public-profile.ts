import type { PublicProfile } from '@dive/core/friends';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { found, type Db } from '../platform/database';
import { certifications, documents, equipment } from '../profile/tables';
import { visibleTo } from './conditions';
import { diverColumns, publicFacts } from './public-columns';

/** The same for everyone, its owner included: friends see no more than strangers do. */
export async function readPublicProfile(
  db: Db,
  username: string,
  viewerId: string | null,
): Promise<PublicProfile> {
  const diver = found(
    await db
      .select({ ...diverColumns(viewerId), ...publicFacts, bio: users.bio })
      .from(users)
      .where(and(eq(users.username, username), visibleTo(viewerId))),
  );
  const { agency, level, rank, issuedOn } = certifications;
  const { name, kind, lastServiceOn } = equipment;
  const [cards, gear, papers] = await Promise.all([
    db
      .select({ id: certifications.id, agency, level, rank, issuedOn })
      .from(certifications)
      .where(and(eq(certifications.userId, diver.id), certifications.public))
      .orderBy(sql`${rank} desc nulls last`, certifications.createdAt),
    db
      .select({ id: equipment.id, name, kind, lastServiceOn })
      .from(equipment)
      .where(and(eq(equipment.userId, diver.id), equipment.public))
      .orderBy(equipment.createdAt),
    db
      .select({ id: documents.id, kind: documents.kind, expiresOn: documents.expiresOn })
      .from(documents)
      .where(and(eq(documents.ownerId, diver.id), documents.public))
      .orderBy(documents.createdAt),
  ]);
  return { ...diver, certifications: cards, equipment: gear, documents: papers };
}
