import { registrationRoutes } from '@dive/core/registrations';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { updateRegistration } from './changes';
import { listMyActivities } from './my-activities';
import { listParticipants, readParticipant } from './participants';
import { register } from './register';

export function registrationsFeature(context: Context): Feature {
  return {
    endpoints: [
      endpoint(registrationRoutes.register, async ({ viewer, params, body }) =>
        readParticipant(context, viewer.id, await register(context, viewer.id, params.id, body)),
      ),
      endpoint(registrationRoutes.list, ({ viewer, params, query }) =>
        listParticipants(context, viewer.id, params.id, query),
      ),
      endpoint(registrationRoutes.get, ({ viewer, params }) =>
        readParticipant(context, viewer.id, params.id),
      ),
      endpoint(registrationRoutes.update, async ({ viewer, params, body }) => {
        await updateRegistration(context, viewer.id, params.id, body);
        return readParticipant(context, viewer.id, params.id);
      }),
      endpoint(registrationRoutes.mine, ({ viewer, query }) =>
        listMyActivities(context, viewer.id, query),
      ),
    ],
  };
}
