import { ACTIVE_STATUSES, type RegistrationStatus } from '@dive/core/activities';
import type { Page } from '@dive/core/contract';
import {
  unmetRequirements,
  type Participant,
  type registrationRoutes,
} from '@dive/core/registrations';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { personColumns } from '../accounts/columns';
import { users } from '../accounts/tables';
import { requireManaged } from '../activities/access';
import { activities } from '../activities/tables';
import { seesDocuments } from '../files/access';
import { participantBuddy } from '../partners/columns';
import type { Context } from '../platform/context';
import { found, readCursor, toPage } from '../platform/database';
import { judgedColumns } from './seats';
import { registrations } from './tables';
import { waitlistPosition } from './viewer';

const { minCertRank, minDives, requiredDocKinds, endAt, timeZone } = getTableColumns(activities);

export const STATUS_ORDER: RegistrationStatus[] = [
  'confirmed',
  'pending',
  'waitlisted',
  'rejected',
  'cancelled',
];
const statusPlace = sql`array_position(${sql.param(STATUS_ORDER)}::text[], ${registrations.status})::bigint`;

/** An organizer sees the card and the logged dives for as long as they see the documents. */
async function selectParticipants(
  { db, now }: Context,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
  order: SQL[] = [],
): Promise<(Participant & { ticket: number })[]> {
  const rows = await db
    .select({
      ...getTableColumns(registrations),
      ...judgedColumns,
      waitlistPosition,
      user: personColumns,
      buddy: participantBuddy,
      demands: { minCertRank, minDives, requiredDocKinds, endAt, timeZone },
      seesPrivate: sql<boolean>`(${registrations.userId} = ${viewerId} or ${seesDocuments(viewerId, now())})`,
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .innerJoin(activities, eq(activities.id, registrations.activityId))
    .where(where)
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ demands, seesPrivate, ...row }) =>
    seesPrivate
      ? { ...row, unmet: unmetRequirements(demands, row) }
      : { ...row, card: null, loggedDives: null, documents: [], unmet: [] },
  );
}

export async function readParticipant(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Participant> {
  const row = found(await selectParticipants(context, viewerId, eq(registrations.id, id), 1));
  if (row.userId !== viewerId) await requireManaged(context.db, row.activityId, viewerId);
  return row;
}

type ListQuery = z.output<typeof registrationRoutes.list.query>;

export async function listParticipants(
  context: Context,
  viewerId: string,
  activityId: string,
  { status, active, sort, cursor, limit }: ListQuery,
): Promise<Page<Participant>> {
  await requireManaged(context.db, activityId, viewerId);
  const order = [...(sort === 'status' ? [statusPlace] : []), sql`${registrations.ticket}`];
  const after = readCursor(cursor, z.array(z.int()).length(order.length));
  const wanted = and(
    eq(registrations.activityId, activityId),
    status && eq(registrations.status, status),
    active ? inArray(registrations.status, ACTIVE_STATUSES) : undefined,
    after && sql`${order} > ${after}`,
  );
  return toPage(
    await selectParticipants(context, viewerId, wanted, limit + 1, order),
    limit,
    (row) => [STATUS_ORDER.indexOf(row.status) + 1, row.ticket].slice(-order.length),
  );
}
