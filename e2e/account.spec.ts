import type { Page } from '@playwright/test';
import { startLocalIssuer } from '../api/src/demo/issuer';
import { startMailbox } from '../api/test/mail';
import {
  test as base,
  button,
  expect,
  expectAccessible,
  PASSWORD,
  shown,
  signIn,
  unique,
} from './fixtures';

type Outside = {
  mailbox: Awaited<ReturnType<typeof startMailbox>>;
  issuer: Awaited<ReturnType<typeof startLocalIssuer>>;
};

const test = base.extend<object, { outside: Outside }>({
  outside: [
    async ({ browserName: _ }, use) => {
      const [mailbox, issuer] = await Promise.all([startMailbox(), startLocalIssuer()]);
      await use({ mailbox, issuer });
      await Promise.all([mailbox.stop(), issuer.stop()]);
    },
    { scope: 'worker' },
  ],
  serverSettings: ({ outside: { mailbox, issuer } }, use) =>
    use({ ...mailbox.settings, ...issuer.settings }),
});

const note = (page: Page) => page.getByLabel('Note', { exact: true });

async function saveNoteAsGuest(page: Page, author) {
  const site = await author.post('/sites', { name: unique('Arch '), lat: 28.57, lon: 34.54 });
  await page.goto(`/site/${site.id}/add-conditions`);
  await note(page).fill('Surge at the entry');
  await button(page, 'Save').click();
}

async function expectNoteSaved(page: Page) {
  await expect(shown(page, 'your entries are as you left them')).toBeVisible();
  await expect(note(page)).toHaveValue('Surge at the entry');
  const saved = page.waitForResponse(
    (reply) => reply.request().method() === 'POST' && /conditions$/.test(reply.url()),
  );
  await button(page, 'Save').click();
  expect((await saved).status()).toBe(201);
}

test('a link opened in another tab signs in the tab with the form', async ({
  page,
  context,
  newDiver,
  outside,
}) => {
  const diver = await newDiver();
  await outside.mailbox.take(diver.email);
  await saveNoteAsGuest(page, diver);
  await page.getByLabel('E-mail or username').fill(diver.email);
  await page.getByRole('tab', { name: 'Create account' }).click();
  await expect(page.getByLabel('E-mail')).toHaveValue(diver.email);
  await page.getByRole('tab', { name: 'Get a link' }).click();
  await button(page, 'Send me a link').click();
  await expect(shown(page, 'A link is on its way')).toBeVisible();
  await expectAccessible(page);

  const tab = await context.newPage();
  await tab.goto((await outside.mailbox.take(diver.email)).link);
  await button(tab, 'Continue').click();
  await expect(shown(tab, 'never confirmed it')).toBeVisible();
  await expectAccessible(tab);
  await tab.getByLabel('Password').fill(PASSWORD);
  await button(tab, 'Keep my account').click();
  await expect(shown(tab, `signed in as @${diver.username}`)).toBeVisible();
  await tab.close();
  await expectNoteSaved(page);
});

test('OAuth keeps the form, and asks before it starts a separate account', async ({
  page,
  newDiver,
  outside,
}) => {
  const earlier = await newDiver();
  outside.issuer.claims = { sub: earlier.id, email: earlier.email, email_verified: true };
  await saveNoteAsGuest(page, earlier);
  await button(page, 'Continue with Sample ID').click();
  await button(page, 'Start a separate account').click();
  await expect(shown(page, 'The earlier one keeps its data')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Noor');
  await page.getByLabel('Username').fill(unique('noor'));
  await button(page, 'Create account').click();
  await expectNoteSaved(page);
  expect((await earlier.get('/me')).email).toBeNull();
});

test('a diver changes the password, and deletes the account once nothing depends on it', async ({
  page,
  newDiver,
}) => {
  const diver = await newDiver();
  const club = await diver.post('/organizations', { name: unique('Club ') });
  await signIn(page, diver);
  await page.goto('/settings');
  await button(page, /Account/).click();
  await page.getByLabel('Current password').fill('not this one');
  await page.getByLabel('New password').fill('battery staple');
  await button(page, 'Change password').click();
  await expect(shown(page, "not the account's password")).toBeVisible();
  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Change password').click();
  await expect(shown(page, 'Your password is saved')).toBeVisible();

  const remove = async () => {
    await button(page, 'Delete account').click();
    await button(page, 'Delete my account').click();
  };
  await remove();
  await expect(shown(page, club.name)).toBeVisible();
  await diver.delete(`/organizations/${club.id}`);
  await remove();
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(diver.get('/me')).rejects.toThrow('sign_in_required');
});
