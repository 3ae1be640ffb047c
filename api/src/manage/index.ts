import { manageRoutes as routes } from '@dive/core/manage';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { wordingFor } from '../platform/wording';
import { exportParticipants } from './export';
import { addMaterial, listMaterials, removeMaterial } from './materials';
import { verifyDocument } from './verify';

export function manageFeature(context: Context): Feature {
  const { db } = context;
  return {
    endpoints: [
      endpoint(routes.exportList, async ({ viewer, params, request, response }) => {
        const csv = await exportParticipants(context, viewer.id, params.id, wordingFor(request));
        response.attachment('participants.csv').set('Cache-Control', 'no-store').send(csv);
      }),
      endpoint(routes.verify, ({ viewer, params, body }) =>
        verifyDocument(context, viewer.id, params, body),
      ),
      endpoint(routes.materials, ({ viewer, params, query }) =>
        listMaterials(db, viewer.id, params.id, query),
      ),
      endpoint(routes.addMaterial, ({ viewer, params, body }) =>
        addMaterial(db, viewer.id, params.id, body),
      ),
      endpoint(routes.removeMaterial, ({ viewer, params }) =>
        removeMaterial(context, viewer.id, params.id),
      ),
    ],
  };
}
