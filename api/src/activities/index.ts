import { activityRoutes } from '@dive/core/activities';
import { MINUTE_MS } from '@dive/core/time';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { calendarEntry } from './calendar';
import { readActivity } from './detail';
import { createActivity, deleteDraft, finishEndedActivities, updateActivity } from './editing';
import { readOrganizerRecord } from './organizer';
import { activityUrl, sharePage } from './share-page';

export function activitiesFeature(context: Context): Feature {
  return {
    endpoints: [
      endpoint(activityRoutes.create, async ({ viewer, body }) => {
        const id = await createActivity(context, viewer.id, body);
        return readActivity(context, id, viewer.id);
      }),
      endpoint(activityRoutes.get, ({ viewer, params }) =>
        readActivity(context, params.id, viewer?.id ?? null),
      ),
      endpoint(activityRoutes.organizer, ({ viewer, params }) =>
        readOrganizerRecord(context, params.id, viewer?.id ?? null),
      ),
      endpoint(activityRoutes.calendar, async ({ viewer, params, request, response }) => {
        const activity = await readActivity(context, params.id, viewer?.id ?? null);
        const url = activityUrl(activity, request);
        response.attachment('activity.ics').set('Cache-Control', 'no-store');
        response.send(calendarEntry(activity, url, context.now()));
      }),
      endpoint(activityRoutes.update, async ({ viewer, params, body }) => {
        await updateActivity(context, viewer.id, params.id, body);
        return readActivity(context, params.id, viewer.id);
      }),
      endpoint(activityRoutes.deleteDraft, ({ viewer, params }) =>
        deleteDraft(context, viewer.id, params.id),
      ),
    ],
    mount: (app) => void app.get('/activity/:id', sharePage(context)),
    jobs: [
      { name: 'finish activities', everyMs: MINUTE_MS, run: () => finishEndedActivities(context) },
    ],
  };
}
