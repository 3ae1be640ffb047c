import { organizationRoutes as routes } from '@dive/core/organizations';
import { eq } from 'drizzle-orm';
import { listComing } from '../activities/coming';
import { activities } from '../activities/tables';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { createLimiter } from '../platform/http/limiter';
import { readRole } from './access';
import { acceptInvitation, invite, removeInvitation } from './invitations';
import { join, removeMember, setRole } from './membership';
import { createOrganization, deleteOrganization, updateOrganization } from './profile';
import {
  listInvitations,
  listMembers,
  listMyOrganizations,
  listRepresentatives,
  readOrganization,
  searchOrganizations,
} from './queries';

export { leaveOrganizations } from './membership';

export function organizationsFeature(context: Context): Feature {
  const { db } = context;
  const invitationsByDiver = createLimiter({ attempts: 100, minutes: 60 });
  return {
    endpoints: [
      endpoint(routes.create, async ({ viewer, body }) =>
        readOrganization(db, await createOrganization(db, viewer.id, body), viewer.id),
      ),
      endpoint(routes.search, ({ viewer, query }) =>
        searchOrganizations(db, viewer?.id ?? null, query),
      ),
      endpoint(routes.mine, ({ viewer, query }) => listMyOrganizations(db, viewer.id, query)),
      endpoint(routes.get, ({ viewer, params }) =>
        readOrganization(db, params.id, viewer?.id ?? null),
      ),
      endpoint(routes.update, async ({ viewer, params, body }) => {
        await updateOrganization(context, viewer.id, params.id, body);
        return readOrganization(db, params.id, viewer.id);
      }),
      endpoint(routes.remove, ({ viewer, params }) =>
        deleteOrganization(context, viewer.id, params.id),
      ),
      endpoint(routes.activities, async ({ viewer, params, query }) => {
        await readRole(db, params.id, null);
        return listComing(context, viewer?.id ?? null, eq(activities.orgId, params.id), query);
      }),
      endpoint(routes.representatives, ({ viewer, params, query }) =>
        listRepresentatives(db, viewer?.id ?? null, params.id, query),
      ),
      endpoint(routes.members, ({ viewer, params, query }) =>
        listMembers(db, viewer.id, params.id, query),
      ),
      endpoint(routes.join, async ({ viewer, params }) => {
        await join(db, viewer.id, params.id);
        return readOrganization(db, params.id, viewer.id);
      }),
      endpoint(routes.setRole, ({ viewer, params, body }) =>
        setRole(db, viewer.id, params, body.role),
      ),
      endpoint(routes.removeMember, ({ viewer, params }) => removeMember(db, viewer.id, params)),
      endpoint(routes.invitations, ({ viewer, params, query }) =>
        listInvitations(db, viewer.id, params.id, query),
      ),
      endpoint(routes.invite, async ({ viewer, params, body }) => {
        await invitationsByDiver.take(viewer.id);
        return invite(db, viewer.id, params.id, body);
      }),
      endpoint(routes.accept, async ({ viewer, params }) => {
        await acceptInvitation(db, viewer.id, params.id);
        return readOrganization(db, params.id, viewer.id);
      }),
      endpoint(routes.removeInvitation, ({ viewer, params }) =>
        removeInvitation(db, viewer.id, params),
      ),
    ],
  };
}
