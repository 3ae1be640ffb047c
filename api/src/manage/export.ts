import {
  ACTIVE_STATUSES,
  isActive,
  type Registration,
  type Requirement,
} from '@dive/core/activities';
import type { WordProblem } from '@dive/core/contract';
import { cardName } from '@dive/core/profile';
import { unmetRequirements } from '@dive/core/registrations';
import { toWallClock } from '@dive/core/time';
import { stringify } from 'csv-stringify/sync';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { requireManaged } from '../activities/access';
import { activities } from '../activities/tables';
import { seesDocuments } from '../files';
import { participantBuddy } from '../partners/columns';
import type { Context } from '../platform/context';
import { STATUS_ORDER } from '../registrations/participants';
import { judgedColumns } from '../registrations/seats';
import { registrations } from '../registrations/tables';

const COLUMNS = [
  'name',
  'username',
  'status',
  'card',
  'logged_dives',
  'documents',
  'unmet',
  'buddy',
  'note',
  'registered',
] as const;

/** The mark lets a spreadsheet read accents, and no cell that a diver typed runs as a formula. */
const FOR_SPREADSHEETS = {
  bom: true,
  escape_formulas: true,
  quoted_match: /[\r\n;\t]/,
  record_delimiter: 'windows',
} as const;

/** Holds what the organizer's list shows: never an e-mail address or a card's number. */
export async function exportParticipants(
  { db, now }: Context,
  viewerId: string,
  activityId: string,
  word: WordProblem,
): Promise<string> {
  const activity = await requireManaged(db, activityId, viewerId);
  const rows = await db
    .select({
      ...judgedColumns,
      name: users.displayName,
      username: users.username,
      status: registrations.status,
      note: registrations.note,
      createdAt: registrations.createdAt,
      buddy: participantBuddy,
      seesPrivate: seesDocuments(viewerId, now()),
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .innerJoin(activities, eq(activities.id, registrations.activityId))
    .where(
      and(eq(registrations.activityId, activityId), inArray(registrations.status, ACTIVE_STATUSES)),
    )
    .orderBy(registrations.ticket);

  const wordRequirement = (requirement: Requirement): string => word(`csv_${requirement}`);
  const wordDocument = ({ kind, verified }: Registration['documents'][number]): string =>
    `${wordRequirement(kind)} (${word(verified ? 'csv_verified' : 'csv_unverified')})`;

  const records = STATUS_ORDER.filter(isActive).flatMap((status) =>
    rows
      .filter((row) => row.status === status)
      .map((row, index) => {
        const { day, time } = toWallClock(row.createdAt, activity.timeZone);
        return {
          name: row.name,
          username: row.username,
          status: word(`csv_${status}`, { position: index + 1 }),
          buddy: row.buddy?.displayName,
          note: row.note,
          registered: `${day} ${time}`,
          ...(row.seesPrivate && {
            card: row.card && cardName(row.card),
            logged_dives: row.loggedDives,
            documents: row.documents.map(wordDocument).join(', '),
            unmet: unmetRequirements(activity, row).map(wordRequirement).join(', '),
          }),
        };
      }),
  );
  const columns = COLUMNS.map((key) => ({ key, header: word(`csv_${key}`) }));
  return stringify(records, { ...FOR_SPREADSHEETS, header: true, columns });
}
