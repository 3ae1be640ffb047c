import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { activities } from '../activities/tables';
import { friendIdsOf } from '../friends/conditions';
import { given } from '../platform/database/statements';
import { qualifies } from '../registrations/qualifications';
import { registrations } from '../registrations/tables';

const viewer = given('viewerId', 'uuid');

/** The conditions on `listings` that depend on who asks, by the name of their filter. */
export const PERSONAL = {
  qualify: sql`exists (select from ${activities} where ${activities.id} = listings.id and ${qualifies(viewer)})`,
  friendsGoing: sql`listings.id in (select going.activity_id from ${registrations} going
    join ${users} friend on friend.id = going.user_id and friend.suspended_at is null
    where going.user_id in ${friendIdsOf(viewer)} and going.status = 'confirmed' and going.show_going)`,
};
