import { expect } from 'vitest';
import type { Diver } from './server';

export async function found(owner: Diver, values: object = {}) {
  const reply = await owner.post('/organizations', { name: 'Dahab Divers', ...values });
  expect(reply, JSON.stringify(reply.body)).toMatchObject({ status: 201 });
  return { ...reply.body, path: `/organizations/${reply.body.id}` };
}

export async function appoint(club: { path: string }, owner: Diver, diver: Diver, role: string) {
  await owner.post(`${club.path}/invitations`, { username: diver.username, role });
  expect((await diver.post(`${club.path}/invitations/accept`)).body).toMatchObject({ role });
}
