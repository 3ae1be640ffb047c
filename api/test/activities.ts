import { expect } from 'vitest';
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

export async function publish(server: TestServer, organizer: Diver, values: object = {}) {
  const reply = await organizer.post('/activities', activityInput(server, values));
  expect(reply, JSON.stringify(reply.body)).toMatchObject({ status: 201 });
  return reply.body;
}
