// The built commands, beside a running server.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../../test/client';
import { PNG, upload } from '../../test/files';
import { runCommand, serveProcess } from '../../test/process';
import { PASSWORD, signUpDiver, type RemoteDiver } from '../../test/remote';
import { emptyInstance } from '../../test/server';

let instance: Awaited<ReturnType<typeof emptyInstance>>;
let server: Awaited<ReturnType<typeof serveProcess>>;
let author: RemoteDiver;
let reader: RemoteDiver;
const guest = createClient(() => server.url);
const SLOW = { timeout: 120_000 };

beforeAll(async () => {
  instance = await emptyInstance();
  server = await serveProcess(instance.env);
  [author, reader] = [await signUpDiver(server.url, 'Rude Name'), await signUpDiver(server.url)];
}, SLOW.timeout);
afterAll(async () => {
  await server?.stop();
  await instance.remove();
});

const attempt = (...args: string[]) =>
  runCommand(args, { ...instance.env, PORT: new URL(server.url).port }).ended;

async function run(...args: string[]) {
  const { status, output } = await attempt(...args);
  expect(status, output).toBe(0);
  return output;
}

test(
  'a reported activity is shown, then hidden everywhere with notice, and comes back whole',
  SLOW,
  async () => {
    const { id, startAt } = await author.publish({ title: 'Zorblat \u001b[2J dive' });
    await reader.post(`/activities/${id}/registrations`, {});
    await reader.post(`/activities/${id}/posts`, { body: 'Who drives?' });
    const fileId = await upload(author, PNG);
    await author.post(`/activities/${id}/materials`, { fileId, title: 'Plan' });
    await reader.post('/reports', { targetType: 'activity', targetId: id, reason: 'unsafe' });
    await reader.post('/reports', { targetType: 'user', targetId: author.id, reason: 'spam' });
    const listed = await run('reports');
    expect(listed).toContain(
      `unsafe\n  activity ${id} by @${author.username}: "Zorblat [2J dive:"`,
    );

    const world = 'bounds=-180,-85,180,85';
    const views = () =>
      Promise.all(
        ['/activities', '/activities/count', `/activities/map?${world}&zoom=1`, '/search?q=zorblat']
          .concat('/me/activities?list=upcoming')
          .map(async (path) => JSON.stringify(await reader.get(path))),
      );
    const address = `${server.url}/activity/${id}`;
    expect(await attempt('hide', 'activity', address)).toMatchObject({
      status: 1,
      output: expect.stringContaining('--yes'),
    });
    const before = await views();
    await run('hide', 'activity', address, '--yes');
    for (const [index, view] of (await views()).entries()) {
      expect(view).not.toBe(before[index]);
      expect(view).not.toMatch(new RegExp(`Zorblat|${id}|"count":1`));
    }
    const [asAuthor, asReader] = [author, reader].map(({ token }) =>
      createClient(() => server.url, token),
    );
    for (const path of ['', '/calendar.ics', '/posts', '/materials', '/participants.csv'])
      for (const client of [asAuthor, asReader])
        expect((await client.get(`/activities/${id}${path}`)).status, path).toBe(404);
    expect((await asReader.get(`/files/${fileId}`)).status).toBe(403);
    expect((await asReader.post(`/activities/${id}/registrations`, {})).status).toBe(404);
    expect((await asAuthor.patch(`/activities/${id}`, { status: 'published' })).status).toBe(404);
    expect((await asAuthor.delete(`/activities/${id}`)).status).toBe(404);
    expect((await author.get('/me/activities?list=drafts')).items).toEqual([]);
    expect(await (await fetch(address)).text()).not.toContain('Zorblat');
    expect((await reader.get('/notifications')).items).toMatchObject([
      {
        kind: 'activity_hidden',
        details: { startOn: expect.stringContaining(startAt.slice(0, 4)) },
      },
    ]);

    const open = await run('reports');
    expect(open).not.toContain(id);
    await run('close-report', /^report (\S+)/.exec(open)[1]);
    expect(await run('reports')).toContain('No report is open');

    expect(await run('hidden-activities')).toContain(id);
    await run('unhide-activity', address);
    expect(await views()).toEqual(before);
    expect((await reader.get(`/activities/${id}/posts`)).items[0].body).toBe('Who drives?');
    expect((await asReader.get(`/files/${fileId}`)).status).toBe(200);
    expect((await reader.get('/notifications')).items[0].kind).toBe('activity_restored');
  },
);

test("a profile's text and picture, a post and a site's content are hidden", SLOW, async () => {
  const [avatar, picture] = [await upload(author, PNG), await upload(author, PNG)];
  await author.patch('/me', { bio: 'Rude bio', avatarFileId: avatar });
  const thread = `/activities/${(await reader.publish()).id}/posts`;
  const post = await author.post(thread, { body: 'Rude post' });
  const sheet = join(instance.env.DATA_DIR, 'sites.csv');
  writeFileSync(sheet, 'name,lat,lon\nBlue Hole,28.57,34.54\n');
  await run('import-sites', sheet);
  const [site] = (await reader.get('/sites?q=blue')).items;
  const photo = await author.post(`/sites/${site.id}/photos`, { fileId: picture, caption: 'Rude' });
  const entry = await author.post(`/sites/${site.id}/conditions`, { note: 'Rude note' });
  expect(await run('site-content', site.id)).toMatch(
    new RegExp(`^photo ${photo.id}.*\ncondition ${entry.id}`),
  );

  const targets = {
    profile: `@${author.username}`,
    post: post.id,
    photo: photo.id,
    condition: entry.id,
  };
  await Promise.all(Object.entries(targets).map((target) => run('hide', ...target, '--yes')));
  for (const path of [
    `/users/${author.username}`,
    thread,
    `/sites/${site.id}/photos`,
    `/sites/${site.id}/conditions`,
  ])
    expect(JSON.stringify(await reader.get(path))).not.toContain('Rude');
  for (const file of [avatar, picture])
    expect((await guest.get(`/files/${file}`)).status).toBe(404);
});

test('a site is deleted only with --yes, and its activities stay', SLOW, async () => {
  const site = await author.post('/sites', { name: 'Buy Zzyzx', lat: 10, lon: 10 });
  const picture = await upload(author, PNG);
  await author.post(`/sites/${site.id}/photos`, { fileId: picture });
  const dive = await reader.publish({ siteId: site.id, lat: 10, lon: 10 });
  const address = `${server.url}/site/${site.id}`;
  expect(await attempt('hide', 'site', address)).toMatchObject({
    status: 1,
    output: expect.stringMatching(/"Buy Zzyzx"[^]*cannot be undone/),
  });
  expect((await guest.get(`/files/${picture}`)).status).toBe(200);

  await run('hide', 'site', address, '--yes');
  for (const path of [`/sites/${site.id}`, `/files/${picture}`])
    expect((await guest.get(path)).status).toBe(404);
  expect((await reader.get('/activities/map?bounds=9,9,11,11')).markers).toMatchObject([
    { kind: 'pin', id: dive.id },
  ]);
  expect(await reader.get(`/activities/${dive.id}`)).toMatchObject({ siteId: null, lat: 10 });
});

test('a suspension keeps an account out, and a link lets a locked-out diver in', SLOW, async () => {
  const { username, id, get, publish } = await signUpDiver(server.url);
  const [dive, offending] = [await publish(), await publish()];
  await run('suspend', username);
  await expect(reader.post(`/activities/${dive.id}/registrations`, {})).rejects.toThrow(
    'not_found',
  );
  expect(JSON.stringify(await reader.get('/activities'))).not.toContain(dive.id);
  await run('hide', 'activity', offending.id, '--yes');
  await expect(reader.get(`/users/${username}`)).rejects.toThrow('not_found');
  const signIn = await guest.post('/auth/password', { email: username, password: PASSWORD });
  expect(signIn.body.error.code).toBe('account_suspended');
  await run('unsuspend', username);
  await expect(get('/me')).rejects.toThrow('sign_in_required');
  expect((await guest.get(`/activities/${dive.id}`)).body.status).toBe('published');
  expect((await guest.get(`/activities/${offending.id}`)).status).toBe(404);

  const [link] = (await run('sign-in-link', username)).split('\n');
  expect(link).toContain(`${server.url}/sign-in?code=`);
  const { token, user } = (await guest.post('/auth/email-link', { code: link })).body;
  expect(user.id).toBe(id);
  const reset = await createClient(() => server.url, token).put('/me/password', {
    password: 'battery staple',
  });
  expect(reset.status).toBe(204);
  expect(await attempt('suspend', 'nobody')).toEqual({
    status: 1,
    output: 'No account has the username nobody.\n',
  });
});

test(
  'a suspended diver’s spots are freed only when asked, and they may register again',
  SLOW,
  async () => {
    const [diver, organizer] = [await signUpDiver(server.url), await signUpDiver(server.url)];
    const at = `/activities/${(await organizer.publish({ capacity: 1 })).id}`;
    for (const one of [diver, reader]) await one.post(`${at}/registrations`, {});
    expect((await attempt('free-spots', diver.username)).output).toContain('is not suspended');
    await run('suspend', diver.username);
    expect((await reader.get(at)).standing.status).toBe('waitlisted');
    expect(await run('free-spots', diver.username)).toContain('Registrations cancelled: 1.');
    expect((await reader.get(at)).standing.status).toBe('confirmed');
    expect((await organizer.get('/notifications')).items[0].kind).toBe('registration_withdrawn');

    await run('unsuspend', diver.username);
    const session = await guest.post('/auth/password', { email: diver.email, password: PASSWORD });
    const back = createClient(() => server.url, session.body.token);
    expect((await back.get('/notifications')).body.items[0].kind).toBe('registration_released');
    expect((await back.post(`${at}/registrations`, {})).body.status).toBe('waitlisted');
  },
);

test('in local use a link is printed on the console, and OAuth is not offered', async () => {
  expect((await guest.get('/auth/methods')).body).toEqual({
    emailLink: 'console',
    oauthName: null,
  });
  expect((await guest.get('/auth/oauth')).status).toBe(403);
  await guest.post('/auth/email-link', { email: 'local@example.com' });
  await expect.poll(server.output).toContain(`${server.url}/sign-in?code=`);
});
