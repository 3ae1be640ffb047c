import { ACTIVE_STATUSES, type RegistrationStatus } from '@dive/core/activities';
import type { Page } from '@dive/core/contract';
import {
  unmetRequirements,
  type Participant,
  type registrationRoutes,
} from '@dive/core/registrations';
import { and, eq, getTableColumns, gt, inArray, sql, type SQL } from 'drizzle-orm';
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
const arrival = sql`${registrations.ticket}`;
/** One number orders by status and then by ticket, so both orders have the same kind of cursor. */
const statusThenArrival = sql`array_position(${sql.param(STATUS_ORDER)}::text[], ${registrations.status})
  * 1000000000000 + ${arrival}`;

/** An organizer sees the card and the logged dives for as long as they see the documents. */
async function selectParticipants(
  { db, now }: Context,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
  order: SQL = arrival,
): Promise<(Participant & { place: number })[]> {
  const rows = await db
    .select({
      ...getTableColumns(registrations),
      ...judgedColumns,
      waitlistPosition,
      user: personColumns,
      buddy: participantBuddy,
      place: sql`${order}`.mapWith(Number),
      demands: { minCertRank, minDives, requiredDocKinds, endAt, timeZone },
      seesPrivate: sql<boolean>`(${registrations.userId} = ${viewerId} or ${seesDocuments(viewerId, now())})`,
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .innerJoin(activities, eq(activities.id, registrations.activityId))
    .where(where)
    .orderBy(order)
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
  const order = sort === 'status' ? statusThenArrival : arrival;
  const wanted = and(
    eq(registrations.activityId, activityId),
    status && eq(registrations.status, status),
    active ? inArray(registrations.status, ACTIVE_STATUSES) : undefined,
    gt(order, readCursor(cursor, z.int()) ?? 0),
  );
  return toPage(
    await selectParticipants(context, viewerId, wanted, limit + 1, order),
    limit,
    (row) => row.place,
  );
}
