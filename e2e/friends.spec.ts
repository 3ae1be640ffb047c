import type { Page, Route } from '@playwright/test';
import { befriend } from '../api/test/friends';
import {
  button,
  expect,
  expectAccessible,
  PASSWORD,
  shown,
  signIn,
  test,
  unique,
} from './fixtures';

/** The next request to that address, which waits until the test lets it go on. */
const hold = (page: Page, url: RegExp) =>
  new Promise<Route>((resolve) => void page.route(url, resolve, { times: 1 }));

test('two strangers become friends and partners, until one blocks the other', async ({
  page,
  newDiver,
  pageOf,
}) => {
  const name = `Łukasz ${unique('Żak')}`;
  const [mia, lukasz] = await Promise.all([newDiver('Mia'), newDiver(name)]);
  await signIn(page, mia);
  await page.goto('/community');
  await button(page, 'Show my code').click();
  await expect(page.getByRole('img', { name: 'QR code of your personal link' })).toBeVisible();
  await page.keyboard.press('Escape');

  const his = await pageOf(lukasz);
  await his.goto('/community');
  await expect(shown(his, 'Nobody dives alone')).toBeVisible();

  await page.getByLabel('Divers and organizations').fill(`lukasz zak${name.slice(-6)}`);
  await button(page, `Add ${name} as a friend`).click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await expectAccessible(page);

  await expect(his.getByRole('tab', { name: 'Community, 1 new' })).toBeVisible();
  await button(his, 'Accept Mia').click();
  await shown(his, 'Mia').first().click();
  await button(his, 'Ask to be partners').click();
  await expect(shown(his, 'Partnership proposed')).toBeVisible();

  await button(page, 'Clear search').click();
  await expect(shown(page, 'Wants to be diving partners').first()).toBeVisible();
  await button(page, `Accept ${name}`).click();
  await expect(shown(page, 'Diving partners · 1')).toBeVisible();
  await expect(shown(his, /^Diving partner$/)).toBeVisible();

  await button(his, 'More options').click();
  await button(his, /Report$/).click();
  await his.getByRole('radio', { name: 'Spam or scam' }).click();
  await button(his, 'Send report').click();
  await expect(shown(his, 'Report sent. Thank you.')).toBeVisible();
  await button(his, 'More options').click();
  await button(his, /Block$/).click();
  await expect(shown(his, 'Block Mia?')).toBeVisible();
  await button(his, 'Block').click();
  await expect(shown(his, 'Nobody dives alone')).toBeVisible();
  await expect(mia.get(`/users/${lukasz.username}`)).rejects.toThrow('not_found');

  await his.goto('/settings/blocked');
  await expect(button(his, 'Unblock Mia')).toBeVisible();
  await button(his, 'Unblock Mia').click();
  await expect(shown(his, 'Mia is unblocked.')).toBeVisible();
});

test('an answer shows before the server has it, and rolls back when refused', async ({
  page,
  newDiver,
}) => {
  const [me, kai] = await Promise.all([newDiver(), newDiver('Kai')]);
  const request = await kai.post('/friendships', { username: me.username });
  await signIn(page, me);
  await page.goto('/community');
  await expect(shown(page, 'Requests · 1')).toBeVisible();
  let release: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(`**/friendships/${request.id}`, (route) => held.then(() => route.continue()));

  await button(page, 'Accept Kai').click();
  await expect(shown(page, 'Friends · 1')).toBeVisible();
  await kai.delete(`/friendships/${request.id}`);
  release();
  await expect(shown(page, /It may have been removed/)).toBeVisible();
  await expect(shown(page, 'Nobody dives alone')).toBeVisible();
});

test('quick taps reach the server in their order, and hold until the reload', async ({
  page,
  newDiver,
}) => {
  const [me, kai] = await Promise.all([newDiver(), newDiver('Kai')]);
  await signIn(page, me);
  await page.goto('/community');
  await page.getByLabel('Divers and organizations').fill(kai.username);
  const add = button(page, 'Add Kai as a friend');
  await expect(add).toBeVisible();
  const [request, reload] = [hold(page, /\/friendships$/), hold(page, /\/users\?/)];

  await add.click();
  await button(page, /^Withdraw.*Kai/).click();
  await add.click();
  await (await request).continue();
  await reload;
  expect((await kai.get('/friendships')).items).toMatchObject([{ status: 'pending' }]);
  await expect(shown(page, 'Request sent')).toBeVisible();
});

test('a tap that waits for its turn is not sent for the next diver who signs in', async ({
  page,
  newDiver,
}) => {
  const names = ['Ana', 'Ben', 'Kai One', 'Kai Two', 'Kai Three'];
  const [ana, ben, , , third] = await Promise.all(names.map((name) => newDiver(name)));
  const search = () => page.getByLabel('Divers and organizations').fill('kai');
  await signIn(page, ana);
  await page.goto('/community');
  await search();
  const slow = hold(page, /\/friendships$/);
  await button(page, 'Add Kai One as a friend').click();
  await button(page, 'Add Kai Two as a friend').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail or username').fill(ben.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(shown(page, `@${ben.username}`).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Community' }).click();
  await search();
  await button(page, 'Add Kai Three as a friend').click();
  await expect(shown(page, 'Request sent')).toHaveCount(1);
  await (await slow).continue();
  await expect.poll(async () => (await third.get('/friendships')).items).toHaveLength(1);
  expect((await ben.get('/friendships')).items).toHaveLength(1);
});

test('an answer that went through stays on show when the connection drops', async ({
  page,
  context,
  newDiver,
}) => {
  const [me, kai, lee] = await Promise.all([newDiver(), newDiver('Kai'), newDiver('Lee')]);
  for (const diver of [kai, lee]) await diver.post('/friendships', { username: me.username });
  await signIn(page, me);
  await page.goto('/community');
  await expect(button(page, 'Accept Kai')).toBeVisible();
  const answer = hold(page, /\/friendships\/[\da-f-]{36}$/);
  await button(page, 'Accept Kai').click();
  const response = await (await answer).fetch();
  await button(page, 'Accept Lee').click();
  await context.setOffline(true);
  await expect(shown(page, /You are offline/).first()).toBeVisible();
  await (await answer).fulfill({ response });

  await expect(button(page, 'Accept Lee')).toBeVisible();
  await expect(button(page, 'Accept Kai')).toBeHidden();

  // Once the lists have reloaded, the server's word counts again.
  await kai.delete(`/friendships/${(await response.json()).id}`);
  await expect(shown(page, /^Kai$/)).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, /^Kai$/)).toBeHidden();
});

test('acceptance 11: a certification marked private is not on the profile', async ({
  page,
  newDiver,
  pageOf,
}) => {
  const [mia, other] = await Promise.all([newDiver(), newDiver()]);
  for (const level of ['Open Water Diver', 'Rescue Diver']) {
    await mia.post('/me/certifications', {
      agency: 'PADI',
      level,
      number: 'N-77123',
      public: true,
    });
  }
  await signIn(page, other);
  await page.goto(`/diver/${mia.username}`);
  await expect(shown(page, 'Rescue Diver')).toBeVisible();

  const hers = await pageOf(mia);
  await hers.goto('/profile');
  const saved = hers.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await hers.getByRole('switch', { name: /Rescue Diver/ }).click();
  await saved;
  await button(hers, /See as others do/).click();
  await expect(shown(hers, 'As others see you')).toBeVisible();

  await page.reload();
  for (const view of [page, hers]) {
    await expect(shown(view, 'Open Water Diver')).toBeVisible();
    await expect(shown(view, /Rescue|N-77123/)).toHaveCount(0);
  }
});

test('acceptance 12: Back from an activity opened in Community returns there', async ({
  page,
  newDiver,
}) => {
  const [me, mia, organizer] = await Promise.all([newDiver(), newDiver(), newDiver()]);
  await befriend(me, mia);
  const dive = await organizer.publish();
  await mia.post(`/activities/${dive.id}/registrations`, { showGoing: true });
  await signIn(page, me);
  await page.goto('/community');
  await expect(shown(page, dive.title)).toBeVisible();

  for (const back of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await shown(page, dive.title).click();
    await expect(page).toHaveURL(`/activity/${dive.id}`);
    await back();
    await expect(page).toHaveURL('/community');
    await expect(shown(page, 'Your friends are going')).toBeVisible();
  }
});
