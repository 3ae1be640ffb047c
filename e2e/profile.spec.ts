import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { shiftMonths } from '@dive/core/profile';
import sharp from 'sharp';
import { HEIC, PDF } from '../api/test/files';
import { button, chooseFile, expect, expectAccessible, shown, signIn, test } from './fixtures';

test('acceptance 10: equipment serviced 11 months ago, every 12, is due soon, offline too', async ({
  page,
  newDiver,
}) => {
  const diver = await newDiver();
  await signIn(page, diver);
  await page.goto('/profile');
  await button(page, 'Add equipment').click();
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  await page.getByLabel('Name', { exact: true }).fill('Travel regulator');
  await page.getByLabel('Last service').fill(shiftMonths(today, -11));
  await page.getByLabel('Service interval in months').fill('12');
  await button(page, 'Save').click();
  await expect(shown(page, 'Due soon')).toBeVisible();

  const visibility = page.getByRole('switch', { name: 'Show Travel regulator on my profile' });
  await expect(visibility).not.toBeChecked();
  await visibility.click();
  await expect.poll(async () => (await diver.get('/me/equipment')).items[0].public).toBe(true);

  await page.waitForFunction(() => localStorage.getItem('dive.cache')?.includes('"public":true'));
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'Due soon')).toBeVisible();
  await visibility.click();
  await expect(shown(page, /Check your connection/)).toBeVisible();
  await expect(visibility).toBeChecked();
});

test('a HEIC card and an oversized avatar are converted before they are sent', async ({
  page,
  newDiver,
}) => {
  const diver = await newDiver();
  await signIn(page, diver);
  await page.goto('/profile');
  await button(page, 'Add certification').click();
  await page.getByRole('radio', { name: 'BSAC' }).click();
  await page.getByRole('radio', { name: 'Sports Diver' }).click();
  await chooseFile(page, 'Choose photo: Card photo', 'notes.jpg', Buffer.from('not a photo'));
  await expect(shown(page, 'This file is not a JPEG, PNG or PDF.')).toBeVisible();
  await chooseFile(page, 'Choose photo: Card photo', 'card.jpg', HEIC);
  await expect(shown(page, 'Attached')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'BSAC · Rescue level')).toBeVisible();

  await button(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Logged dives' }).fill('42');
  await page.getByRole('checkbox', { name: 'Wrecks' }).click();
  await button(page, /^Home/).click();
  await page.getByRole('dialog').locator('input').fill('valletta');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Valletta/ })
    .first()
    .click();
  const raw = { width: 2000, height: 1800, channels: 3 } as const;
  const noise = await sharp(randomBytes(2000 * 1800 * 3), { raw })
    .png({ compressionLevel: 0 })
    .toBuffer();
  await chooseFile(page, 'Choose photo: Profile photo', 'me.png', noise);
  await expect(shown(page, 'Attached')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /^@.* · Valletta/)).toBeVisible();
  await expect
    .poll(() => diver.get('/me'))
    .toMatchObject({
      loggedDives: 42,
      interests: ['wreck'],
      homeName: expect.stringContaining('Valletta'),
      avatarUrl: expect.any(String),
    });
});

test('a document’s upload is retried, shown by our own reader, saved and deleted', async ({
  page,
  newDiver,
}) => {
  await signIn(page, await newDiver());
  await page.goto('/profile');
  await button(page, 'Add document').click();
  await page.getByLabel('Expires on').fill('2020-02-29');
  await page.route('**/api/files', (route) => route.abort(), { times: 1 });
  await chooseFile(page, 'Choose PDF: File', 'medical.pdf', PDF);
  await expect(shown(page, 'Not uploaded')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Expired')).toBeVisible();

  await button(page, /^Medical certificate/).click();
  await button(page, /^medical.pdf/).click();
  const drawn = page.getByRole('img', { name: 'Page 1 of 1' }).locator('canvas');
  const pixel = await drawn.evaluate((canvas: HTMLCanvasElement) => [
    ...canvas.getContext('2d').getImageData(20, 20, 1, 1).data,
  ]);
  expect(pixel).toEqual([0, 0, 0, 255]);
  const download = page.waitForEvent('download');
  await button(page, 'Save or share').click();
  expect(await readFile(await (await download).path())).toEqual(PDF);

  await button(page, 'Back').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, /^Keep your medical/)).toBeVisible();
});

test('a guest’s theme moves to the account, and the page follows the language', async ({
  page,
  newDiver,
  pageOf,
}) => {
  const diver = await newDiver();
  await page.goto('/profile');
  await button(page, 'Settings').click();
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.getByRole('tab', { name: 'Español' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await button(page, /Acerca de/).click();
  await expect(shown(page, /OpenStreetMap, ODbL/)).toBeVisible();

  await signIn(page, diver);
  await page.reload();
  await expect.poll(async () => (await diver.get('/me')).theme).toBe('dark');
  const elsewhere = await pageOf(diver);
  await elsewhere.goto(new URL('/settings', page.url()).href);
  await expect(elsewhere.getByRole('tab', { name: 'Dark' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a fix opened from an activity goes back to it, with the checklist met', async ({
  page,
  newDiver,
}) => {
  const activity = await (await newDiver()).publish({ minCertRank: 2 });
  await signIn(page, await newDiver());
  await page.goto(`/activity/${activity.id}`);
  await button(page, /^Add card/).click();
  await page.getByRole('radio', { name: 'SSI' }).click();
  await page.getByRole('radio', { name: 'Open Water Diver', exact: true }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'You qualify').first()).toBeVisible();
});
