import { expect, test } from 'vitest';
import { useServer } from '../../test/server';
import { activities } from '../activities/tables';
import { seedDemo } from '.';
import { SAMPLE_PASSWORD } from './divers';

const server = useServer();
const signInAsAlex = () =>
  server.guest.post('/auth/password', { email: 'alex@example.com', password: SAMPLE_PASSWORD });

test('sample accounts exist only once the demo is seeded, which is topped up as dives pass', async () => {
  expect((await signInAsAlex()).status).toBe(401);

  await seedDemo(server.context);
  expect((await signInAsAlex()).body.user.displayName).toBe('Sample Alex');
  const seeded = await server.db.$count(activities);
  expect(seeded).toBeGreaterThan(300);

  await seedDemo(server.context);
  expect(await server.db.$count(activities)).toBe(seeded);
  server.setClock(server.inDays(200));
  await seedDemo(server.context);
  expect(await server.db.$count(activities)).toBeGreaterThan(seeded + 300);
});
