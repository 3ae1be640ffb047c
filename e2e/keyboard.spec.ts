// Nothing here clicks, fills or sets the focus: every step is a key.
import type { Locator, Page } from '@playwright/test';
import { button, expect, field, PASSWORD, shown, signIn, test, unique } from './fixtures';

const YEAR = new Date().getFullYear() + 1;
const MOST_TABS = 60;

const choice = (page: Page, role: 'radio' | 'checkbox' | 'tab', name: string | RegExp) =>
  page.getByRole(role, { name, exact: true }).last();

/** What is wrong with the element that has the focus, if anything. */
function focusFault() {
  const element = document.activeElement;
  // Between the page's last control and its first, the focus is the browser's.
  if (element === document.body) return document.querySelector('[aria-modal]') && 'left the sheet';
  const html = element.outerHTML.slice(0, 200);
  if (element.closest('[aria-hidden=true]')) return `hidden: ${html}`;
  if (document.querySelector('[aria-modal]') && !element.closest('[aria-modal]'))
    return `behind the sheet: ${html}`;
  const { top, bottom, left, right } = element.getBoundingClientRect();
  if (bottom <= 0 || top >= innerHeight || right <= 0 || left >= innerWidth)
    return `out of view: ${html}`;
  const hasCaret = element.matches('input:not([role=switch]), textarea');
  return hasCaret || getComputedStyle(element).outlineStyle !== 'none' ? null : `no ring: ${html}`;
}

async function tabTo(target: Locator, key = 'Tab') {
  const page = target.page();
  await expect(target).toBeVisible();
  const element = await target.elementHandle();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await element.evaluate((one) => one === document.activeElement)) return;
    await page.keyboard.press(key);
    expect(await page.evaluate(focusFault)).toBeNull();
  }
  await expect(target).toBeFocused();
}

async function press(target: Locator, ...keys: string[]) {
  await tabTo(target);
  for (const key of keys) await target.page().keyboard.press(key);
}

async function type(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

const expectScreen = (page: Page, name: string) =>
  expect(page.getByRole('heading', { level: 1, name, exact: true })).toBeFocused();

test('a guest searches, filters, opens an activity, signs in and registers', async ({
  page,
  newDiver,
}) => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const word = unique('manta');
  const course = await organizer.publish({ title: `${word} course`, type: 'course' });
  await organizer.publish({ title: `${word} dive` });
  await page.goto('/');
  await type(field(page, 'Place, site or activity'), `${word}\n`);
  await expect(shown(page, '2 activities')).toBeVisible();

  await press(button(page, /^Filters/), 'Enter');
  await press(choice(page, 'checkbox', 'Course'), 'Space');
  await tabTo(button(page, 'Show 1 activity'));
  await tabTo(button(page, 'Close'));
  await tabTo(button(page, 'Show 1 activity'), 'Shift+Tab');
  await page.keyboard.press('Escape');
  await expect(button(page, /^Filters/)).toBeFocused();

  const card = page.getByRole('link', { name: course.title });
  await press(card, 'Enter');
  await expectScreen(page, 'Course');
  await press(button(page, 'Register'), 'Enter');
  await type(field(page, 'E-mail or username'), diver.email);
  await type(field(page, 'Password'), `${PASSWORD}\n`);
  await type(field(page, 'Note for the organizer'), 'Size M');
  await press(page.getByRole('switch', { name: 'Friends see that I am going' }), 'Space');
  await press(button(page, 'Send registration'), 'Enter');
  await expect(button(page, 'Cancel my spot')).toBeVisible();
  expect((await organizer.get(`/activities/${course.id}/registrations`)).items).toMatchObject([
    { note: 'Size M', status: 'confirmed' },
  ]);

  // This passes every stop of the page, with Discover hidden beneath it.
  await press(button(page, 'Back'), 'Enter');
  await expect(card).toBeFocused();
});

test('an organizer publishes a course and approves a diver', async ({ page, newDiver }) => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver('Mia')]);
  await signIn(page, organizer);
  await page.goto('/my-activities');
  await press(button(page, 'New activity'), 'Enter');
  await press(choice(page, 'radio', 'Dive'), 'ArrowLeft');
  await expect(choice(page, 'radio', 'Course')).toBeChecked();
  await type(field(page, 'Title'), 'Nitrox course');
  await press(button(page, /^Meeting point/), 'Space');
  await type(field(page, 'Place, dive site or coordinates'), 'dahab');
  await press(button(page, /^Dahab Town/), 'Enter');
  await expect(button(page, /^Meeting point/)).toBeFocused();
  // The day and the month are alike, since their order is the browser's.
  await type(field(page, 'Start date'), `0303${YEAR}`);
  await type(field(page, 'Capacity'), '2');
  await press(choice(page, 'radio', 'I approve each'), 'Space');
  await press(button(page, 'Publish'), 'Enter');
  await expectScreen(page, 'Course');

  const path = new URL(page.url()).pathname.replace('activity', 'activities');
  expect((await organizer.get(path)).endAt).toContain(`${YEAR}-03-03`);
  const { id } = await diver.post(`${path}/registrations`, {});
  await press(button(page, 'Manage'), 'Enter');
  await press(button(page, 'Approve: Mia'), 'Enter');
  await expect(button(page, 'Remove: Mia')).toBeVisible();
  expect((await diver.get(`/registrations/${id}`)).status).toBe('confirmed');
  await press(choice(page, 'tab', 'Participants'), 'ArrowLeft', 'Space');
  await expect(button(page, 'Export as CSV')).toBeVisible();
});

test('on a wide screen, a diver works out a mix, adds a friend and writes to them', async ({
  page,
  newDiver,
}) => {
  const name = unique('Kai');
  const [diver, other] = await Promise.all([newDiver(), newDiver(name)]);
  await signIn(page, diver);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/calculators');
  await press(button(page, /Best mix/), 'Enter');
  await type(field(page, 'Depth (m)'), '30');
  await expect(page.getByLabel('Oxygen: 35%')).toBeVisible();

  await press(choice(page, 'tab', 'Calculators'), 'ArrowDown', 'ArrowDown', 'Enter');
  await expectScreen(page, 'Community');
  await type(field(page, 'Divers and organizations'), name);
  await press(button(page, `Add ${name} as a friend`), 'Enter');
  await expect.poll(async () => (await other.get('/friendships')).items).toHaveLength(1);

  await press(button(page, new RegExp(`^${name}`)), 'Enter');
  await press(button(page, 'Message'), 'Enter');
  await type(page.getByRole('textbox', { name: 'Message' }), 'Dive at nine?');
  await expect(button(page, 'Send')).toBeEnabled();
  await press(button(page, 'Send'), 'Enter');
  await expect(shown(page, /· Sent$/)).toBeVisible();
});
