import type { Page } from '@playwright/test';
import { serveProcess } from '../api/test/process';
import { button, expect, inDays, shown, test } from './fixtures';

/** Opens the app and waits for its socket, since a push is for an app that is open. */
async function openConnected(page: Page, address: string) {
  const ready = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.includes('ready')),
    );
  await page.goto(address);
  await ready;
}

const box = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const banner = (page: Page) => page.getByTestId('push-banner');

async function say(page: Page, text: string) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

test('acceptance 8: a new start date is pushed only to those who want it', async ({
  newDiver,
  pageOf,
}) => {
  const [organizer, on, off] = await Promise.all([newDiver(), newDiver(), newDiver()]);
  const { id, title } = await organizer.publish();
  for (const diver of [on, off]) await diver.post(`/activities/${id}/registrations`, {});
  const [onPage, offPage] = await Promise.all([pageOf(on), pageOf(off)]);
  await Promise.all([
    openConnected(onPage, '/messages'),
    openConnected(offPage, '/settings/notifications'),
  ]);

  await expect(offPage.getByRole('switch')).toHaveCount(6);
  const toggle = offPage.getByRole('switch', { name: 'Activity changes' });
  expect(await toggle.boundingBox()).toMatchObject({ width: 44, height: 44 });
  await toggle.click();
  await expect
    .poll(() => off.get('/me/notification-prefs'))
    .toMatchObject({ changeToActivity: false });
  for (const diver of [on, off]) await diver.post('/notifications/read', {});
  await offPage.getByRole('tab', { name: 'Messages' }).click();

  await organizer.patch(`/activities/${id}`, { startAt: inDays(11), endAt: inDays(11.25) });
  const sentence = `${title} has new dates.`;
  await banner(onPage).getByText(sentence).click();
  await expect(onPage).toHaveURL(new RegExp(`/activity/${id}`));

  await expect(button(offPage, 'Notifications, 1 new')).toBeVisible();
  expect(await offPage.getByText(sentence).count()).toBe(0);
  await button(offPage, 'Notifications, 1 new').click();
  await expect(shown(offPage, sentence)).toBeVisible();
  await button(offPage, 'Mark all as read').click();
  await expect.poll(() => off.get('/notifications/unread')).toEqual({ count: 0 });
});

test('two divers chat through a server restart, and nothing is lost', async ({
  server,
  newDiver,
  pageOf,
}) => {
  let restarted: Awaited<ReturnType<typeof serveProcess>> | undefined;
  try {
    const [ana, ben] = [await newDiver('Ana'), await newDiver('Ben')];
    const [anaPage, benPage] = await Promise.all([pageOf(ana), pageOf(ben)]);
    await Promise.all([
      openConnected(anaPage, `/chat/${ben.username}`),
      openConnected(benPage, '/messages'),
    ]);

    await say(anaPage, 'Dive at nine?');
    await expect(shown(anaPage, /· Sent$/)).toBeVisible();
    await expect(benPage.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();
    await shown(benPage, 'Dive at nine?').click();
    await expect(shown(anaPage, /· Read$/)).toBeVisible();

    await box(benPage).fill('Nine is good');
    await benPage.context().setOffline(true);
    await server.stop('SIGKILL');
    await expect(button(benPage, 'Send')).toBeDisabled();
    await expect(shown(anaPage, /^Reconnecting/)).toBeVisible();
    restarted = await serveProcess({ DATA_DIR: server.dataDir, PORT: new URL(server.url).port });

    await say(anaPage, 'Bring a torch');
    await expect(shown(anaPage, /· Sent$/)).toBeVisible();
    await benPage.context().setOffline(false);
    await expect(shown(benPage, 'Bring a torch')).toBeVisible();
    await button(benPage, 'Send').click();
    await expect(shown(anaPage, 'Nine is good')).toHaveCount(1);
  } finally {
    await restarted?.stop();
  }
});

test('a result and an activity are sent to a buddy, and each Message button opens them', async ({
  newDiver,
  pageOf,
}) => {
  const [ana, ben] = await Promise.all([newDiver(), newDiver()]);
  await ana.post('/friendships', { username: ben.username });
  await ben.post('/friendships', { username: ana.username });
  const { id, title } = await ana.publish();
  const page = await pageOf(ana);
  for (const address of ['/calculators/best-mix?depth=30', `/activity/${id}`]) {
    await page.goto(address);
    await button(page, 'Send to a buddy').click();
    await page.getByRole('dialog').getByText(ben.displayName).click();
    await expect(shown(page, `Sent to ${ben.displayName}.`)).toBeVisible();
  }
  await page.goto(`/chat/${ben.username}`);
  await expect(shown(page, /35\s?%/)).toBeVisible();
  await button(page, new RegExp(`^${title}`)).click();
  await expect(page).toHaveURL(new RegExp(`/activity/${id}`));

  const benPage = await pageOf(ben);
  for (const [address, name] of [
    [`/activity/${id}`, 'Message the organizer'],
    [`/diver/${ana.username}`, 'Message'],
    ['/friends', `Message ${ana.displayName}`],
  ]) {
    await benPage.goto(address);
    await button(benPage, name).click();
    await expect(shown(benPage, /35\s?%/)).toBeVisible();
  }

  const box = benPage.getByRole('textbox', { name: 'Message' }).last();
  await box.fill('Two');
  await expect(button(benPage, 'Send')).toBeEnabled();
  for (const key of ['Shift+Enter', '!', 'Enter']) await box.press(key);
  await expect(box).toHaveValue('');
  await expect
    .poll(async () => (await ana.get(`/messages?with=${ben.id}`)).items[0].body)
    .toBe('Two\n!');
});
