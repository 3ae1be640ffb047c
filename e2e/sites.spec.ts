import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { RemoteDiver } from '../api/test/remote';
import {
  button,
  chooseFile,
  expect,
  expectAccessible,
  PASSWORD,
  shown,
  signIn,
  test,
  unique,
} from './fixtures';

const addSite = (diver: RemoteDiver, values: object = {}) =>
  diver.post('/sites', { name: unique('Canyon '), lat: 28.5547, lon: 34.5206, ...values });

async function signInThroughSheet(page: Page, diver: RemoteDiver) {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('E-mail or username').fill(diver.email);
  await sheet.getByLabel('Password').fill(PASSWORD);
  await sheet.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(sheet).toBeHidden();
}

test('acceptance 9: a guest saves a condition, signs in, and finds the note intact', async ({
  page,
  newDiver,
}) => {
  const diver = await newDiver();
  const site = await addSite(diver);
  const tile = page.waitForResponse(/basemap\/shapes\/8\//);
  await page.goto(`/site/${site.id}`);
  expect((await tile).ok()).toBe(true);
  await expect(page.getByRole('img', { name: `Pin at ${site.name}` })).toBeVisible();
  await expect(shown(page, '© OpenStreetMap contributors')).toBeVisible();

  await button(page, 'Add conditions').click();
  await page.getByLabel('Water (°C)').fill('21,5');
  await page.getByLabel('Note', { exact: true }).fill('Surge at the entry');
  await button(page, 'Save').click();
  await signInThroughSheet(page, diver);
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Surge at the entry');

  await button(page, 'Save').click();
  await expect(shown(page, '21.5 °C')).toBeVisible();
  await expect(shown(page, 'Surge at the entry')).toBeVisible();
});

test("a guest's photo survives the sign-in, and is listed as a thumbnail", async ({
  page,
  newDiver,
}) => {
  const diver = await newDiver();
  const create = { width: 1200, height: 900, channels: 3, background: 'teal' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await page.goto(`/site/${(await addSite(diver)).id}/add-photo`);
  await chooseFile(page, 'Choose photo: Photo', 'arch.jpg', buffer);
  await expect(shown(page, 'arch.jpg')).toBeVisible();
  await page.getByLabel('Caption').fill('The arch');
  await button(page, 'Save').click();
  await signInThroughSheet(page, diver);
  await expect(shown(page, 'arch.jpg')).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, 'The arch').locator('img')).toHaveAttribute('src', /thumbnail$/);
  await button(page, 'The arch').click();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'There are no photos')).toBeVisible();
});

test('a browser without WebGL is told so, and the rest of the page works', async ({
  page,
  newDiver,
}) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto(`/site/${(await addSite(await newDiver())).id}`);
  await expect(shown(page, 'cannot draw the map')).toBeVisible();
  await expect(button(page, 'Add conditions')).toBeEnabled();
});

test('a map that did not load can be tried again', async ({ page, newDiver }) => {
  const site = await addSite(await newDiver());
  await page.route('**/maplibre-gl.mjs', (route) => route.abort(), { times: 1 });
  await page.goto(`/site/${site.id}`);
  await expect(shown(page, 'The map did not load')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByRole('img', { name: `Pin at ${site.name}` })).toBeVisible();
});

test('a diver adds a site from the map, past the hint of a namesake', async ({
  page,
  newDiver,
}) => {
  const diver = await newDiver();
  const { name } = await addSite(diver);
  await signIn(page, diver);
  await page.goto('/?view=map');
  await button(page, 'Add a dive site').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await button(page, 'Add site').click();
  await expect(shown(page, 'This is required')).toBeVisible();
  await button(page, 'Position').click();
  await page.getByLabel('Place or coordinates').fill('28.5722, 34.5375');
  await button(page, /Use these coordinates/).click();
  await expect(shown(page, 'A site of this name is close by')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add as another site').click();
  await expect(shown(page, '28.57220, 34.53750')).toBeVisible();
});
