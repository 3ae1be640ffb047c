import type { Organizer } from '@dive/core/activities';
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { organizations } from '../organizations/tables';
import { activities, type ActivityRow } from './tables';

const organizer: SQL<Organizer | null> = sql`case when ${activities}.org_id is not null
  then (select json_build_object('kind', 'organization', 'id', o.id, 'name', o.name, 'username', null, 'imageUrl', o.logo_url)
    from ${organizations} o where o.id = ${activities}.org_id)
  else (select json_build_object('kind', 'diver', 'id', u.id, 'name', u.display_name, 'username', u.username, 'imageUrl', u.avatar_url)
    from ${users} u where u.id = ${activities}.publisher_user_id and u.suspended_at is null) end`;

/** Select these from `activities`, then pass each row through `toCard`. */
export const cardColumns = {
  id: activities.id,
  type: activities.type,
  status: activities.status,
  title: activities.title,
  startAt: activities.startAt,
  endAt: activities.endAt,
  timeZone: activities.timeZone,
  siteId: activities.siteId,
  lat: activities.lat,
  lon: activities.lon,
  placeName: activities.placeName,
  priceText: activities.priceText,
  capacity: activities.capacity,
  confirmedCount: activities.confirmedCount,
  pendingCount: activities.pendingCount,
  waitlistCount: activities.waitlistCount,
  // The SQL twin of `freeSpotsOf`: a guest's cards are sent as the database writes them.
  freeSpots: sql<number>`${activities}.capacity - ${activities}.confirmed_count - ${activities}.pending_count`,
  minCertRank: activities.minCertRank,
  minDives: activities.minDives,
  requiredDocKinds: activities.requiredDocKinds,
  regMode: activities.regMode,
  regDeadline: activities.regDeadline,
  organizer,
};

/** An activity is finished from its end, without waiting for the job that stores it so. */
export function currentStatus(
  row: Pick<ActivityRow, 'status' | 'endAt'>,
  now: string,
): ActivityRow['status'] {
  return row.status === 'published' && row.endAt <= now ? 'finished' : row.status;
}

export function toCard<Row extends Pick<ActivityRow, 'status' | 'endAt'>>(
  row: Row,
  now: string,
): Row {
  // In place: copying twenty rows with a spread takes longer than parsing and writing their JSON.
  return Object.assign(row, { status: currentStatus(row, now) });
}
