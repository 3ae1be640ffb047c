import type { Page, Route } from '@playwright/test';
import { button, expect, expectAccessible, inDays, shown, signIn, test, unique } from './fixtures';

const day = (days: number) => inDays(days).slice(0, 10);
const openTab = (page: Page, name: RegExp) => page.getByRole('tab', { name }).click();

async function postTrip(page: Page, from: number, to: number) {
  await page.goto('/community');
  await page.getByRole('radio', { name: 'Find a partner' }).click();
  await button(page, 'Add a trip').click();
  await button(page, 'Destination').click();
  await page.getByLabel('Town, island or region').fill('kralendijk');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Kralendijk/ })
    .first()
    .click();
  await page.getByLabel('First day').fill(day(from));
  await page.getByLabel('Last day').fill(day(to));
  await button(page, 'Post trip').click();
  await expect(shown(page, 'Other divers can find you for this trip')).toBeVisible();
}

async function register(page: Page) {
  await button(page, 'Register').click();
  await page.getByRole('switch', { name: 'Friends see that I am going' }).click();
  await button(page, 'Send registration').click();
  await expect(page.getByRole('switch', { name: 'I need a buddy' })).toBeVisible();
}

test('two strangers go from overlapping trips to friends, partners and a pair on one dive', async ({
  page,
  newDiver,
  pageOf,
}) => {
  test.slow();
  const [mia, lee, organizer] = await Promise.all([newDiver('Mia'), newDiver('Lee'), newDiver()]);
  const place = { placeName: 'Kralendijk', lat: 12.15, lon: -68.28 };
  const dive = await organizer.publish({ ...place, title: unique('Salt Pier ') });
  for (const diver of [mia, lee])
    await diver.patch('/me', { interests: ['wreck'], interestsPublic: true });
  await signIn(page, mia);
  const his = await pageOf(lee);

  await postTrip(page, 8, 15);
  await expect(shown(page, 'Nobody yet')).toBeVisible();
  await postTrip(his, 4, 12);
  await expect(shown(page, /Lee has a trip to Kralendijk.* that overlaps yours/)).toBeVisible();
  await expect(shown(page, '5 days in common')).toBeVisible();
  await expect(shown(page, 'Wrecks')).toBeVisible();

  await button(page, 'Add friend').click();
  await button(his, 'Accept').click();
  await button(his, 'Ask to be partners').click();
  await button(page, 'Accept').click();
  await expect(shown(his, /^Diving partner$/)).toBeVisible();

  await shown(page, dive.title).click();
  await register(page);
  await page.getByRole('switch', { name: 'I need a buddy' }).click();
  await button(page, 'Invite a partner').click();
  await button(page, 'Invite: Lee').click();
  await expect(shown(page, /^Invited$/)).toBeVisible();
  await page.keyboard.press('Escape');

  await his.getByRole('radio', { name: 'Friends' }).click();
  await expect(shown(his, /^Mia invited you$/)).toBeVisible();
  await expect(shown(his, '1 friend going').first()).toBeVisible();
  await his.getByRole('link', { name: dive.title }).first().click();
  await expect(shown(his, 'Mia invited you. No spot is held until you register.')).toBeVisible();
  await expect(shown(his, 'Mia is going')).toBeVisible();
  await register(his);
  await button(his, 'Pair up with Mia').click();
  await expect(shown(page, 'Wants to be your buddy')).toBeVisible();
  await expectAccessible(page);
  const asked = new Promise<Route>((resolve) => void page.route(/\/pairs$/, resolve));
  await button(page, 'Accept Lee as your buddy').click();
  // It shows before the server has heard of it.
  await expect(shown(page, /^Your buddy$/)).toBeVisible();
  await (await asked).continue();
  for (const one of [page, his]) await expect(shown(one, /^Your buddy$/)).toBeVisible();

  await openTab(his, /Discover/);
  await his.getByRole('checkbox', { name: 'Friends going' }).click();
  await expect(shown(his, /^1 activity/)).toBeVisible();
  await expect(shown(his, dive.title).first()).toBeVisible();
});
