import { once } from 'node:events';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { connect } from 'node:net';
import { crc32 } from 'node:zlib';
import { MAX_FILE_BYTES } from '@dive/core/files';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { fileForm, HEIC, PDF, PNG, upload } from '../../test/files';
import { useServer } from '../../test/server';
import { NOTHING, stored } from '../../test/uploads';

const server = useServer({ LOG_LEVEL: 'silent' });

const send = (diver, bytes: Uint8Array, name?: string) =>
  diver.post('/files', fileForm(bytes, name));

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
    expect(await stored(server, diver)).toEqual(NOTHING);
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
    expect(await stored(server, diver)).toEqual({ rows: 1, onDisk: 1 });
  });

  test('a full disk is told, and leaves no half file', async () => {
    const diver = await server.diver();
    const writeFile = vi.spyOn(fs, 'writeFile').mockImplementationOnce(async (path) => {
      await fs.writeFile(path, 'half');
      throw Object.assign(new Error('full'), { code: 'ENOSPC' });
    });
    syncBuiltinESMExports();
    onTestFinished(() => {
      writeFile.mockRestore();
      syncBuiltinESMExports();
    });
    expect(await send(diver, PNG)).toMatchObject({
      status: 507,
      body: { error: { code: 'file_store_full' } },
    });
    expect(await stored(server, diver)).toEqual(NOTHING);
  });
});
