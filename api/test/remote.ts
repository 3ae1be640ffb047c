// Sets up data over HTTP, for the screen and browser tests.
import { randomUUID } from 'node:crypto';
import { create } from 'axios';

export const PASSWORD = 'correct horse';
export const FIXED_USER = {
  username: 'tester',
  displayName: 'Test Diver',
  email: 'tester@example.com',
  password: PASSWORD,
};

export const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();
/** The screen tests of one file share a server, so each finds its records by a name of its own. */
export const unique = (name: string) => `${name}${randomUUID().slice(0, 6)}`;

/** Each call gives the reply's body, and throws on a refusal. */
export function remote(serverUrl: string, token?: string) {
  const http = create({
    baseURL: `${serverUrl}/api`,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    proxy: false,
  });
  const sender = (method: string) => async (url: string, data?: unknown) => {
    const reply = await http.request({ method, url, data });
    if (reply.status >= 400) throw new Error(`${method} ${url}: ${JSON.stringify(reply.data)}`);
    return reply.data;
  };
  const post = sender('post');
  return {
    get: sender('get'),
    post,
    put: sender('put'),
    patch: sender('patch'),
    delete: sender('delete'),
    publish: (values: object = {}) =>
      post('/activities', {
        type: 'dive',
        title: unique('Canyon dive '),
        startAt: inDays(10),
        endAt: inDays(10.25),
        capacity: 8,
        status: 'published',
        lat: 28.4984,
        lon: 34.5207,
        placeName: 'Dahab, Egypt',
        ...values,
      }),
  };
}

export async function signUpDiver(serverUrl: string, displayName = unique('Diver')) {
  const username = unique('diver');
  const { token, user } = await remote(serverUrl).post('/auth/sign-up', {
    username,
    displayName,
    email: `${username}@example.com`,
    password: PASSWORD,
  });
  return { ...user, token, ...remote(serverUrl, token) };
}

export type RemoteDiver = Awaited<ReturnType<typeof signUpDiver>>;
