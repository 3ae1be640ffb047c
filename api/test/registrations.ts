import { expect } from 'vitest';
import { files } from '../src/files/tables';
import { certifications, documents } from '../src/profile/tables';
import type { Diver, TestServer } from './server';

export const divers = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.diver()));

export async function register(diver: Diver, activity: { id: string }, body: object = {}) {
  const reply = await diver.post(`/activities/${activity.id}/registrations`, body);
  expect(reply, JSON.stringify(reply.body)).toMatchObject({ status: 201 });
  return reply.body;
}

export const setStatus = (actor: Diver, registration: { id: string }, status: string) =>
  actor.patch(`/registrations/${registration.id}`, { status });

export async function giveCard(
  server: TestServer,
  diver: Diver,
  rank: 1 | 2 | 3 | 4 | 5 | 6 | null,
) {
  await server.db
    .insert(certifications)
    .values({ userId: diver.id, agency: 'Club', level: `Grade ${rank}`, rank });
}

/** A file's record with no bytes behind it. With `profile`, it is also a document there. */
export async function giveFile(
  server: TestServer,
  diver: Diver,
  profile?: Pick<typeof documents.$inferInsert, 'kind' | 'expiresOn'>,
) {
  const [{ id }] = await server.db
    .insert(files)
    .values({ ownerId: diver.id, name: 'scan.pdf', mime: 'application/pdf', bytes: 1 })
    .returning();
  if (profile)
    await server.db.insert(documents).values({ ownerId: diver.id, fileId: id, ...profile });
  return id;
}
