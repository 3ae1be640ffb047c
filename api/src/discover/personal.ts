import { DOCUMENT_KINDS } from '@dive/core/profile';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { friendIdsOf } from '../friends/conditions';
import { given } from '../platform/database/statements';
import { certifications, documents } from '../profile/tables';
import { loggedDives } from '../registrations/qualifications';
import { registrations } from '../registrations/tables';
import { documentBit } from './tables';

const viewer = given('viewerId', 'uuid');

const documentsLast = DOCUMENT_KINDS.map(
  (kind) => sql`(document_bits & ${sql.raw(`${documentBit(kind)}`)} = 0 or end_day <=
    (select max(coalesce(d.expires_on, '9999-12-31')) - date '1970-01-01'
      from ${documents} d where d.owner_id = ${viewer} and d.kind = ${sql.raw(`'${kind}'`)}))`,
);

/** The SQL twin of `unmetRequirements`. No subquery names the listing, so each runs once, not once a row. */
const qualifies = sql`(min_cert_rank is null or min_cert_rank <=
    (select max(c.rank) from ${certifications} c where c.user_id = ${viewer}))
  and (min_dives is null or min_dives <= coalesce(${loggedDives(viewer)}, 0))
  and (document_bits = 0 or ${sql.join(documentsLast, sql` and `)})`;

/** The conditions on `listings` that depend on who asks, by the name of their filter. */
export const PERSONAL = {
  qualify: qualifies,
  friendsGoing: sql`listings.id in (select going.activity_id from ${registrations} going
    join ${users} friend on friend.id = going.user_id and friend.suspended_at is null
    where going.user_id in ${friendIdsOf(viewer)} and going.status = 'confirmed' and going.show_going)`,
};
