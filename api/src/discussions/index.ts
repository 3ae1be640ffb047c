import { discussionRoutes as routes, type TargetType } from '@dive/core/discussions';
import type { Context, Feature } from '../platform/context';
import { endpoint, type Endpoint } from '../platform/http/endpoint';
import { createLimiter } from '../platform/http/limiter';
import { requireReader } from './access';
import { addPost, deletePost } from './posting';
import { listPosts } from './queries';

type Listing = typeof routes.listInActivity | typeof routes.listInOrganization;
type Posting = typeof routes.postInActivity | typeof routes.postInOrganization;

export function discussionsFeature({ db }: Context): Feature {
  const postsByDiver = createLimiter({ attempts: 300, minutes: 60 });

  function discussion(targetType: TargetType, listing: Listing, posting: Posting): Endpoint[] {
    return [
      endpoint(listing, async ({ viewer, params, query }) =>
        listPosts(
          db,
          await requireReader(db, { targetType, targetId: params.id }, viewer.id),
          query,
        ),
      ),
      endpoint(posting, async ({ viewer, params, body }) => {
        await postsByDiver.take(viewer.id);
        return addPost(db, viewer.id, { targetType, targetId: params.id }, body);
      }),
    ];
  }

  return {
    endpoints: [
      ...discussion('activity', routes.listInActivity, routes.postInActivity),
      ...discussion('org', routes.listInOrganization, routes.postInOrganization),
      endpoint(routes.remove, ({ viewer, params }) => deletePost(db, viewer.id, params.id)),
    ],
  };
}
