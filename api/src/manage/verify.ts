import { Refusal } from '@dive/core/contract';
import type { Verification } from '@dive/core/manage';
import type { DocumentKind } from '@dive/core/profile';
import { and, eq } from 'drizzle-orm';
import { activities } from '../activities/tables';
import { seesDocuments } from '../files';
import type { Context } from '../platform/context';
import { found } from '../platform/database';
import { registrationDocuments as documents, registrations } from '../registrations/tables';

export async function verifyDocument(
  { db, now }: Context,
  viewerId: string,
  { id, kind }: { id: string; kind: DocumentKind },
  { fileId, verified }: Verification,
): Promise<void> {
  const { mayVerify } = found(
    await db
      .select({ mayVerify: seesDocuments(viewerId, now()) })
      .from(registrations)
      .innerJoin(activities, eq(activities.id, registrations.activityId))
      .where(eq(registrations.id, id)),
  );
  if (!mayVerify) throw new Refusal(403, 'forbidden');
  const marked = await db
    .update(documents)
    .set({ verified })
    .where(
      and(eq(documents.registrationId, id), eq(documents.kind, kind), eq(documents.fileId, fileId)),
    )
    .returning();
  if (marked.length === 0) throw new Refusal(409, 'document_replaced');
}
