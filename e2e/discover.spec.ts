import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, inDays, shown, test, unique } from './fixtures';

const field = (page: Page) => page.getByLabel('Place, site or activity');
const card = (page: Page, title: string) => page.getByRole('link', { name: title });

test('"Dahab, second week of March" takes two taps, and the search can be shared', async ({
  page,
  newDiver,
  pageOf,
}) => {
  const organizer = await newDiver();
  const year = new Date().getFullYear() + (new Date().toISOString().slice(5, 10) > '03-13' ? 1 : 0);
  const on = (day: number) => ({
    startAt: `${year}-03-${day}T05:30:00Z`,
    endAt: `${year}-03-${day}T12:00:00Z`,
  });
  const match = await organizer.publish({ ...on(14), priceText: '€85' });
  const later = await organizer.publish(on(15));
  const elsewhere = await organizer.publish({
    ...on(14),
    lat: 36.05,
    lon: 14.19,
    placeName: 'Gozo',
  });

  await page.goto('/');
  await field(page).click();
  await page.keyboard.type(`Dahab, second week of March ${year}`);
  const place = page
    .getByRole('group', { name: 'Places' })
    .getByRole('button', { name: /^Dahab.*Egypt · 8 – 14 Mar/ });
  await expect(place.first()).toBeVisible();
  await expectAccessible(page);
  await place.first().click();
  await expect(card(page, match.title)).toContainText(
    /07:30 – 14:00 local time.*km.*8 of 8 spots left.*€85/,
  );
  await expect(card(page, later.title)).toHaveCount(0);
  await expect(card(page, elsewhere.title)).toHaveCount(0);

  const buddy = await pageOf(organizer);
  await buddy.goto(page.url());
  await expect(field(buddy)).toHaveValue(/^Dahab/);
  await button(buddy, /^Remove filter: 8 – 14 Mar/).click();
  await expect(card(buddy, later.title)).toBeVisible();
  await expect(buddy).not.toHaveURL(/dates=/);
  await button(buddy, 'Dates').click();

  await page.goto('/');
  await expect(card(page, match.title)).toBeVisible();
  await expect(page).toHaveURL(/place=Dahab/);
  await page.context().setOffline(true);
  await expect(shown(page, /You are offline\. Updated .* ago/)).toBeVisible();
  await expect(card(page, match.title)).toBeVisible();
});

test("a start from a link asks for that link's list alone", async ({ page, newDiver }) => {
  const { title } = await (await newDiver()).publish({ type: 'course' });
  const asked = new Set();
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === '/api/activities') asked.add(search);
  });
  await page.goto('/?types=course');
  await expect(card(page, title)).toBeVisible();
  expect([...asked]).toEqual(['?type=course']);
});

test('the list pages to its end, and Back keeps the scroll position', async ({
  page,
  newDiver,
}) => {
  const organizer = await newDiver();
  const word = unique('wreck');
  const titleOf = (number: number) => `No. ${number} ${word}`;
  for (let number = 1; number <= 45; number++)
    await organizer.publish({
      title: titleOf(number),
      startAt: inDays(number),
      endAt: inDays(number + 0.1),
      lat: -8.27,
      lon: 115.59,
    });

  await page.goto(`/?q=${word}`);
  await expect(shown(page, '45 activities')).toBeVisible();
  await card(page, titleOf(1)).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, titleOf(45))).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  const top = async () => (await card(page, titleOf(44)).boundingBox())?.y;
  await card(page, titleOf(44)).hover();
  const before = await top();
  await card(page, titleOf(44)).click();
  await expect(page).toHaveURL(/\/activity\//);
  await expect(page.getByRole('heading', { name: titleOf(44) })).toBeVisible();
  await page.goBack();
  await expect.poll(top).toBeCloseTo(before, -1);

  await button(page, 'Show map').click();
  await page.getByRole('tab', { name: 'Calculators' }).click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await button(page, 'Show list').click();
  await expect(card(page, titleOf(44))).toBeInViewport();

  // Rows have been recycled by now, and the keyboard still meets them in their order.
  await card(page, titleOf(44)).focus();
  for (let number = 43; number > 30; number--) {
    await expect(card(page, titleOf(number))).toBeAttached();
    await page.keyboard.press('Shift+Tab');
    await expect(card(page, titleOf(number))).toBeFocused();
  }
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pull refreshes the list', async ({ page, newDiver }) => {
    const organizer = await newDiver();
    const word = unique('wall');
    await organizer.publish({ title: `Old ${word}` });
    await page.goto(`/?q=${word}`);
    await expect(card(page, `Old ${word}`)).toBeVisible();
    await organizer.publish({ title: `New ${word}` });

    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: 200, y: 280 });
    for (const y of [320, 360, 400]) await touch('touchMove', { x: 200, y });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await touch('touchEnd');
    await expect(card(page, `New ${word}`)).toBeVisible();
    await expect(shown(page, '2 activities')).toBeVisible();
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a map seen on the first visit opens offline', async ({ page, context, newDiver }) => {
    const { title } = await (await newDiver()).publish();
    const pin = button(page, `Dive: ${title}`);
    // The service worker is held back until the map has loaded without it.
    await page.addInitScript(() => {
      const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
      navigator.serviceWorker.register = (url) =>
        new Promise((done) => (window.startWorker = () => done(register(url))));
    });
    await page.goto('/?view=map');
    await expect(pin).toBeVisible();
    await page.waitForFunction(() => window.startWorker);
    await page.evaluate(() => window.startWorker());
    const isKept = async (word) =>
      (await (await caches.open('on-demand')).keys()).filter(({ url }) => url.includes('maplibre'))
        .length === 2 && localStorage.getItem('dive.cache')?.includes(word);
    await expect.poll(() => page.evaluate(isKept, title)).toBe(true);
    await context.setOffline(true);
    await page.reload();
    await expect(pin).toBeVisible();
  });
});

test.describe('side by side', () => {
  test.use({
    viewport: { width: 1280, height: 800 },
    geolocation: { latitude: -16.81234, longitude: 179.98765 },
    permissions: ['geolocation'],
  });

  test('near me across 180°, with highlights, a late reply, and no position in the address', async ({
    page,
    newDiver,
  }) => {
    const organizer = await newDiver();
    const fiji = { lat: -16.8, placeName: 'Taveuni, Fiji' };
    const west = await organizer.publish({ ...fiji, lon: 179.6 });
    const east = await organizer.publish({ ...fiji, lon: -179.6, type: 'course' });
    const pin = ({ title }) => page.getByRole('button', { name: title });

    await page.goto('/');
    await button(page, 'Near me').click();
    await expect(pin(west)).toBeInViewport();
    await expect(pin(east)).toBeInViewport();
    await expect(card(page, east.title)).toContainText('44 km');

    await card(page, east.title).hover();
    await expect(pin(east)).toHaveAttribute('aria-current', 'true');
    const border = () =>
      card(page, west.title).evaluate((element) => getComputedStyle(element).borderColor);
    const resting = await border();
    await pin(west).hover();
    await expect.poll(border).not.toBe(resting);
    await pin(west).click();
    await expect(page.getByTestId('marker-cards')).toContainText(west.title);
    await expectAccessible(page);

    // The reply for courses is held back until the one for dives is on show.
    let release: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    await page.route(/activities\/map.*type=course(&|$)/, async (route) => {
      await held;
      await route.continue().catch(() => undefined);
    });
    await button(page, 'Type').click();
    await page.getByRole('checkbox', { name: 'Course' }).click();
    await expect(button(page, 'Show 1 activity')).toBeVisible();
    await expect(page.locator(`[aria-label="Dive: ${west.title}"]`)).toHaveCount(1);
    await page.getByRole('checkbox', { name: 'Dive' }).click();
    await page.getByRole('checkbox', { name: 'Course' }).click();
    await button(page, 'Show 1 activity').click();
    await expect(pin(east)).toHaveCount(0);
    release();
    await page.unrouteAll({ behavior: 'wait' });
    await expect(pin(west)).toBeVisible();
    await expect(pin(east)).toHaveCount(0);

    await page.mouse.move(900, 200);
    await page.mouse.down();
    await page.mouse.move(930, 220, { steps: 3 });
    await page.mouse.up();
    await button(page, 'Search this area').click();
    await expect(field(page)).toHaveValue('Map area');
    expect(new URL(page.url()).search).toBe('?types=dive');

    const offCentre = async () => Math.abs((await pin(west).boundingBox()).x - 900);
    const before = await offCentre();
    await button(page, 'Zoom out').click();
    await expect.poll(offCentre).toBeLessThan(before * 0.75);
  });
});
