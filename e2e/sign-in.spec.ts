import { button, expect, expectAccessible, PASSWORD, shown, test, unique } from './fixtures';

test('a guest signs up, and is still signed in after a reload', async ({ page }) => {
  const username = unique('mia');
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Mia');
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('E-mail').fill('not an address');
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(shown(page, 'Enter an e-mail address')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('E-mail').fill(`${username}@example.com`);
  await page.getByLabel('Password').press('Enter');
  await expect(shown(page, `@${username}`).first()).toBeVisible();
  await page.reload();
  await expect(shown(page, `@${username}`).first()).toBeVisible();
});

test('a slow server offers a retry, and one that is away says so', async ({ page, newDiver }) => {
  const diver = await newDiver();
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail or username').fill(diver.email);
  await page.getByLabel('Password').fill(PASSWORD);

  await page.route('**/auth/password', () => {}, { times: 1 });
  await button(page, 'Sign in').click();
  await expect(shown(page, 'slow to answer')).toBeVisible();
  await page.route('**/auth/password', (route) => route.abort(), { times: 1 });
  await button(page, 'Retry').click();
  await expect(shown(page, 'Check your connection')).toBeVisible();

  await button(page, 'Sign in').click();
  await expect(shown(page, `@${diver.username}`).first()).toBeVisible();
});

test('Escape closes the sheet', async ({ page }) => {
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});
