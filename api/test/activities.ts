import { created } from './replies';
import type { Diver, TestServer } from './server';

export const DAHAB = { lat: 28.4984, lon: 34.5207, placeName: 'Dahab, Egypt' };

export function activityInput(server: TestServer, values: object = {}) {
  return {
    type: 'dive',
    title: 'Canyon, two tanks',
    startAt: server.inDays(10),
    endAt: server.inDays(10.25),
    capacity: 8,
    status: 'published',
    ...DAHAB,
    ...values,
  };
}

export const publish = (server: TestServer, organizer: Diver, values: object = {}) =>
  created(organizer.post('/activities', activityInput(server, values)));
