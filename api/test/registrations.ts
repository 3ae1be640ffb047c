import { files } from '../src/files/tables';
import { certifications, documents } from '../src/profile/tables';
import { publish } from './activities';
import { created } from './replies';
import type { Diver, TestServer } from './server';

export const divers = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.diver()));

export const register = (diver: Diver, activity: { id: string }, body: object = {}) =>
  created(diver.post(`/activities/${activity.id}/registrations`, body));

/** One after the other, which is their order on the waitlist. */
export async function registerAll(people: Diver[], activity: { id: string }) {
  const made = [];
  for (const diver of people) made.push(await register(diver, activity));
  return made;
}

/** A published activity, and that many divers who have not registered yet. */
export async function activityAndDivers(server: TestServer, values: object, count: number) {
  const organizer = await server.diver();
  const activity = await publish(server, organizer, values);
  const path = `/activities/${activity.id}`;
  const standing = async (diver: Diver) => (await diver.get(path)).body.standing;
  return { organizer, activity, path, standing, people: await divers(server, count) };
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
