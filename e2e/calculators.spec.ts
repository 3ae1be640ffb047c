import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import express from 'express';
import { writeServiceWorker } from '../scripts/build/service-worker';
import { button, expect, expectAccessible, shown, test } from './fixtures';

test.use({ serviceWorkers: 'allow', permissions: ['clipboard-read', 'clipboard-write'] });

async function visitOnce(page: Page, url = '/calculators') {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

test.describe('from a cold start, offline', () => {
  test.beforeEach(async ({ page, context }) => {
    await visitOnce(page);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.goto('/');
    await page.getByRole('tab', { name: 'Calculators' }).click();
  });

  test('acceptance 1: the best nitrox for 30 m at 1.4', async ({ page }) => {
    const fonts = await page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
    );
    expect(fonts).toEqual(expect.arrayContaining(['Inter_700Bold', 'feather']));
    await button(page, /Best mix/).click();
    await page.getByLabel('Depth (m)').fill('30');
    await page.getByLabel('Maximum ppO2').fill('1,4');
    await expect(page.getByLabel('Oxygen: 35%')).toBeVisible();
    await expect(page.getByLabel('(MOD): 30 m')).toBeVisible();
    await page.reload();
    await expect(page.getByLabel('Depth (m)')).toHaveValue('30');
  });

  test('acceptance 2: 10/50 gets the red hypoxic warning', async ({ page }) => {
    await button(page, /Gas check/).click();
    await page.getByLabel('Oxygen (%)').fill('10');
    await page.getByLabel('Helium (%)').fill('50');
    await expect(page.getByRole('alert').getByText('Hypoxic')).toHaveCSS(
      'color',
      'rgb(185, 28, 28)',
    );
    await expectAccessible(page);
  });

  test('acceptance 3: rock bottom for 30 m, in litres and in tens of bar', async ({ page }) => {
    await button(page, /Rock bottom/).click();
    await page.getByLabel('Depth (m)').fill('30');
    await page.getByLabel('Cylinder (L)').fill('12');
    await expect(shown(page, '1,010 L · 90 bar')).toBeVisible();
  });

  test('acceptance 4: Share hands the inputs and results over as text', async ({ page }) => {
    await button(page, /Rock bottom/).click();
    await page.getByLabel('Depth (m)').fill('30');
    await page.evaluate(() => Object.assign(navigator, { share: undefined }));
    await button(page, 'Share').click();
    await expect(shown(page, 'Copied to the clipboard')).toBeVisible();
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    expect(copied).toMatch(/Depth \(m\): 30.*Start your ascent at 90 bar.*Guidance only/s);

    const shared = page.evaluate(
      () =>
        new Promise((resolve) =>
          Object.assign(navigator, { share: async ({ text }) => resolve(text) }),
        ),
    );
    await button(page, 'Share').click();
    expect(await shared).toBe(copied);
  });
});

test('a new release replaces the cached one', async ({ page }, { outputDir }) => {
  const folder = `${outputDir}/web`;
  cpSync('dist/web', folder, { recursive: true });
  const sent: string[] = [];
  const files = express.static(folder, {
    setHeaders(response, path) {
      if (!path.endsWith('.css')) return;
      response.set('Cache-Control', 'max-age=3600');
      sent.push(path);
    },
  });
  const server = express().use(files).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await visitOnce(page, `http://127.0.0.1:${server.address().port}/`);
  // What the page has just loaded, the service worker takes from the browser's cache.
  expect(sent).toEqual([...new Set(sent)]);

  const released = readFileSync(`${folder}/index.html`, 'utf8').replace(
    '<body',
    '<body data-release="next"',
  );
  writeFileSync(`${folder}/index.html`, released);
  await writeServiceWorker(folder);
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');

  const cachedPages = () =>
    page.evaluate(async () => {
      const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const replies = await Promise.all(
        opened.map((cache) => cache.matchAll('/index.html', { ignoreSearch: true })),
      );
      return Promise.all(replies.flat().map((reply) => reply.text()));
    });
  await expect.poll(cachedPages).toEqual([released]);
  server.close().closeAllConnections();
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(page.getByRole('tab', { name: 'Calculators' })).toBeVisible();
});

test('typing replaces a field’s value, and a key that comes with the focus is kept', async ({
  page,
}) => {
  await page.goto('/calculators/best-mix?depth=25');
  const depth = page.getByLabel('Depth (m)');
  await depth.click();
  await page.keyboard.type('40');
  await expect(depth).toHaveValue('40');

  // A busy browser hands over a key before it runs any timer.
  await depth.evaluate(async (box) => {
    box.blur();
    box.focus();
    document.execCommand('insertText', false, '1');
    await new Promise((timersRan) => setTimeout(timersRan, 10));
  });
  await page.keyboard.type('30');
  await expect(depth).toHaveValue('130');

  // Safari places the caret after the focus event.
  await depth.evaluate(async (box) => {
    box.blur();
    box.focus();
    box.setSelectionRange(1, 1);
    await new Promise((timersRan) => setTimeout(timersRan, 10));
  });
  await page.keyboard.type('18');
  await expect(depth).toHaveValue('18');
});
