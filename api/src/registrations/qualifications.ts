import type { Qualifications, Registration } from '@dive/core/activities';
import { DOCUMENT_KINDS } from '@dive/core/profile';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { activities } from '../activities/tables';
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

/**
 * True for the `activities` whose every requirement the user's profile meets: the SQL twin of
 * `unmetRequirements`. No subquery names the activity, so each runs once, not once a row.
 */
export function qualifies(userId: Id): SQL<boolean> {
  const lines = [
    sql`coalesce(${activities.minCertRank}, 0) <=
      (select coalesce(max(c.rank), 0) from ${certifications} c where c.user_id = ${userId})`,
    sql`coalesce(${activities.minDives}, 0) <= coalesce(${loggedDives(userId)}, 0)`,
    ...DOCUMENT_KINDS.map((name) => {
      const kind = sql.raw(`'${name}'`);
      return sql`(${kind} <> all(${activities.requiredDocKinds}) or ${activities.endOn} <=
        (select coalesce(max(coalesce(d.expires_on, 'infinity')), '-infinity')
          from ${documents} d where d.owner_id = ${userId} and d.kind = ${kind}))`;
    }),
  ];
  return sql`(${sql.join(lines, sql` and `)})`;
}
