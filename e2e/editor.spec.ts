import type { Page } from '@playwright/test';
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

const YEAR = new Date().getFullYear() + 1;
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

async function searchMeetingPoint(page: Page, typed: string) {
  await button(page, /^Meeting point/).click();
  await field(page, 'Place, dive site or coordinates').fill(typed);
}

test('acceptance 5: in an empty app, a published course is listed and on the map', async ({
  page,
  newDiver,
}) => {
  await signIn(page, await newDiver());
  await page.goto('/');
  await expect(shown(page, 'No activities yet')).toBeVisible();
  await button(page, 'New activity').click();
  await page.getByRole('radio', { name: 'Course' }).click();
  await field(page, 'Title').fill('Nitrox course');
  await searchMeetingPoint(page, 'dahab');
  await expect(button(page, /^Dahab Town/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Dahab Town/).click();
  await field(page, 'Start date').fill(`${YEAR}-03-13`);
  await field(page, 'Capacity').fill('2');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Your activity is published.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('link', { name: /Nitrox course/ })).toContainText(
    '2 of 2 spots left',
  );
  await button(page, 'Show map').click();
  await expect(button(page, 'Course: Nitrox course')).toBeInViewport();
});

test('a guest in Warsaw plans 07:00 in Fiji, signs in, and saves again to no effect', async ({
  page,
  newDiver,
}) => {
  const diver = await newDiver();
  const site = await diver.post('/sites', { name: unique('Wall '), lat: -16.8, lon: 179.9 });
  await page.goto('/activity/new');
  await field(page, 'Title').fill('Soft corals');
  await field(page, 'Start date').fill(`${YEAR}-03-13`);
  await field(page, 'Start time').fill('07:00');
  await field(page, 'Capacity').fill('6');
  await searchMeetingPoint(page, site.name);
  await button(page, new RegExp(`^${site.name}`)).click();
  await expect(button(page, 'Time zone: Pacific/Fiji')).toBeVisible();
  await expect(shown(page, /12 March \d+, 20:00 in your own time zone/)).toBeVisible();

  await button(page, 'Move the pin').click();
  await page.getByLabel('Map to choose a position on').click({ position: { x: 60, y: 60 } });
  await expect(shown(page, /km from the meeting point/)).toBeVisible();

  await button(page, 'Publish').click();
  await field(page, 'E-mail or username').fill(diver.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'as you left them')).toBeVisible();
  await button(page, 'Publish').click();
  await page.waitForURL(/activity\/[\da-f-]{36}$/);
  const id = page.url().split('/').at(-1);
  const saved = await diver.get(`/activities/${id}`);
  expect(saved).toMatchObject({
    startAt: `${YEAR}-03-12T19:00:00.000Z`,
    timeZone: 'Pacific/Fiji',
    siteId: site.id,
  });

  await button(page, 'Manage').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Start date')).toHaveValue(`${YEAR}-03-13`);
  await expect(field(page, 'Start time')).toHaveValue('07:00');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Changes saved.')).toBeVisible();
  expect(await diver.get(`/activities/${id}`)).toEqual(saved);
  await button(page, 'Back').click();
  await expect(button(page, 'New activity')).toBeVisible();
});

test("the browser's Back and a reload ask before a half-filled form is lost", async ({ page }) => {
  await page.goto('/');
  await button(page, 'New activity').click();
  await field(page, 'Title').click();
  await page.keyboard.type('Night dive');
  const session = await page.context().newCDPSession(page);
  // `goBack` would wait for a navigation that never happens.
  async function pressBack() {
    const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
    await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  await pressBack();
  await button(page, 'Keep editing').click();
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await session.send('Page.reload');
  await asked;
  await expect(field(page, 'Title')).toHaveValue('Night dive');
  await expect(page).toHaveURL('/activity/new');

  await pressBack();
  await button(page, 'Discard').click();
  await expect(button(page, 'New activity')).toBeVisible();
  await expect(page).toHaveURL('/');
});
