import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { serveProcess } from '../api/test/process';
import { signUpDiver, type RemoteDiver } from '../api/test/remote';

export { expect };
export { inDays, PASSWORD, unique } from '../api/test/remote';

/** Opens the app already signed in. Call it before the first `goto`. */
export async function signIn(page: Page, diver: RemoteDiver) {
  await page.addInitScript((session) => {
    if (localStorage.getItem('test.signedIn') === session) return;
    localStorage.setItem('test.signedIn', session);
    localStorage.setItem('dive.session', session);
  }, `${diver.id} ${diver.token}`);
}

/** Text on the screen in front. Those beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

/** axe's serious and critical findings, by all its rules or by those named. */
export async function accessFaults(page: Page, rules?: string[]) {
  // Loading axe takes longer than running it, so a page that has it is given an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode();
  const options = { resultTypes: ['violations' as const], runOnly: rules };
  const { violations } = await axe.options(options).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).last();

/** Presses a button that opens the file chooser. The name's ending gives the declared type. */
export async function chooseFile(
  page: Page,
  source: string | RegExp,
  name: string,
  buffer: Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  const types = { '.pdf': 'application/pdf', '.png': 'image/png' };
  await (await chooser).setFiles({ name, buffer, mimeType: types[extname(name)] ?? 'image/jpeg' });
}

/** For a state that access.spec.ts does not reach. */
export async function expectAccessible(page: Page) {
  expect(await accessFaults(page)).toEqual([]);
}

function watch(context: BrowserContext, faults: string[]) {
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      faults.push(`contacted ${hostname}`);
  });
  context.on('weberror', (thrown) => faults.push(thrown.error().stack));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

interface Fixtures {
  serverSettings: Record<string, string>;
  /** The built server on an empty embedded database, so that no test sees another's data. */
  server: Awaited<ReturnType<typeof serveProcess>> & { dataDir: string };
  faults: string[];
  newDiver: (displayName?: string) => Promise<RemoteDiver>;
  /** Another browser, for a second diver. */
  pageOf: (diver: RemoteDiver) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverSettings: {},
  async server({ serverSettings }, use) {
    const dataDir = mkdtempSync(join(tmpdir(), 'dive-e2e-'));
    const server = await serveProcess({ DATA_DIR: dataDir, ...serverSettings });
    await use({ ...server, dataDir });
    await server.stop();
    rmSync(dataDir, { recursive: true });
  },
  baseURL: ({ server }, use) => use(server.url),
  // Every test fails on a page error, a policy violation or a request to any host but our own.
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  newDiver: ({ baseURL }, use) => use((displayName) => signUpDiver(baseURL, displayName)),
  async pageOf({ browser, faults }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (diver) => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context, faults);
      const page = await context.newPage();
      await signIn(page, diver);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
