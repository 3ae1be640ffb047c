import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { accessFaults, expect, signIn, test } from './fixtures';
import { populate } from './populate';
import { GUEST_VISITS, screensOf, visit, type Visit } from './screens';

// The narrowest screen, and a tall one, since axe skips the contrast of what is scrolled out of view.
test.use({ viewport: { width: 320, height: 2200 } });

const ROUTE_FILES = readdirSync('app/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replaceAll('\\', '/').replace(/^\(.*?\)\/|\.tsx$/g, ''));

/** axe cannot judge text on a gradient, so the page takes its last colour, the one nearest the text's. */
const flattenGradients = (page: Page) =>
  page.evaluate(async () => {
    await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
    for (const { style } of document.querySelectorAll<HTMLElement>('[style*=linear-gradient]')) {
      style.backgroundColor = style.backgroundImage.match(/rgba?\(.*?\)/g).at(-1);
      style.backgroundImage = 'none';
    }
  });

/** On the tall screen nothing scrolls, so for this rule the app is given a small phone's height. */
async function scrollingFaults(page: Page) {
  if (await page.getByRole('dialog').isVisible()) return [];
  const limit = (height: string) =>
    page.locator('#root').evaluate(({ style }, value) => (style.maxHeight = value), height);
  await limit('568px');
  const faults = await accessFaults(page, ['scrollable-region-focusable']);
  await limit('');
  return faults;
}

/** Text that runs off the side, outside a row that scrolls that way. */
const cutOffText = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
      .filter((text) => text.getBoundingClientRect().right > innerWidth && !scrollsSideways(text))
      .map((text) => `cut off: ${text.textContent}`);
  });

async function expectNoFaults(page: Page, visits: Visit[]) {
  const faults: string[] = [];
  const themes: ('light' | 'dark')[] = ['light', 'dark'];
  await page.goto('/calculators');
  await expect(page.getByRole('main')).toBeVisible();

  // A stop starts in the theme that the last one ended in, which saves a redraw.
  async function examine(stop: string) {
    const note = (found: string[]) =>
      faults.push(...found.map((one) => `${stop}, ${themes[0]}: ${one}`));
    await flattenGradients(page);
    note([...(await accessFaults(page)), ...(await cutOffText(page))]);
    note(await scrollingFaults(page));
    await page.emulateMedia({ colorScheme: themes.reverse()[0] });
    await flattenGradients(page);
    note(await accessFaults(page, ['color-contrast']));
  }
  for (const steps of visits) await visit(page, steps, examine);
  expect(faults).toEqual([]);
}

test('every screen and its sheets pass axe in both themes, and fit 320 px', async ({
  page,
  newDiver,
}) => {
  test.slow();
  const content = await populate(newDiver);
  const screens = screensOf(content);
  expect(Object.keys(screens).sort()).toEqual(ROUTE_FILES.sort());
  await signIn(page, content.me);
  await expectNoFaults(page, Object.values(screens).flat());
});

test('so do the screens that only a guest sees', ({ page }) => expectNoFaults(page, GUEST_VISITS));
