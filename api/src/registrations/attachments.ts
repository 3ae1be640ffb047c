import type { Qualifications } from '@dive/core/activities';
import { Refusal } from '@dive/core/contract';
import { lastsThrough, type Attachments } from '@dive/core/registrations';
import { eq, min, sql } from 'drizzle-orm';
import type { ActivityRow } from '../activities/tables';
import { requireOwnFile } from '../files/access';
import { found, type Db } from '../platform/database';
import { documents } from '../profile/tables';
import { registrationDocuments } from './tables';

type Checked = (Attachments[number] & Qualifications['documents'][number])[];

/** Each file must be the diver's own and, if the profile knows its expiry, last through the activity. */
export async function checkAttachments(
  tx: Db,
  activity: ActivityRow,
  userId: string,
  given: Attachments,
): Promise<Checked> {
  const checked: Checked = [];
  for (const { kind, fileId } of given) {
    await requireOwnFile(tx, fileId, userId, { field: 'documents' });
    const { expiresOn } = found(
      await tx
        .select({ expiresOn: min(documents.expiresOn) })
        .from(documents)
        .where(eq(documents.fileId, fileId)),
    );
    if (expiresOn && !lastsThrough({ expiresOn }, activity)) {
      throw new Refusal(422, 'document_expires', {
        field: 'documents',
        values: { day: expiresOn },
      });
    }
    checked.push({ kind, fileId, expiresOn });
  }
  return checked;
}

/** A document stays verified only while its file stays the same. */
export async function attach(tx: Db, registrationId: string, checked: Checked): Promise<void> {
  if (checked.length === 0) return;
  const { fileId, kind, verified } = registrationDocuments;
  await tx
    .insert(registrationDocuments)
    .values(checked.map((one) => ({ registrationId, ...one })))
    .onConflictDoUpdate({
      target: [registrationDocuments.registrationId, kind],
      set: {
        fileId: sql`excluded.file_id`,
        expiresOn: sql`excluded.expires_on`,
        verified: sql`${verified} and ${fileId} = excluded.file_id`,
      },
    });
}

export async function detachAll(tx: Db, registrationId: string): Promise<void> {
  await tx
    .delete(registrationDocuments)
    .where(eq(registrationDocuments.registrationId, registrationId));
}
