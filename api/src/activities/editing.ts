import { isDeepStrictEqual } from 'node:util';
import {
  scheduleRules,
  type ActivityChanges,
  type ActivityStatus,
  type NewActivity,
} from '@dive/core/activities';
import { Refusal } from '@dive/core/contract';
import { and, eq, lte } from 'drizzle-orm';
import * as z from 'zod';
import { readRole } from '../organizations/access';
import type { Context } from '../platform/context';
import { found, holds, type Db } from '../platform/database';
import { validated } from '../platform/http/validate';
import { announceChange } from '../registrations/announce';
import { withSeats } from '../registrations/seats';
import { represents, requireManaged } from './access';
import { currentStatus } from './cards';
import { derivedColumns, storeEdit } from './derived';
import { completePlace } from './place';
import { activities, type ActivityRow } from './tables';

const schedule = z.custom<ActivityRow>().check(...scheduleRules);

const NEXT_STATUSES: Record<ActivityStatus, ActivityStatus[]> = {
  // A draft is deleted, not cancelled: a cancelled activity is public.
  draft: ['draft', 'published'],
  published: ['published', 'cancelled'],
  cancelled: [],
  finished: [],
};

async function requireRepresentative(db: Db, userId: string, orgId: string): Promise<void> {
  if (!(await holds(db, represents(userId, orgId))))
    throw new Refusal(403, 'not_representative', { field: 'orgId' });
}

/** Or an editor could keep an activity's participants and documents after being removed. */
async function requireMayMove(
  db: Db,
  userId: string,
  { orgId, status }: ActivityRow,
): Promise<void> {
  if (orgId && status !== 'draft' && (await readRole(db, orgId, userId)) !== 'owner')
    throw new Refusal(403, 'owner_moves_activity', { field: 'orgId' });
}

function refusePastEnd(
  { status, endAt }: Pick<ActivityRow, 'status' | 'endAt'>,
  now: string,
): void {
  if (status === 'published' && endAt <= now)
    throw new Refusal(422, 'ends_in_past', { field: 'endAt' });
}

export async function createActivity(
  { db, now }: Context,
  userId: string,
  input: NewActivity,
): Promise<string> {
  if (input.orgId) await requireRepresentative(db, userId, input.orgId);
  refusePastEnd(input, now());
  const placed = { ...input, ...(await completePlace(db, input)) };
  const inserted = await db
    .insert(activities)
    .values({ ...placed, ...derivedColumns(placed), publisherUserId: userId })
    .returning({ id: activities.id });
  return found(inserted).id;
}

function checkEdit(before: ActivityRow, after: ActivityRow, now: string): void {
  const allowed = NEXT_STATUSES[currentStatus(before, now)];
  if (allowed.length === 0) throw new Refusal(409, 'activity_closed');
  if (!allowed.includes(after.status)) {
    const code = before.status === 'draft' ? 'draft_not_cancellable' : 'already_published';
    throw new Refusal(409, code, { field: 'status' });
  }
  validated(schedule, after);
  refusePastEnd(after, now);
  const held = before.confirmedCount + before.pendingCount;
  if (after.capacity < held) {
    throw new Refusal(409, 'capacity_below_held', { field: 'capacity', values: { held } });
  }
}

export function updateActivity(
  { db, now }: Context,
  userId: string,
  id: string,
  changes: ActivityChanges,
): Promise<void> {
  async function edit(tx: Db): Promise<void> {
    const before = await requireManaged(tx, id, userId);
    const merged = { ...before, ...changes };
    if (merged.orgId !== before.orgId) {
      await requireMayMove(tx, userId, before);
      if (merged.orgId) await requireRepresentative(tx, userId, merged.orgId);
      merged.publisherUserId = userId;
    }
    const hasMoved = merged.lat !== before.lat || merged.lon !== before.lon;
    const timeZone = changes.timeZone ?? (hasMoved ? undefined : before.timeZone);
    const after = { ...merged, ...(await completePlace(tx, { ...merged, timeZone })) };
    checkEdit(before, after, now());
    if (isDeepStrictEqual(before, after)) return;

    await storeEdit(tx, before, { ...after, revision: before.revision + 1 });
    await announceChange(tx, before, after);
  }
  return db.transaction((tx) => withSeats(tx, id, now, () => edit(tx)));
}

export function deleteDraft({ db }: Context, userId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { status } = await requireManaged(tx, id, userId, { lock: true });
    if (status !== 'draft') throw new Refusal(409, 'already_published');
    await tx.delete(activities).where(eq(activities.id, id));
  });
}

export async function finishEndedActivities({ db, now }: Context): Promise<void> {
  await db
    .update(activities)
    .set({ status: 'finished' })
    .where(and(eq(activities.status, 'published'), lte(activities.endAt, now())));
}
