import { discoverRoutes } from '@dive/core/discover';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { countActivities } from './count';
import { upcomingExtent } from './extent';
import { listActivities } from './list';
import { mapMarkers } from './map';
import { suggest } from './suggestions';
import { foldChanges } from './tallies';

export function discoverFeature(context: Context): Feature {
  return {
    endpoints: [
      endpoint(discoverRoutes.list, ({ viewer, query }) =>
        listActivities(context, viewer?.id ?? null, query),
      ),
      endpoint(discoverRoutes.count, async ({ viewer, query }) => ({
        count: await countActivities(context, viewer?.id ?? null, query),
      })),
      endpoint(discoverRoutes.map, ({ viewer, query }) =>
        mapMarkers(context, viewer?.id ?? null, query),
      ),
      endpoint(discoverRoutes.extent, async () => ({ bounds: await upcomingExtent(context) })),
      endpoint(discoverRoutes.suggest, ({ query }) => suggest(context, query.q)),
    ],
    jobs: [{ name: 'fold tallies', everyMs: 10_000, run: () => foldChanges(context.db) }],
  };
}
