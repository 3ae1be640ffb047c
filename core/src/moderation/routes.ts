import { route } from '../contract';
import { newReport, report } from './schemas';

export const moderationRoutes = {
  report: route({
    method: 'post',
    path: '/reports',
    summary: 'Report a profile, an activity or a post to the operator',
    access: 'user',
    body: newReport,
    response: report,
    status: 201,
  }),
};
