import { invitationRoutes, pairRoutes, partnerRoutes, tripRoutes } from '@dive/core/partners';
import { HOUR_MS } from '@dive/core/time';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { createLimiter } from '../platform/http/limiter';
import { listFriendsGoing } from './going';
import { dismissInvitation, invite, listReceived, listSent } from './invitations';
import { dropPair, listCandidates, proposePair, readPairing, setNeed, type Seat } from './pairs';
import { searchPartners } from './search';
import { deleteTrip, forgetPastTrips, listTrips, saveTrip } from './trips';

function seatOf(request: { viewer: { id: string }; params: { id: string } }): Seat {
  return { activityId: request.params.id, userId: request.viewer.id };
}

export function partnersFeature(context: Context): Feature {
  const { db } = context;
  // An invitation or a proposal rings one phone, and a trip may ring a hundred.
  const asks = createLimiter({ attempts: 300, minutes: 60 });
  const posts = createLimiter({ attempts: 40, minutes: 60 });

  return {
    endpoints: [
      endpoint(tripRoutes.list, ({ viewer, query }) => listTrips(context, viewer.id, query)),
      endpoint(tripRoutes.create, async ({ viewer, body }) => {
        await posts.take(viewer.id);
        return saveTrip(context, viewer.id, body);
      }),
      endpoint(tripRoutes.replace, async ({ viewer, params, body }) => {
        await posts.take(viewer.id);
        return saveTrip(context, viewer.id, body, params.id);
      }),
      endpoint(tripRoutes.remove, ({ viewer, params }) => deleteTrip(db, viewer.id, params.id)),

      endpoint(partnerRoutes.search, ({ viewer, query }) =>
        searchPartners(context, viewer.id, query),
      ),
      endpoint(partnerRoutes.going, ({ viewer, params, query }) =>
        listFriendsGoing(db, viewer.id, params.id, query),
      ),

      endpoint(invitationRoutes.send, async ({ viewer, params, body }) => {
        await asks.take(viewer.id);
        return invite(context, viewer.id, params.id, body.username);
      }),
      endpoint(invitationRoutes.received, ({ viewer, query }) =>
        listReceived(context, viewer.id, query),
      ),
      endpoint(invitationRoutes.sent, ({ viewer, query }) => listSent(context, viewer.id, query)),
      endpoint(invitationRoutes.dismiss, ({ viewer, params }) =>
        dismissInvitation(db, viewer.id, params.id),
      ),

      endpoint(pairRoutes.mine, (request) => readPairing(db, seatOf(request))),
      endpoint(pairRoutes.need, (request) =>
        setNeed(context, seatOf(request), request.body.needsBuddy),
      ),
      endpoint(pairRoutes.candidates, (request) =>
        listCandidates(db, seatOf(request), request.query),
      ),
      endpoint(pairRoutes.propose, async (request) => {
        await asks.take(request.viewer.id);
        return proposePair(context, seatOf(request), request.body.username);
      }),
      endpoint(pairRoutes.drop, (request) =>
        dropPair(context, seatOf(request), request.params.username),
      ),
    ],
    jobs: [{ name: 'forget past trips', everyMs: HOUR_MS, run: () => forgetPastTrips(context) }],
  };
}
