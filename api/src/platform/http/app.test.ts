import { expect, test } from 'vitest';
import { useServer } from '../../../test/server';

const server = useServer();

test('the OpenAPI description and its page come from the declared routes', async () => {
  const { body } = await server.guest.get('/openapi.json');
  expect(body.paths['/activities/{id}'].patch.security).toEqual([{ session: [] }]);
  expect((await server.guest.get('/docs/')).body).toContain('swagger-ui');
});

test('an unknown route, a bad id and broken JSON are refused in the common shape', async () => {
  for (const path of ['/nothing', '/activities/7']) {
    expect(await server.guest.get(path)).toMatchObject({
      status: 404,
      body: { error: { code: 'not_found' } },
    });
  }
  const broken = await fetch(`${server.url}/api/auth/password`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{',
  });
  expect(await broken.json()).toMatchObject({ error: { code: 'malformed_request' } });
});

test('an oversized body is refused with the limit', async () => {
  const reply = await server.guest.post('/auth/password', { email: 'x'.repeat(300_000) });
  expect(reply).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('256 KB') } },
  });
});

test('a page runs only our own scripts, and contacts no other host', async () => {
  const { headers } = await server.guest.get('/docs/');
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "script-src-attr 'none'",
      "connect-src 'self' blob: data:",
      "object-src 'none'",
    ]),
  );
});
