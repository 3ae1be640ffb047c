import { siteRoutes } from '@dive/core/sites';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { createLimiter } from '../platform/http/limiter';
import { addCondition, deleteCondition, listConditions } from './conditions';
import { addPhoto, deletePhoto, listPhotos } from './photos';
import { createSite, findNamesakes, listSites, readSite, updateSite } from './sites';
import { listUpcoming } from './upcoming';

export function sitesFeature(context: Context): Feature {
  const { db } = context;
  const additions = createLimiter({ attempts: 1000, minutes: 60 });
  return {
    endpoints: [
      endpoint(siteRoutes.list, ({ query }) => listSites(db, query)),
      endpoint(siteRoutes.namesakes, ({ query }) => findNamesakes(db, query)),
      endpoint(siteRoutes.create, async ({ viewer, body }) => {
        await additions.take(viewer.id);
        return createSite(db, viewer.id, body);
      }),
      endpoint(siteRoutes.get, ({ viewer, params }) => readSite(db, params.id, viewer?.id ?? null)),
      endpoint(siteRoutes.update, ({ viewer, params, body }) =>
        updateSite(db, viewer.id, params.id, body),
      ),
      endpoint(siteRoutes.activities, ({ viewer, params, query }) =>
        listUpcoming(context, params.id, viewer?.id ?? null, query),
      ),
      endpoint(siteRoutes.conditions, ({ viewer, params, query }) =>
        listConditions(db, params.id, viewer?.id ?? null, query),
      ),
      endpoint(siteRoutes.addCondition, async ({ viewer, params, body }) => {
        await additions.take(viewer.id);
        return addCondition(context, viewer.id, params.id, body);
      }),
      endpoint(siteRoutes.deleteCondition, ({ viewer, params }) =>
        deleteCondition(db, viewer.id, params.id),
      ),
      endpoint(siteRoutes.photos, ({ viewer, params, query }) =>
        listPhotos(db, params.id, viewer?.id ?? null, query),
      ),
      endpoint(siteRoutes.addPhoto, ({ viewer, params, body }) =>
        addPhoto(db, viewer.id, params.id, body),
      ),
      endpoint(siteRoutes.deletePhoto, ({ viewer, params }) =>
        deletePhoto(context, viewer.id, params.id),
      ),
    ],
  };
}
