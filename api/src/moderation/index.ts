import { moderationRoutes } from '@dive/core/moderation';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { createLimiter } from '../platform/http/limiter';
import { fileReport } from './reports';

export function moderationFeature({ db }: Context): Feature {
  const reportsByDiver = createLimiter({ attempts: 60, minutes: 60 });
  return {
    endpoints: [
      endpoint(moderationRoutes.report, async ({ viewer, body }) => {
        await reportsByDiver.take(viewer.id);
        return fileReport(db, viewer.id, body);
      }),
    ],
  };
}
