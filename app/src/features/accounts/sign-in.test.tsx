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
