import { activityRoutes, type Activity, type ActivityCard } from '@dive/core/activities';
import { discoverRoutes } from '@dive/core/discover';
import { diverRoutes, friendRoutes } from '@dive/core/friends';
import { organizationRoutes } from '@dive/core/organizations';
import { invitationRoutes } from '@dive/core/partners';
import { registrationRoutes, type MyList, type Participant } from '@dive/core/registrations';
import { queryClient, routeKey, usePagedQuery, type Paged } from '@/lib/api';

/** The routes whose replies change when a seat does. */
export const SEAT_READS = [
  activityRoutes.get,
  registrationRoutes.mine,
  registrationRoutes.list,
  discoverRoutes.list,
  discoverRoutes.count,
  discoverRoutes.map,
  invitationRoutes.received,
  friendRoutes.going,
  diverRoutes.going,
  diverRoutes.organizing,
  organizationRoutes.activities,
];

export function useMyActivities(list: MyList): Paged<ActivityCard> {
  return usePagedQuery(registrationRoutes.mine, { query: { list } }, { offline: true });
}

/** Puts the server's answer on the activity's page at once, ahead of its reload. */
export function showOwnRegistration(registration: Participant): void {
  const { activityId, status, waitlistPosition, unmet, card, loggedDives, documents } =
    registration;
  queryClient.setQueryData<Activity>(
    routeKey(activityRoutes.get, { params: { id: activityId } }),
    (activity) =>
      activity && {
        ...activity,
        registration,
        qualifications: { card, loggedDives, documents },
        standing: { status, waitlistPosition, unmet, canManage: activity.canManage },
      },
  );
}
