import { describe, expect, test } from 'vitest';
import { activityInput, publish } from '../../test/activities';
import { fileForm, PDF, PNG } from '../../test/files';
import { block } from '../../test/friends';
import { appoint, found } from '../../test/organizations';
import { divers, register } from '../../test/registrations';
import { itemsOf, refusal } from '../../test/replies';
import { useServer, type Diver } from '../../test/server';
import { connect } from '../../test/socket';
import { leaveOrganizations } from '.';

const server = useServer();

describe('organizations', () => {
  test('one is found without accents, with a public logo and representatives but private members', async () => {
    const [owner, member] = await divers(server, 2);
    const upload = async (bytes: Buffer) => (await owner.post('/files', fileForm(bytes))).body.id;
    const bad = await owner.post('/organizations', { name: 'X', logoFileId: await upload(PDF) });
    expect(Object.keys(bad.body.error.fields)).toEqual(['logoFileId']);
    expect((await owner.post('/organizations', { name: '  ' })).status).toBe(422);

    const place = { name: 'Łeba, Poland', lat: 54.76, lon: 17.55 };
    const club = await found(owner, { name: 'Klub Żabka', place, logoFileId: await upload(PNG) });
    expect(await itemsOf(server.guest, '/organizations?q=leba+ZABKA')).toMatchObject([
      { id: club.id },
    ]);
    expect(await itemsOf(server.guest, '/organizations?q=%25')).toEqual([]);
    expect((await fetch(server.url + club.logoUrl)).status).toBe(200);

    expect(await member.get(`${club.path}/members`)).toMatchObject(refusal(403, 'members_only'));
    await member.post(`${club.path}/members`);
    expect((await owner.post(`${club.path}/members`)).body).toMatchObject({
      role: 'owner',
      memberCount: 2,
    });
    expect(await itemsOf(member, `${club.path}/members`)).toHaveLength(2);
    expect(await itemsOf(server.guest, `${club.path}/representatives`)).toMatchObject([
      { id: owner.id },
    ]);

    expect((await member.patch(club.path, { name: 'Mine' })).status).toBe(403);
    const edited = await owner.patch(club.path, { logoFileId: null });
    expect(edited.body).toMatchObject({ name: 'Klub Żabka', placeName: place.name, logoUrl: null });
    expect((await fetch(server.url + club.logoUrl)).status).toBe(404);
  });

  test('a role comes only by accepting, and an invitation ends with its sender’s ownership', async () => {
    const [owner, second, guide, blocker] = await divers(server, 4);
    const club = await found(owner);
    await appoint(club, owner, second, 'owner');
    await guide.post(`${club.path}/members`);
    expect(await owner.patch(`${club.path}/members/${guide.id}`, { role: 'editor' })).toMatchObject(
      refusal(409, 'invite_first'),
    );

    await block(blocker, second);
    const invite = (username: string) => second.post(`${club.path}/invitations`, { username });
    for (const username of ['nobody', blocker.username, owner.username])
      expect(Object.keys((await invite(username)).body.error.fields)).toEqual(['username']);
    await invite(`@${guide.username.toUpperCase()}`);
    expect(await itemsOf(guide, '/me/organizations')).toMatchObject([
      { role: 'member', invitedAs: 'editor' },
    ]);
    expect(await itemsOf(guide, '/me/organizations?represented=true')).toEqual([]);
    expect(await itemsOf(guide, '/notifications')).toMatchObject([
      { kind: 'organization_invitation' },
    ]);

    await owner.delete(`${club.path}/members/${second.id}`);
    expect(await guide.post(`${club.path}/invitations/accept`)).toMatchObject(
      refusal(404, 'no_invitation'),
    );
    expect(await itemsOf(guide, '/notifications')).toEqual([]);
  });

  test('a block ends an open invitation', async () => {
    const [owner, guide] = await divers(server, 2);
    const club = await found(owner);
    await owner.post(`${club.path}/invitations`, { username: guide.username });
    await block(guide, owner);
    expect(await itemsOf(guide, '/me/organizations')).toEqual([]);
    expect(await itemsOf(owner, `${club.path}/invitations`)).toEqual([]);
  });

  test('an owner’s socket hears of each change to the team, whoever makes it', async () => {
    const [owner, guide, blocker, leaver] = await divers(server, 4);
    const club = await found(owner);
    const live = await connect(server.url, owner);
    const invite = ({ username }: Diver) => owner.post(`${club.path}/invitations`, { username });
    for (const change of [
      () => invite(guide),
      () => guide.delete(`${club.path}/invitations/${guide.id}`),
      () => invite(guide),
      () => guide.post(`${club.path}/invitations/accept`),
      () => guide.delete(`${club.path}/members/${guide.id}`),
      () => invite(blocker),
      () => block(blocker, owner),
      () => invite(leaver),
      () => server.db.transaction((tx) => leaveOrganizations(tx, leaver.id)),
    ]) {
      await change();
      expect(await live.next('team')).toEqual({ type: 'team', orgId: club.id });
    }
    live.socket.close();
  });

  test('of two owners who go at the same moment, in any way, one stays', async () => {
    type Going = (path: string, me: Diver, other: Diver) => Promise<unknown>;
    const ways: Going[] = [
      (path, me) => me.patch(`${path}/members/${me.id}`, { role: 'editor' }),
      (path, me) => me.delete(`${path}/members/${me.id}`),
      (path, me, other) => me.delete(`${path}/members/${other.id}`),
      (_, me) =>
        server.db
          .transaction((tx) => leaveOrganizations(tx, me.id))
          .catch((error) => expect(error.code).toBe('sole_owner')),
    ];
    for (const [first, second] of ways.flatMap((one) => ways.map((other) => [one, other]))) {
      const [a, b] = await divers(server, 2);
      const club = await found(a);
      await appoint(club, a, b, 'owner');
      await Promise.all([first(club.path, a, b), second(club.path, b, a)]);
      const team = await itemsOf(server.guest, `${club.path}/representatives`);
      expect(team.filter(({ role }) => role === 'owner')).toHaveLength(1);
    }
  });

  test('a removed editor loses their own activity, also when the organization is deleted', async () => {
    const [owner, editor, diver] = await divers(server, 3);
    const club = await found(owner);
    await appoint(club, owner, editor, 'editor');
    const activity = await publish(server, editor, { orgId: club.id });
    const path = `/activities/${activity.id}`;
    await register(diver, activity);
    expect(await itemsOf(server.guest, `${club.path}/activities`)).toMatchObject([
      { organizer: { name: club.name } },
    ]);
    expect(await editor.patch(path, { orgId: null })).toMatchObject(
      refusal(403, 'owner_moves_activity'),
    );

    await owner.delete(`${club.path}/members/${editor.id}`);
    expect((await editor.get(`${path}/participants.csv`)).status).toBe(403);
    expect(
      (await editor.post('/activities', activityInput(server, { orgId: club.id }))).status,
    ).toBe(403);

    expect(await owner.delete(club.path)).toMatchObject(refusal(409, 'has_upcoming_activities'));
    await owner.patch(path, { status: 'cancelled' });
    expect((await owner.delete(club.path)).status).toBe(204);
    expect((await editor.get(`${path}/registrations`)).status).toBe(403);
    expect((await diver.get(path)).body).toMatchObject({ status: 'cancelled', organizer: null });
  });
});
