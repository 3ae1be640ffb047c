import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { crc32 } from 'node:zlib';
import { MAX_FILE_BYTES, thumbnailUrl } from '@dive/core/files';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { publish } from '../../test/activities';
import { fileForm, HEIC, PDF, PNG } from '../../test/files';
import { useServer, type Diver } from '../../test/server';
import { activities } from '../activities/tables';
import { materials } from '../manage/tables';
import { organizations, orgMembers } from '../organizations/tables';
import { registrationDocuments, registrations } from '../registrations/tables';
import { sitePhotos, sites } from '../sites/tables';
import { folderOf } from './disk';
import { ATTACHMENTS, removeFilesOf, sweepFiles } from './removal';
import { files } from './tables';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, writeFile: vi.fn(real.writeFile) };
});

const server = useServer({ LOG_LEVEL: 'silent' });
afterEach(() => server.setClock());

const send = (diver, bytes: Uint8Array, name?: string) =>
  diver.post('/files', fileForm(bytes, name));
const upload = async (diver: Diver, bytes = PDF) => (await send(diver, bytes)).body.id;
const statuses = (path: string, ...callers) =>
  Promise.all(callers.map(async (caller) => (await caller.get(path)).status));

async function stored(diver: Diver) {
  const folder = folderOf(server.context.config, diver.id);
  const rows = await server.db.$count(files, eq(files.ownerId, diver.id));
  return { rows, onDisk: existsSync(folder) ? readdirSync(folder).length : 0 };
}
const NOTHING = { rows: 0, onDisk: 0 };

async function register(diver: Diver, activityId: string, status, fileId?: string) {
  const [row] = await server.db
    .insert(registrations)
    .values({ activityId, userId: diver.id, status })
    .returning();
  if (fileId)
    await server.db
      .insert(registrationDocuments)
      .values({ registrationId: row.id, kind: 'medical', fileId });
  return (next) =>
    server.db.update(registrations).set({ status: next }).where(eq(registrations.id, row.id));
}

describe('uploading', () => {
  test('a photo with GPS data and a rotation flag is served upright and without them', async () => {
    const diver = await server.diver();
    const photo = await sharp({
      create: { width: 1200, height: 600, channels: 3, background: 'blue' },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Secret Name' }, IFD3: { GPSLatitude: '28/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.any(Buffer),
    });
    const { id } = (await send(diver, Buffer.concat([photo, Buffer.from('Secret trailer')]))).body;

    for (const [path, width, height] of [
      ['', 600, 1200],
      ['/thumbnail', 240, 480],
    ]) {
      const { bytes } = await diver.get(`/files/${id}${path}`);
      const facts = await sharp(bytes).metadata();
      expect(facts).toMatchObject({ width, height });
      expect([facts.exif, facts.orientation, facts.xmp]).toEqual([undefined, undefined, undefined]);
      expect(bytes.includes('Secret')).toBe(false);
    }
  });

  test.each([
    ['Certificado%20m%C3%A9dico.pdf', 'Certificado médico.pdf'],
    ['100% fit.pdf', '100_ fit.pdf'],
  ])('the name %s, as a phone or a browser sends it, stays readable', async (sent, name) => {
    expect((await send(await server.diver(), PDF, sent)).body.name).toBe(name);
  });

  test('a file is typed and named by its bytes, and served with safe headers', async () => {
    const diver = await server.diver();
    const reply = await send(diver, PDF, 'Żak <badanie>.html');
    expect(reply).toMatchObject({
      status: 201,
      body: { name: 'Żak _badanie_.pdf', mime: 'application/pdf' },
    });
    const { bytes, headers } = await diver.get(`/files/${reply.body.id}`);
    expect(bytes).toEqual(PDF);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment;.*%C5%BBak/),
      'cache-control': 'private, no-store',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining('sandbox'),
    });
    expect((await diver.get(`/files/${reply.body.id}/thumbnail`)).status).toBe(404);
  });

  test('10 MB is taken, and one byte more is not', async () => {
    const diver = await server.diver();
    expect((await send(diver, Buffer.concat([PDF], MAX_FILE_BYTES))).status).toBe(201);
    const over = await send(diver, Buffer.concat([PDF], MAX_FILE_BYTES + 1));
    expect([over.status, over.body.error.message]).toEqual([
      413,
      'This file is larger than 10 MB.',
    ]);
  });

  const bomb = Buffer.from(PNG);
  bomb.writeUInt32BE(50_000, 16);
  bomb.writeUInt32BE(50_000, 20);
  bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29);

  test.each([
    ['HEIC bytes', HEIC, 415, 'file_is_heic'],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, 'file_type_refused'],
    ['nothing', Buffer.alloc(0), 422, 'file_empty'],
    ['half a photo', PNG.subarray(0, 46), 422, 'file_damaged'],
    ['a pixel bomb', bomb, 422, 'file_too_many_pixels'],
  ])('%s named card.jpg: refused with the reason', async (_, bytes, status, code) => {
    const diver = await server.diver();
    expect(await send(diver, bytes, 'card.jpg')).toMatchObject({
      status,
      body: { error: { code } },
    });
    expect(await stored(diver)).toEqual(NOTHING);
  });

  test('a guest, and a body that is no form, are refused', async () => {
    const diver = await server.diver();
    expect((await send(server.guest, PDF)).status).toBe(401);
    expect((await diver.post('/files', { file: 'x' })).body.error.code).toBe('file_missing');
    const noBoundary = await diver.send(
      'POST',
      '/files',
      {},
      { 'content-type': 'multipart/form-data' },
    );
    expect(noBoundary.status).toBe(422);
  });

  test('a broken-off upload leaves nothing', async () => {
    const diver = await server.diver();
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.end(
      `POST /api/files HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${diver.token}\r\n` +
        'Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 99999\r\n\r\n' +
        `--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${PDF}`,
    );
    await once(socket.resume(), 'close');
    await upload(diver);
    expect(await stored(diver)).toEqual({ rows: 1, onDisk: 1 });
  });

  test('a full disk is told, and leaves no half file', async () => {
    const diver = await server.diver();
    vi.mocked(writeFile).mockImplementationOnce(async (path) => {
      await writeFile(path, 'half');
      throw Object.assign(new Error('full'), { code: 'ENOSPC' });
    });
    expect(await send(diver, PNG)).toMatchObject({
      status: 507,
      body: { error: { code: 'file_store_full' } },
    });
    expect(await stored(diver)).toEqual(NOTHING);
  });
});

describe('access', () => {
  test('a file is its owner’s alone, even on a public card or document', async () => {
    const [owner, other] = [await server.diver(), await server.diver()];
    const fileId = await upload(owner, PNG);
    await owner.post('/me/documents', { kind: 'medical', fileId, public: true });
    await owner.post('/me/certifications', {
      agency: 'SSI',
      level: 'OW',
      cardFileId: fileId,
      public: true,
    });
    for (const path of ['', '/thumbnail', '/info']) {
      expect(await statuses(`/files/${fileId}${path}`, owner, other, server.guest)).toEqual([
        200, 403, 401,
      ]);
    }
    const thefts = [
      other.post('/me/documents', { kind: 'medical', fileId }),
      other.post('/me/certifications', { agency: 'SSI', level: 'OW', cardFileId: fileId }),
      other.patch('/me', { avatarFileId: fileId }),
    ];
    for (const theft of thefts) expect((await theft).body.error.code).toBe('file_not_yours');
  });

  test('avatars, logos and site photos are public, and survive the sweep that takes the rest', async () => {
    const owner = await server.diver();
    const [avatar, logo, photo, loose] = await Promise.all(
      [1, 2, 3, 4].map(() => upload(owner, PNG)),
    );
    await owner.patch('/me', { avatarFileId: avatar });
    await server.db.insert(organizations).values({ name: 'Club', logoUrl: thumbnailUrl(logo) });
    const [site] = await server.db
      .insert(sites)
      .values({ name: 'Reef', searchText: 'reef', lat: 1, lon: 1 })
      .returning();
    await server.db.insert(sitePhotos).values({ siteId: site.id, userId: owner.id, fileId: photo });

    await sweepFiles(server.context);
    expect(await statuses(`/files/${loose}`, owner)).toEqual([200]);
    server.setClock(server.inDays(1.1));
    await sweepFiles(server.context);
    expect(await statuses(`/files/${loose}`, owner)).toEqual([404]);
    expect(await stored(owner)).toEqual({ rows: 3, onDisk: 6 });
    for (const id of [avatar, logo, photo]) {
      expect(await statuses(`/files/${id}/thumbnail`, server.guest)).toEqual([200]);
    }

    await removeFilesOf(server.context, owner.id);
    expect(await stored(owner)).toEqual(NOTHING);
    expect(
      await server.db.$count(organizations, eq(organizations.logoUrl, thumbnailUrl(logo))),
    ).toBe(0);
  });

  test('an organizer reads a document until cancellation, rejection or 30 days after', async () => {
    const [organizer, diver, peer] = [
      await server.diver(),
      await server.diver(),
      await server.diver(),
    ];
    const activity = await publish(server, organizer);
    const fileId = await upload(diver);
    const path = `/files/${fileId}`;
    const setStatus = await register(diver, activity.id, 'pending', fileId);
    await register(peer, activity.id, 'confirmed');

    const expected = {
      pending: 200,
      waitlisted: 200,
      cancelled: 403,
      rejected: 403,
      confirmed: 200,
    };
    for (const [status, answer] of Object.entries(expected)) {
      await setStatus(status);
      expect(await statuses(path, organizer, peer), status).toEqual([answer, 403]);
    }
    server.setClock(server.inDays(40));
    expect(await statuses(path, organizer)).toEqual([200]);
    server.setClock(server.inDays(1));
    expect(await statuses(path, organizer, diver)).toEqual([403, 200]);
    server.setClock();
    await server.db
      .update(activities)
      .set({ status: 'cancelled' })
      .where(eq(activities.id, activity.id));
    expect(await statuses(path, organizer)).toEqual([403]);
  });

  test('an organization’s files follow the current role; materials are for the confirmed', async () => {
    const [boss, editor, going, waiting] = await Promise.all(
      [1, 2, 3, 4].map(() => server.diver()),
    );
    const [{ id: orgId }] = await server.db
      .insert(organizations)
      .values({ name: 'Club' })
      .returning();
    await server.db.insert(orgMembers).values([
      { orgId, userId: boss.id, role: 'owner' },
      { orgId, userId: editor.id, role: 'editor' },
    ]);
    const activity = await publish(server, editor, { orgId });
    const [medical, briefing] = [await upload(going), await upload(boss)];
    await register(going, activity.id, 'confirmed', medical);
    await register(waiting, activity.id, 'pending');
    await server.db
      .insert(materials)
      .values({ activityId: activity.id, fileId: briefing, title: 'Briefing' });

    expect(await statuses(`/files/${briefing}`, editor, going, waiting, server.guest)).toEqual([
      200, 200, 403, 401,
    ]);
    expect(await statuses(`/files/${medical}`, boss, editor)).toEqual([200, 200]);
    await server.db
      .update(orgMembers)
      .set({ role: 'member' })
      .where(eq(orgMembers.userId, editor.id));
    expect(await statuses(`/files/${medical}`, boss, editor)).toEqual([200, 403]);
    expect(await statuses(`/files/${briefing}`, editor)).toEqual([403]);
  });
});

describe('removal', () => {
  test('a deleted document takes its file along, unless a registration holds it', async () => {
    const [organizer, diver] = [await server.diver(), await server.diver()];
    const [attached, alone] = [await upload(diver), await upload(diver)];
    await register(diver, (await publish(server, organizer)).id, 'confirmed', attached);
    for (const fileId of [attached, alone]) {
      const document = await diver.post('/me/documents', { kind: 'medical', fileId });
      expect((await diver.delete(`/me/documents/${document.body.id}`)).status).toBe(204);
    }
    expect(await statuses(`/files/${attached}`, organizer)).toEqual([200]);
    expect(await stored(diver)).toEqual({ rows: 1, onDisk: 1 });
  });

  test('attaching during a sweep either keeps the file or is refused', async () => {
    const diver = await server.diver();
    const ids = await Promise.all(Array.from({ length: 20 }, () => upload(diver)));
    server.setClock(server.inDays(2));
    const replies = ids.map((fileId) => diver.post('/me/documents', { kind: 'other', fileId }));
    await replies[0];
    await sweepFiles(server.context);
    for (const [index, { status }] of (await Promise.all(replies)).entries()) {
      const [read] = await statuses(`/files/${ids[index]}`, diver);
      expect([
        [201, 200],
        [403, 404],
      ]).toContainEqual([status, read]);
    }
  });

  test('the sweep knows every column that refers to a file', async () => {
    const { rows } = await server.db.execute(
      sql`select 1 from pg_constraint where contype = 'f' and confrelid = 'files'::regclass`,
    );
    expect(ATTACHMENTS).toHaveLength(rows.length);
  });
});
