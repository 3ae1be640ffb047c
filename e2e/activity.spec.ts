import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, chooseFile, expect, inDays, shown, signIn, test, unique } from './fixtures';

const footBar = (page: Page) => page.getByTestId('foot-bar').filter({ visible: true }).last();

test('acceptance 6: the third diver waits, and is confirmed when one cancels', async ({
  page,
  newDiver,
  pageOf,
}) => {
  const [organizer, first, second, third] = await Promise.all([1, 2, 3, 4].map(() => newDiver()));
  const { id } = await organizer.publish({ type: 'course', capacity: 2 });
  for (const diver of [first, second]) await diver.post(`/activities/${id}/registrations`);

  await signIn(page, third);
  await page.goto(`/activity/${id}`);
  await button(page, 'Join waitlist').click();
  await expect(shown(page, /number 1 on the waitlist/)).toBeVisible();
  await button(page, 'Join waitlist').click();
  await expect(footBar(page)).toContainText('Waitlist #1');
  await expect(shown(page, '2 confirmed · 1 waiting')).toBeVisible();

  const leaver = await pageOf(first);
  await leaver.goto(`${new URL(page.url()).origin}/activity/${id}`);
  await button(leaver, 'Cancel my spot').click();
  await expect(shown(leaver, 'Cancel your registration?')).toBeVisible();
  await button(leaver, 'Cancel registration').click();
  await expect(button(leaver, 'Join waitlist')).toBeVisible();

  await expect(footBar(page)).toContainText('Confirmed', { timeout: 20_000 });
});

test('acceptance 7: a lower rank is blocked with the reason, and the fix comes back', async ({
  page,
  newDiver,
}) => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id } = await organizer.publish({ minCertRank: 3, requiredDocKinds: ['medical'] });
  await diver.post('/me/certifications', { agency: 'CMAS', level: '1★ Diver' });
  await signIn(page, diver);
  await page.goto(`/activity/${id}`);
  await expect(shown(page, '2 things to fix')).toBeVisible();

  await button(page, 'Register').click();
  await expect(
    shown(page, /cannot register yet: this activity needs Advanced level/),
  ).toBeVisible();
  await expect(shown(page, 'You have CMAS 1★ Diver. This needs 2★ Diver or higher')).toBeVisible();
  await expect(button(page, 'Send registration')).toBeDisabled();
  await page.getByLabel('Note for the organizer').fill('I need fins, size 42');

  await button(page, 'Add card: Advanced level').click();
  await page.getByRole('radio', { name: 'CMAS' }).click();
  await page.getByRole('radio', { name: '2★ Diver' }).click();
  await button(page, 'Save').click();
  await button(page, 'Send registration').click();
  await expect(shown(page, 'Attach this document.')).toBeVisible();

  const create = { width: 60, height: 40, channels: 3, background: 'white' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await page.route('**/api/files', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await chooseFile(page, /^Choose photo/, 'medical.png', buffer);
  await button(page, 'Retry').click();
  await button(page, 'Send registration').click();

  await expect(footBar(page)).toContainText('Confirmed');
  await expect(shown(page, 'You qualify')).toBeVisible();
  expect((await organizer.get(`/activities/${id}/registrations`)).items).toMatchObject([
    { note: 'I need fins, size 42', card: { rank: 3 }, documents: [{ kind: 'medical' }] },
  ]);
});

test('a booked page that was never opened is whole offline, with what changed', async ({
  page,
  context,
  newDiver,
}) => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id, title } = await organizer.publish({ description: 'Bring a torch.' });
  await diver.post(`/activities/${id}/registrations`);
  await organizer.patch(`/activities/${id}`, { startAt: inDays(9), placeName: 'North jetty' });

  await signIn(page, diver);
  await page.goto('/my-activities');
  await expect(shown(page, title)).toBeVisible();
  await page.waitForFunction(
    () =>
      /Bring a torch/.test(localStorage.getItem('dive.cache')) &&
      /"buddy"/.test(localStorage.getItem('dive.cache')) &&
      /pastCount/.test(localStorage.getItem('dive.cache')),
  );
  await context.route('**/api/**', (route) => route.abort());
  await page.reload();

  await shown(page, title).click();
  await expect(shown(page, 'Bring a torch.')).toBeVisible();
  await expect(shown(page, 'Changed since you registered')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'I need a buddy' })).toBeVisible();
  await expect(shown(page, 'Was: Dahab, Egypt')).toBeVisible();
  await expect(shown(page, /No past activities yet/)).toBeVisible();
  await expect(footBar(page)).toContainText('Confirmed');
});

test('a shared link has a preview and a calendar entry; a draft is not found', async ({
  page,
  newDiver,
}) => {
  const organizer = await newDiver();
  const title = unique('<b>Wreck</b> $& "reef" ');
  const { id } = await organizer.publish({ title, minCertRank: 3 });
  const draft = await organizer.publish({ status: 'draft' });

  await page.goto(`/activity/${id}`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', title);
  await expect(page.locator('meta[property="og:description"]')).toHaveAttribute(
    'content',
    /\d{4}.* · Dahab, Egypt/,
  );
  await expect(shown(page, 'Advanced level')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(`UID:${id}`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');

  expect(await (await page.request.get(`/activity/${draft.id}`)).text()).not.toContain(draft.title);
  await page.goto(`/activity/${draft.id}`);
  await expect(shown(page, 'Not found')).toBeVisible();
});

test('opening a card paints from the list before the server answers', async ({
  page,
  newDiver,
}) => {
  const organizer = await newDiver();
  const { id, title } = await organizer.publish({ minDives: 20 });
  await signIn(page, organizer);
  await page.route(`**/api/activities/${id}`, () => undefined);
  await page.goto('/my-activities?list=organized');
  await shown(page, title).click();
  await expect(shown(page, '20 logged dives')).toBeVisible();
  await button(page, 'Manage').click();
  await expect(page).toHaveURL(new RegExp(`/activity/${id}/manage`));
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a booked page that was never opened has its map offline', async ({
    page,
    context,
    newDiver,
  }) => {
    const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
    const { id } = await organizer.publish();
    await diver.post(`/activities/${id}/registrations`);
    await signIn(page, diver);
    await page.goto('/calculators');
    await expect
      .poll(() =>
        page.evaluate(async () => {
          const kept = await (await caches.open('on-demand')).keys();
          const tiles = performance
            .getEntriesByType('resource')
            .filter(({ name }) => /basemap/.test(name));
          return (
            kept.length >= 2 &&
            tiles.length >= 3 &&
            /pastCount/.test(localStorage.getItem('dive.cache'))
          );
        }),
      )
      .toBe(true);
    await context.setOffline(true);
    const started = page.waitForEvent('worker');
    await page.goto(`/activity/${id}`);
    const kept = (url) => caches.match(url).then(Boolean);
    expect(await page.evaluate(kept, (await started).url())).toBe(true);
    await expect(page.getByLabel(/^Pin at Dahab/)).toBeVisible();
  });
});
