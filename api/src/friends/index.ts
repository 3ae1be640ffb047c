import { blockRoutes, diverRoutes, friendRoutes } from '@dive/core/friends';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { createLimiter } from '../platform/http/limiter';
import { listFriendsActivities, listGoing, listOrganizing } from './activities';
import { blockDiver, listBlocks, unblockDiver } from './blocks';
import { endFriendship, requestFriendship, updateFriendship } from './friendship';
import { countFriendships, listFriendships, listMutualFriends } from './lists';
import { readPublicProfile } from './public-profile';
import { searchDivers } from './search';
import { listSuggestions } from './suggestions';

export function friendsFeature(context: Context): Feature {
  const { db } = context;
  // Each request and proposal rings someone's phone.
  const asks = createLimiter({ attempts: 300, minutes: 60 });

  return {
    endpoints: [
      endpoint(friendRoutes.list, ({ viewer, query }) => listFriendships(db, viewer.id, query)),
      endpoint(friendRoutes.counts, ({ viewer }) => countFriendships(db, viewer.id)),
      endpoint(friendRoutes.suggestions, ({ viewer, query }) =>
        listSuggestions(db, viewer.id, query),
      ),
      endpoint(friendRoutes.going, ({ viewer, query }) =>
        listFriendsActivities(context, viewer.id, query),
      ),
      endpoint(friendRoutes.request, async ({ viewer, body }) => {
        await asks.take(viewer.id);
        return requestFriendship(context, viewer.id, body.username);
      }),
      endpoint(friendRoutes.update, async ({ viewer, params, body }) => {
        if (body.buddy) await asks.take(viewer.id);
        return updateFriendship(context, viewer.id, params.id, body);
      }),
      endpoint(friendRoutes.end, ({ viewer, params }) =>
        endFriendship(context, viewer.id, params.id),
      ),

      endpoint(diverRoutes.search, ({ viewer, query }) =>
        searchDivers(db, viewer?.id ?? null, query),
      ),
      endpoint(diverRoutes.get, ({ viewer, params }) =>
        readPublicProfile(db, params.username, viewer?.id ?? null),
      ),
      endpoint(diverRoutes.mutualFriends, ({ viewer, params, query }) =>
        listMutualFriends(db, viewer.id, params.username, query),
      ),
      endpoint(diverRoutes.organizing, ({ viewer, params, query }) =>
        listOrganizing(context, viewer?.id ?? null, params.username, query),
      ),
      endpoint(diverRoutes.going, ({ viewer, params, query }) =>
        listGoing(context, viewer.id, params.username, query),
      ),

      endpoint(blockRoutes.list, ({ viewer, query }) => listBlocks(db, viewer.id, query)),
      endpoint(blockRoutes.create, ({ viewer, body }) =>
        blockDiver(context, viewer.id, body.username),
      ),
      endpoint(blockRoutes.remove, ({ viewer, params }) => unblockDiver(db, viewer.id, params.id)),
    ],
  };
}
