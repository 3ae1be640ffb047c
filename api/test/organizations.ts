import { expect } from 'vitest';
import { created } from './replies';
import type { Diver } from './server';

export async function found(owner: Diver, values: object = {}) {
  const club = await created(owner.post('/organizations', { name: 'Dahab Divers', ...values }));
  return { ...club, path: `/organizations/${club.id}` };
}

export async function appoint(club: { path: string }, owner: Diver, diver: Diver, role: string) {
  await owner.post(`${club.path}/invitations`, { username: diver.username, role });
  expect((await diver.post(`${club.path}/invitations/accept`)).body).toMatchObject({ role });
}
