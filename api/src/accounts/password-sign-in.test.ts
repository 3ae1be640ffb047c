import { expect, test } from 'vitest';
import { createClient } from '../../test/client';
import { useServer } from '../../test/server';
import { sessions } from './tables';

const server = useServer();
const account = (name: string) => ({
  email: `${name}@example.com`,
  password: 'correct horse',
  username: name,
  displayName: name,
});

test('a diver signs up, then signs in by address or username, however they are typed', async () => {
  const signedUp = await server.guest.post('/auth/sign-up', {
    ...account('mia'),
    email: ' Mia@Example.com ',
  });
  expect(signedUp).toMatchObject({
    status: 201,
    body: { user: { username: 'mia', email: 'mia@example.com' } },
  });
  for (const email of ['MIA@example.com ', '@Mia']) {
    const reply = await server.guest.post('/auth/password', { email, password: 'correct horse' });
    expect(reply.body.user.id).toBe(signedUp.body.user.id);
  }
});

test('a token is stored hashed, and stops working at sign-out', async () => {
  const { token } = (await server.guest.post('/auth/sign-up', account('jo'))).body;
  expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  const jo = createClient(() => server.url, token);
  expect((await jo.get('/me')).body.username).toBe('jo');
  expect((await jo.post('/auth/sign-out')).status).toBe(204);
  expect(await jo.get('/me')).toMatchObject({
    status: 401,
    body: { error: { code: 'sign_in_required' } },
  });
});

test('each refused field has its reason, in the language asked for', async () => {
  const bad = { email: 'nope', password: 'é'.repeat(40), username: 'a b', displayName: 'x\0' };
  const { status, body } = await server.guest.post('/auth/sign-up', bad);
  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toEqual(['email', 'password', 'username', 'displayName']);
  expect(body.error.fields.password).toContain('72 bytes');
  const spanish = await server.guest.send(
    'POST',
    '/auth/sign-up',
    {},
    { 'accept-language': 'es-MX' },
  );
  expect(spanish.body.error.fields.email).toBe('Este campo es obligatorio.');
});

test('a taken username or address is refused beside its field', async () => {
  await server.guest.post('/auth/sign-up', account('kai'));
  const sameName = await server.guest.post('/auth/sign-up', {
    ...account('kai2'),
    username: 'KAI',
  });
  expect(sameName).toMatchObject({
    status: 409,
    body: { error: { fields: { username: expect.any(String) } } },
  });
  const sameAddress = await server.guest.post('/auth/sign-up', {
    ...account('kai'),
    username: 'kai3',
  });
  expect(sameAddress.body.error.code).toBe('email_taken');
});

test('wrong passwords are limited for one account, without locking out its neighbours', async () => {
  await server.guest.post('/auth/sign-up', account('lee'));
  await server.guest.post('/auth/sign-up', account('noor'));
  const guess = () =>
    server.guest.post('/auth/password', { email: 'lee@example.com', password: 'guess' });
  const replies = await Promise.all(Array.from({ length: 12 }, guess));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect((await server.guest.post('/auth/password', account('noor'))).status).toBe(200);
});

test('100 club members behind one address all sign up', { timeout: 120_000 }, async () => {
  const members = Array.from({ length: 100 }, (_, index) => account(`member${index}`));
  const replies = await Promise.all(
    members.map((member) => server.guest.post('/auth/sign-up', member)),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([201]));
});
