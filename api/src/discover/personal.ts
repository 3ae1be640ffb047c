import { Refusal } from '@dive/core/contract';
import type { Filters } from '@dive/core/discover';
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { activities } from '../activities/tables';
import { friendIdsOf } from '../friends/conditions';
import { qualifies } from '../registrations/qualifications';
import { registrations } from '../registrations/tables';

function qualifiesFor(viewerId: string): SQL {
  return sql`exists (select from ${activities} where ${activities.id} = listings.id and ${qualifies(viewerId)})`;
}

function friendsGoing(viewerId: string): SQL {
  return sql`listings.id in (select going.activity_id from ${registrations} going
    join ${users} friend on friend.id = going.user_id and friend.suspended_at is null
    where going.user_id in ${friendIdsOf(viewerId)} and going.status = 'confirmed' and going.show_going)`;
}

/** The conditions on `listings` that depend on who asks. */
export function personalConditions(filters: Filters, viewerId: string | null): SQL[] {
  if (!filters.qualify && !filters.friendsGoing) return [];
  if (!viewerId) throw new Refusal(401, 'sign_in_required');
  return [
    ...(filters.qualify ? [qualifiesFor(viewerId)] : []),
    ...(filters.friendsGoing ? [friendsGoing(viewerId)] : []),
  ];
}
