import {
  isActive,
  type Qualifications,
  type Registration,
  type Standing,
} from '@dive/core/activities';
import { unmetRequirements, type Demands } from '@dive/core/registrations';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isoText } from '../platform/database';
import { attachedDocuments, highestCard, loggedDives, profileDocuments } from './qualifications';
import { registrations } from './tables';

export const waitlistPosition: SQL<number | null> =
  sql`case when ${registrations}.status = 'waitlisted'
  then (select count(*)::int from ${registrations} ahead
    where ahead.activity_id = ${registrations}.activity_id and ahead.status = 'waitlisted'
      and ahead.ticket <= ${registrations}.ticket) end`;

interface ViewerFacts extends Qualifications {
  registrations: Registration[];
}

/** One value with all that a diver's standing in some activities follows from. */
export function viewerFacts(userId: SQLWrapper, activityIds: SQLWrapper): SQL<ViewerFacts> {
  return sql`json_build_object(
    'card', ${highestCard(userId)},
    'loggedDives', ${loggedDives(userId)},
    'documents', ${profileDocuments(userId)},
    'registrations', (select coalesce(json_agg(json_build_object(
        'id', id, 'activityId', activity_id, 'userId', user_id, 'status', status, 'note', note,
        'showGoing', show_going, 'bookedPlan', booked_plan,
        'createdAt', ${isoText(sql`created_at`)},
        'waitlistPosition', ${waitlistPosition},
        'documents', ${attachedDocuments(sql`${registrations}.id`)})), '[]')
      from ${registrations} where user_id = ${userId} and activity_id = any(${activityIds})))`;
}

interface ViewerFields {
  standing: Standing;
  registration: Registration | null;
  qualifications: Qualifications;
}

export function viewerFields(
  activity: Demands & { id: string },
  facts: ViewerFacts,
  canManage: boolean,
): ViewerFields {
  const own = facts.registrations.find(({ activityId }) => activityId === activity.id) ?? null;
  const qualifications = {
    card: facts.card,
    loggedDives: facts.loggedDives,
    documents: own && isActive(own.status) ? own.documents : facts.documents,
  };
  const standing = {
    status: own?.status ?? null,
    waitlistPosition: own?.waitlistPosition ?? null,
    unmet: unmetRequirements(activity, qualifications),
    canManage,
  };
  return { standing, registration: own, qualifications };
}
