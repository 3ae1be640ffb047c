import axios from 'axios';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createClient } from '../../test/client';
import { startMailbox } from '../../test/mail';
import { PASSWORD } from '../../test/remote';
import { refusal } from '../../test/replies';
import { useServer } from '../../test/server';
import { startLocalIssuer } from '../demo/issuer';
import { readConfig } from '../platform/config';
import { linkDelivery } from './links';
import { proofs } from './tables';

const [mailbox, issuer] = await Promise.all([startMailbox(), startLocalIssuer()]);
const server = useServer({
  PUBLIC_URL: 'https://dive.example.org',
  LOG_LEVEL: 'silent',
  ...mailbox.settings,
  ...issuer.settings,
});
const { guest } = server;
afterAll(() => Promise.all([mailbox.stop(), issuer.stop()]));
afterEach(() => server.setClock());

const as = (token: string) => createClient(() => server.url, token);
const open = (code: string, answers = {}, client = guest) =>
  client.post('/auth/email-link', { code, ...answers });
const withPassword = (email: string, password = PASSWORD) =>
  guest.post('/auth/password', { email, password });
const inMinutes = (minutes: number) => server.setClock(server.inDays(minutes / 1440));

async function codeFor(email: string) {
  expect((await guest.post('/auth/email-link', { email })).status).toBe(200);
  return (await mailbox.take(email)).code;
}

async function signUp(username: string) {
  const email = `${username}@example.com`;
  const account = { email, password: PASSWORD, username, displayName: username };
  const { token, user } = (await guest.post('/auth/sign-up', account)).body;
  return { ...user, ...as(token), confirmation: await mailbox.take(email) };
}

describe('an e-mail link', () => {
  test('is built from PUBLIC_URL, is in no reply or row, and tells nothing of the address', async () => {
    await server.diver({ email: 'known@example.com' });
    const ask = (email: string) =>
      axios.post(
        `${server.url}/api/auth/email-link`,
        { email },
        { headers: { host: 'other.example', 'accept-language': 'es' }, proxy: false },
      );
    const replies = [await ask('known@example.com'), await ask(' Unknown@Example.com')];
    expect(replies.map(({ data }) => data)).toEqual(Array(2).fill({ expiresInMinutes: 15 }));
    const { link, code, text } = await mailbox.take('unknown@example.com');
    expect(link).toBe(`https://dive.example.org/sign-in?code=${code}`);
    expect(text).toContain('iniciar sesión');
    expect(JSON.stringify(await server.db.select().from(proofs))).not.toContain(code);
  });

  test('starts an account, works once even in a race, and is taken pasted whole', async () => {
    const code = await codeFor('newcomer@example.com');
    const replies = await Promise.all([open(code), open(code), open(code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    const { user } = replies.find(({ status }) => status === 200).body;
    expect(user.email).toBe('newcomer@example.com');
    expect(user.username + user.displayName).not.toContain('newcomer');

    const next = await codeFor('newcomer@example.com');
    const pasted = ` <https://dive.example.org/sign-in?code=${next.slice(0, 9)}\n${next.slice(9)}>`;
    expect((await open(pasted)).body.user.id).toBe(user.id);
  });

  test('lasts 15 minutes', async () => {
    const [first, second] = [await codeFor('slow@example.com'), await codeFor('slow@example.com')];
    inMinutes(14);
    expect((await open(first)).status).toBe(200);
    inMinutes(1);
    expect(await open(second)).toMatchObject(refusal(401, 'link_invalid'));
  });

  test('is limited for one mailbox, and says when it could not be sent', async () => {
    const ask = (email?: string) => guest.post('/auth/email-link', { email });
    const replies = await Promise.all(Array.from({ length: 6 }, () => ask('often@example.com')));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
    expect(await ask('bounce@example.com')).toMatchObject(refusal(424, 'mail_failed'));
    expect((await ask()).body.error.fields).toEqual({ email: 'This is required.' });
  });

  test.each([
    [{}, 'console'],
    [{ HOST: '0.0.0.0' }, null],
    [{ PUBLIC_URL: 'https://dive.example.org' }, null],
    [{ HOST: '0.0.0.0', ...mailbox.settings }, null],
    [{ HOST: '::1', ...mailbox.settings }, 'mail'],
  ])('goes where the settings allow (%#)', (settings, delivery) => {
    expect(linkDelivery(readConfig(settings))).toBe(delivery);
  });

  test('lets a newcomer choose names, and stays good while one is taken', async () => {
    await server.diver({ username: 'taken' });
    const code = await codeFor('named@example.com');
    expect(await open(code, { ask: true })).toMatchObject(refusal(409, 'account_needed'));
    expect(await open(code, { username: 'taken' })).toMatchObject(refusal(409, 'username_taken'));
    const names = { username: 'free', displayName: 'Free Diver' };
    expect((await open(code, { ask: true, ...names })).body.user).toMatchObject(names);
  });
});

describe('an unproven address', () => {
  test('is confirmed with a live session, and from then on a link is enough', async () => {
    const mia = await signUp('mia');
    expect((await mia.get('/me/account')).body.emailVerified).toBe(false);
    expect((await open(mia.confirmation.code, {}, mia)).body.user.id).toBe(mia.id);
    expect((await mia.get('/me/account')).body.emailVerified).toBe(true);
    expect((await open(await codeFor(mia.email))).body.user.id).toBe(mia.id);
  });

  test('is confirmed with the password, which cannot be guessed at length', async () => {
    const jo = await signUp('jo');
    const guess = () => open(jo.confirmation.code, { password: 'guess' });
    const guesses = await Promise.all(Array.from({ length: 11 }, guess));
    expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429]);

    const code = await codeFor(jo.email);
    expect(await open(code, { ask: true })).toMatchObject(refusal(409, 'address_unproven'));
    expect((await open(code, { password: PASSWORD })).body.user.id).toBe(jo.id);
  });

  test("otherwise starts a new account, also beside a stranger's session", async () => {
    const kai = await signUp('kai');
    const { user } = (await open(kai.confirmation.code, {}, await server.diver())).body;
    expect(user.id).not.toBe(kai.id);
    expect(user.email).toBe(kai.email);
    expect((await withPassword(kai.email)).status).toBe(401);
    expect((await withPassword('kai')).body.user).toMatchObject({ id: kai.id, email: null });
  });

  test("cannot end the links of the address's owner", async () => {
    const squatter = await signUp('ana');
    const code = await codeFor(squatter.email);
    await squatter.put('/me/password', { currentPassword: PASSWORD, password: 'battery staple' });
    expect((await squatter.delete('/me')).status).toBe(204);
    expect((await open(code)).body.user.email).toBe(squatter.email);
  });

  test('or a lost one is replaced, given the password, until one is confirmed', async () => {
    const noa = await signUp('noa');
    await open(noa.confirmation.code);
    const give = (email: string, currentPassword = PASSWORD) =>
      noa.put('/me/email', { email, currentPassword });
    expect(await give('noa@example.org', '')).toMatchObject(refusal(403, 'wrong_current_password'));
    expect(await give(noa.email)).toMatchObject(refusal(409, 'address_in_use'));
    expect((await give('noa@exmaple.org')).status).toBe(204);
    expect((await give(' Noa@Example.org')).status).toBe(204);
    expect((await noa.get('/me/account')).body.emailVerified).toBe(false);
    expect((await open(await codeFor('noa@example.org'), {}, noa)).body.user.id).toBe(noa.id);
    expect(await give('other@example.org')).toMatchObject(refusal(409, 'address_confirmed'));
  });
});

describe('OAuth', () => {
  async function authorize(claims: Record<string, unknown>) {
    issuer.claims = claims;
    const { authorizationEndpoint, clientId } = (await guest.get('/auth/oauth')).body;
    const [codeVerifier, redirectUri] = [randomPKCECodeVerifier(), 'divecommunity://oauth'];
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      code_challenge: await calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const { headers } = await fetch(`${authorizationEndpoint}?${query}`, { redirect: 'manual' });
    const code = new URL(headers.get('location')).searchParams.get('code');
    return (more = {}) => guest.post('/auth/oauth', { code, codeVerifier, redirectUri, ...more });
  }

  test('knows a diver by subject, needs the verifier, and takes a code once', async () => {
    const finish = await authorize({ sub: '1', email: 'Noor@example.com', email_verified: true });
    const { user } = (await finish()).body;
    expect(user.email).toBe('noor@example.com');
    expect(await finish()).toMatchObject(refusal(401, 'oauth_refused'));
    expect((await (await authorize({ sub: '1' }))()).body.user.id).toBe(user.id);

    const withoutVerifier = await authorize({ sub: '1' });
    expect((await withoutVerifier({ codeVerifier: randomPKCECodeVerifier() })).status).toBe(401);
    expect((await (await authorize({ sub: '1', aud: 'another app' }))()).status).toBe(401);
  });

  test('ignores an address that the issuer has not verified', async () => {
    const { email, id } = await server.diver({ emailVerifiedAt: server.inDays(0) });
    const { user } = (await (await authorize({ sub: '2', email, email_verified: false }))()).body;
    expect(user.email).toBeNull();
    expect(
      (await (await authorize({ sub: '3', email, email_verified: true }))()).body.user.id,
    ).toBe(id);
  });

  test('asks before it takes an unproven address', async () => {
    const lee = await signUp('lee');
    const finish = await authorize({ sub: '4', email: lee.email, email_verified: true });
    expect(await finish({ ask: true })).toMatchObject(refusal(409, 'address_unproven'));
    expect((await finish({ ask: true, password: PASSWORD })).body.user.id).toBe(lee.id);
  });

  test('needs https off this computer', () => {
    const settings = { OIDC_ISSUER: 'http://login.example.org', OIDC_CLIENT_ID: 'dive' };
    expect(() => readConfig(settings)).toThrow('OIDC_ISSUER must use https');
  });
});

describe('a password change', () => {
  test('needs the current password, and ends other sessions and unused links', async () => {
    const sam = await signUp('sam');
    await open(sam.confirmation.code, {}, sam);
    const unused = await codeFor(sam.email);
    const elsewhere = as((await withPassword('sam')).body.token);
    const change = (currentPassword?: string) =>
      sam.put('/me/password', { currentPassword, password: 'battery staple' });
    expect(await change()).toMatchObject(refusal(403, 'wrong_current_password'));
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await sam.get('/me')).status).toBe(200);
    expect((await elsewhere.get('/me')).status).toBe(401);
    expect((await open(unused)).status).toBe(401);
    expect((await withPassword('sam')).status).toBe(401);

    const again = as((await withPassword('sam', 'battery staple')).body.token);
    expect((await again.post('/auth/sign-out-everywhere')).status).toBe(204);
    for (const client of [sam, again]) expect((await client.get('/me')).status).toBe(401);
  });

  test('needs none for 15 minutes after a link', async () => {
    const ines = await signUp('ines');
    await open(ines.confirmation.code, {}, ines);
    const byLink = async () => as((await open(await codeFor(ines.email))).body.token);
    const change = { password: 'battery staple' };
    const late = await byLink();
    inMinutes(15);
    expect((await late.put('/me/password', change)).status).toBe(403);
    expect((await (await byLink()).put('/me/password', change)).status).toBe(204);
    expect((await withPassword(ines.email, change.password)).status).toBe(200);
  });
});
