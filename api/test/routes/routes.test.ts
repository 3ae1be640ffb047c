import { crc32, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { foldChanges } from '../../src/discover/tallies';
import { publish } from '../activities';
import { fileForm, PNG } from '../files';
import { onPostgres, useServer } from '../server';
import { foundClub, PRIVATE, ROLES, type Club, type Role } from './club';
import {
  anyJson,
  edgesOf,
  FORGED_CURSORS,
  withoutNull,
  WRONG_IN_ADDRESS,
  WRONG_JSON,
  type Schema,
} from './hostile';
import { takeSnapshot } from './snapshot';
import { expectedOf, TABLE, type Row } from './table';

interface Operation {
  parameters?: { in: string; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const server = useServer({ PUBLIC_URL: 'https://dive.example.org' });
let club: Club;
let restore: Awaited<ReturnType<typeof takeSnapshot>>;
/** Every declared route, by `routeOf`. */
const declared = new Map<string, Operation>();

const routeOf = (call: string) => call.replace(/\?.*/, '').replace(/:\w+|\{\w+\}/g, ':');

beforeAll(async () => {
  club = await foundClub(server);
  restore = await takeSnapshot(server);
  for (const [path, operations] of Object.entries(
    (await server.guest.get('/openapi.json')).body.paths,
  ))
    for (const [method, operation] of Object.entries(operations))
      declared.set(routeOf(`${method.toUpperCase()} ${path}`), operation);
});

const json = (text: string | Buffer) => new Blob([text], { type: 'application/json' });

/** Makes a call with its names filled in, and then undoes whatever it stored. */
async function send(role: Role, call: string, body?: object | string) {
  const caller = club.cast[role];
  const names = { ...club.names, myPhoto: caller.photo, myEmail: caller.email };
  const named = (name: string) => names[name] ?? name;
  const [method, path] = call.replace(/(?<=[/=]):(\w+)/g, (_, name) => named(name)).split(' ');
  const filled = (text: string) =>
    json(text.replace(/":([a-z]\w*)"(?=[,}\]])/gi, (_, name) => `"${named(name)}"`));
  const sent =
    !body || body instanceof FormData
      ? body
      : filled(typeof body === 'string' ? body : JSON.stringify(body));
  const reply = await caller.send(method, path, sent);
  if (method !== 'GET' && reply.status < 400) await restore({ files: method === 'DELETE' });
  return reply;
}

describe('access', () => {
  test('every route has a row, and every row a route', () => {
    expect(new Set(TABLE.map(([call]) => routeOf(call)))).toEqual(new Set(declared.keys()));
  });

  test.each(TABLE.map((row) => [row[0], row] as const))('%s', async (call, row) => {
    const outcomes = {};
    for (const role of ROLES) {
      const { status, bytes } = await send(role, call, row[2]);
      outcomes[role] = status < 300 ? 'allowed' : status;
      if (role === 'confirmed') continue;
      for (const value of Object.values(PRIVATE)) expect(String(bytes), role).not.toContain(value);
    }
    expect(outcomes).toEqual(expectedOf(row));
  });
});

interface Attempt {
  call: string;
  body?: object | string;
  isWrong?: boolean;
}

const tried = new Set<string>();

/** All of them for a new kind of field, and a seeded few for one that was met before. */
function pick<Value>(values: Value[], kind: unknown, seed: number) {
  const key = JSON.stringify(kind);
  const isNew = !tried.has(key);
  tried.add(key);
  return isNew ? values : fc.sample(fc.constantFrom(...values), { seed, numRuns: 2 });
}

function* addressAttempts([call, , body]: Row, { parameters = [] }: Operation): Generator<Attempt> {
  const [path, query = ''] = call.split('?');
  for (const { 0: name, index } of path.matchAll(/:\w+/g))
    for (const wrong of pick(WRONG_IN_ADDRESS, name, crc32(call)))
      yield { call: call.slice(0, index) + wrong + call.slice(index + name.length), body };

  for (const { name, schema } of parameters.filter((one) => one.in === 'query')) {
    const others = query.split('&').filter((pair) => !pair.startsWith(`${name}=`));
    const values = [
      ...pick(WRONG_IN_ADDRESS, [name, schema], crc32(call)),
      ...(name === 'cursor'
        ? FORGED_CURSORS
        : edgesOf(schema).map((edge) => encodeURIComponent(String(edge)))),
      `1&${name}=2`,
    ];
    for (const value of values)
      yield { call: `${path}?${[...others, `${name}=${value}`].join('&')}`, body };
  }
}

/** Each field, at any depth that the valid body reaches, with that body around a hole for it. */
function* fieldsOf(schema: Schema, valid: object): Generator<[string, Schema, object]> {
  for (const [name, field] of Object.entries(schema.properties ?? {})) {
    yield [name, field, { ...valid, [name]: 'HOLE' }];
    const { items, ...inner } = withoutNull(field);
    if (!valid[name]) continue;
    for (const [key, nested, around] of fieldsOf(
      items ?? inner,
      items ? valid[name][0] : valid[name],
    ))
      yield [key, nested, { ...valid, [name]: items ? [around] : around }];
  }
}

function* bodyAttempts([call, , valid = {}]: Row, { requestBody }: Operation): Generator<Attempt> {
  if (!requestBody) return;
  const seed = crc32(call);
  for (const body of ['{', '[]', 'null', `"${'x'.repeat(300_000)}"`])
    yield { call, body, isWrong: true };

  const schema = requestBody.content['application/json']?.schema ?? {};
  for (const [name, field, around] of fieldsOf(withoutNull(schema), valid)) {
    const holding = (text: string) => JSON.stringify(around).replace('"HOLE"', () => text);
    // A password is hashed, never stored, and so may hold any character.
    const isWrong = !/password/i.test(name);
    for (const wrong of pick(WRONG_JSON, field, seed))
      yield { call, body: holding(wrong), isWrong };
    const edges = [null, ...edgesOf(field)].map((edge) => JSON.stringify(edge ?? null));
    for (const text of [...edges, ...anyJson(seed + crc32(name), 2)])
      yield { call, body: holding(text) };
  }
}

describe('bad input', () => {
  const firstRows = TABLE.filter(
    ([call], at) => at === TABLE.findIndex(([other]) => routeOf(other) === routeOf(call)),
  );

  test.each(firstRows.map((row) => [row[0], row] as const))('%s', async (_, row) => {
    const expected = expectedOf(row);
    const role = ROLES.find((one) => one !== 'guest' && expected[one] === 'allowed') ?? 'stranger';
    const operation = declared.get(routeOf(row[0]));
    const faults = [];
    for (const { call, body, isWrong } of [
      ...addressAttempts(row, operation),
      ...bodyAttempts(row, operation),
    ]) {
      const { status, body: reply } = await send(role, call, body);
      const hasReason = status < 500 && /\w \w/.test(reply.error?.message ?? '');
      if (status < 400 ? isWrong : !hasReason)
        faults.push(`${status} ${call} ${body}`.slice(0, 300));
    }
    expect(faults).toEqual([]);
  });

  test('an image or a body that unpacks to gigabytes is refused unopened', async () => {
    const vast = Buffer.from(PNG);
    for (const offset of [16, 20]) vast.writeUInt32BE(50_000, offset);
    vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
    const packed = Buffer.concat(Array(1000).fill(gzipSync(Buffer.alloc(2_000_000, ' '))));
    const { stranger } = club.cast;

    expect((await stranger.post('/files', fileForm(vast))).body.error.code).toBe(
      'file_too_many_pixels',
    );
    expect(
      (await stranger.send('PATCH', '/me', json(packed), { 'content-encoding': 'gzip' })).status,
    ).toBe(413);
  });

  test('an upload’s form cannot build a huge array', async () => {
    const form = fileForm(PNG);
    form.append('a[999999999]', '');

    expect((await club.cast.stranger.post('/files', form)).status).toBe(422);
  });

  test.runIf(onPostgres)('a write to a record that is deleted meanwhile is a 404', async () => {
    const { stranger } = club.cast;
    const { id } = (await stranger.post('/sites', { name: 'Gone', lat: 1, lon: 1 })).body;
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    const { reply } = await server.db.transaction(async (tx) => {
      await tx.execute(sql`delete from sites where id = ${id}`);
      const reply = stranger.post(`/sites/${id}/conditions`, { note: 'Calm' });
      await vi.waitUntil(async () => (await server.db.execute(waiting)).rows.length, 30_000);
      return { reply };
    });
    expect((await reply).status).toBe(404);
  });

  test('a body is read whatever type it declares', async () => {
    const asForm = (text: string) =>
      new Blob([text], { type: 'application/x-www-form-urlencoded' });
    const { stranger } = club.cast;

    expect((await stranger.patch('/me', asForm('{"bio":"Wrecks"}'))).body.bio).toBe('Wrecks');
    expect((await stranger.patch('/me', asForm('bio=Reefs'))).status).toBe(400);
  });

  test('a position next to zero, once stored, fails nobody’s search', async () => {
    const { id } = await publish(server, club.cast.stranger, { lat: 5e-324, lon: 1e-200 });
    await foldChanges(server.db);

    const { body } = await server.guest.get('/activities?near=0,0&radiusKm=5&sort=nearest');
    expect(body.items).toMatchObject([{ id, lat: 0, lon: 0 }]);
  });
});
