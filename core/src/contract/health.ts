import * as z from 'zod';
import { route } from './route';

export const healthRoute = route({
  method: 'get',
  path: '/health',
  summary: 'Answers 200 once the server and its database are ready',
  access: 'anyone',
  response: z.object({ status: z.literal('ok') }),
});
