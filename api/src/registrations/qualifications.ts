import type { Qualifications, Registration } from '@dive/core/activities';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { certifications, documents } from '../profile/tables';
import { registrationDocuments } from './tables';

type Id = string | SQLWrapper;

export function highestCard(userId: Id): SQL<Qualifications['card']> {
  return sql`(select json_build_object('agency', c.agency, 'level', c.level, 'rank', c.rank)
    from ${certifications} c where c.user_id = ${userId} and c.rank is not null
    order by c.rank desc, c.created_at desc limit 1)`;
}

export function loggedDives(userId: Id): SQL<number | null> {
  return sql`(select u.logged_dives from ${users} u where u.id = ${userId})`;
}

export function profileDocuments(userId: Id): SQL<Qualifications['documents']> {
  return sql`(select coalesce(json_agg(json_build_object('kind', d.kind, 'expiresOn', d.expires_on)), '[]')
    from ${documents} d where d.owner_id = ${userId})`;
}

/** An attached document takes its expiry from the profile for as long as it is kept there. */
export function attachedDocuments(registrationId: Id): SQL<Registration['documents']> {
  return sql`(select coalesce(json_agg(json_build_object(
      'kind', a.kind, 'fileId', a.file_id, 'verified', a.verified,
      'expiresOn', (select case when count(*) = 0 then a.expires_on else min(d.expires_on) end
        from ${documents} d where d.file_id = a.file_id)) order by a.kind), '[]')
    from ${registrationDocuments} a where a.registration_id = ${registrationId})`;
}
