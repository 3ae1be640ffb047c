import { readFileSync } from 'node:fs';
import { fireEvent } from '@testing-library/react-native';
import {
  FIXED_USER,
  newDiver,
  openApp,
  PASSWORD,
  press,
  screen,
  setOnline,
  type,
  unique,
} from '../../../test/app';
import { keychain } from '../../../test/mocks/secure-store';

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});
// In place of the system's browser: asks the local issuer, and returns where it redirects to.
jest.mock('expo-web-browser', () => ({
  async openAuthSessionAsync(url: string) {
    const options = { maxRedirects: 0, validateStatus: null, proxy: false };
    const { headers } = await jest.requireActual('axios').get(url, options);
    return { type: 'success', url: headers.location };
  },
}));

const lastLink = () =>
  readFileSync(process.env.STAND_IN_CONSOLE, 'utf8')
    .match(/http\S+/g)
    .at(-1);

test('a guest signs up in the sheet, and the token goes to the keychain', async () => {
  const username = unique('mia');
  await openApp('/profile');
  await press('Sign in');
  await press('Create account', 'tab');
  await type('Name', 'Mia');
  await type('Username', username);
  await type('E-mail', `${username}@example.com`);
  await type('Password', PASSWORD);
  await press('Create account');
  expect(await screen.findByText(new RegExp(`^@${username}`))).toBeOnTheScreen();
  expect(keychain.get('dive.session')).toBeDefined();
});

test('a wrong password is told beside its field, and the form is kept', async () => {
  await openApp('/profile');
  await press('Sign in');
  await type('E-mail or username', FIXED_USER.email);
  await type('Password', 'not this one');
  await press('Sign in');
  expect(await screen.findByText(/password is not right/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(FIXED_USER.email)).toBeOnTheScreen();
});

test('offline, signing in is disabled with a message', async () => {
  await openApp('/profile');
  await press('Sign in');
  await setOnline(false);
  expect(await screen.findByText(/offline, so nothing was sent/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Sign in' }).at(-1)).toBeDisabled();
});

test('an ended session opens the sheet', async () => {
  const diver = await newDiver();
  await diver.post('/auth/sign-out');
  await openApp('/profile', diver);
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a pasted link keeps an unconfirmed account, given its password', async () => {
  const diver = await newDiver();
  await openApp('/settings/account');
  await press('Sign in');
  await type('E-mail or username', diver.email);
  await press('Get a link', 'tab');
  await press('Send me a link');
  await screen.findByText(/printed on its console/);
  await type('Link or code', lastLink());
  await press('Sign in');
  await screen.findByText(new RegExp(`@${diver.username} gave this address`));
  await type('Password', PASSWORD);
  await press('Keep my account');
  expect(await screen.findByText(/^Confirmed/)).toBeOnTheScreen();

  await type('New password', 'battery staple');
  await press('Change password');
  await screen.findByText(/Your password is saved/);
  await expect(diver.get('/me')).rejects.toThrow('sign_in_required');
});

test('a mistyped address is replaced, and the new one confirmed', async () => {
  const diver = await newDiver();
  const email = `${diver.username}@example.org`;
  await openApp('/settings/account', diver);
  await press('Use another address');
  await type('New address', email);
  await type('Your password', PASSWORD);
  expect(screen.getByLabelText('Your password').props.secureTextEntry).toBe(true);
  fireEvent.press(screen.getAllByRole('button', { name: 'Show what I typed' })[0]);
  expect(screen.getByLabelText('Your password').props.secureTextEntry).toBe(false);
  await press('Save address');
  await screen.findByText(email);
  await press('Send a confirmation link');
  await screen.findByText(/printed on its console/);
  await type('Link or code', lastLink());
  await press('Confirm address');
  expect(await screen.findByText(/^Confirmed/)).toBeOnTheScreen();
  expect((await diver.get('/me')).email).toBe(email);
});

test('OAuth starts an account with chosen names, which is then deleted', async () => {
  const username = unique('mia');
  await openApp('/settings/account');
  await press('Sign in');
  await press('Continue with Sample ID');
  await type('Name', 'Mia');
  await type('Username', username);
  await press('Create account');
  expect(await screen.findByText('mia@example.com')).toBeOnTheScreen();

  await press('Delete account');
  await press('Delete my account');
  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(screen.queryByText(/Your session has ended/)).toBeNull();
  expect(keychain.get('dive.session')).toBeUndefined();
  await expect((await newDiver()).get(`/users/${username}`)).rejects.toThrow('not_found');
});
