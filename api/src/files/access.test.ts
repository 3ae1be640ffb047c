import { thumbnailUrl } from '@dive/core/files';
import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { publish } from '../../test/activities';
import { PNG, upload } from '../../test/files';
import { useServer, type Diver } from '../../test/server';
import { NOTHING, stored } from '../../test/uploads';
import { activities } from '../activities/tables';
import { materials } from '../manage/tables';
import { organizations, orgMembers } from '../organizations/tables';
import { registrationDocuments, registrations } from '../registrations/tables';
import { sitePhotos, sites } from '../sites/tables';
import { ATTACHMENTS, removeFilesOf, sweepFiles } from './removal';

const server = useServer();
afterEach(() => server.setClock());

const statuses = (path: string, ...callers) =>
  Promise.all(callers.map(async (caller) => (await caller.get(path)).status));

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
    expect(await stored(server, owner)).toEqual({ rows: 3, onDisk: 6 });
    for (const id of [avatar, logo, photo]) {
      expect(await statuses(`/files/${id}/thumbnail`, server.guest)).toEqual([200]);
    }

    await removeFilesOf(server.context, owner.id);
    expect(await stored(server, owner)).toEqual(NOTHING);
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
    expect(await stored(server, diver)).toEqual({ rows: 1, onDisk: 1 });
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
