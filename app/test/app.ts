import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { removeCopies } from '@/features/files/temporary-copies';
import { queryClient } from '@/lib/api';
import { SERVER_URL } from '@/lib/server-url';
import { useSession } from '@/stores/session';
import { PASSWORD, signUpDiver, type RemoteDiver } from '../../api/test/remote';
import { DateTimePickerAndroid } from './mocks/date-picker';
import { setConnected } from './mocks/netinfo';
import { keychain } from './mocks/secure-store';

export { FIXED_USER, inDays, PASSWORD, unique } from '../../api/test/remote';
export { screen, waitFor, within } from '@testing-library/react-native';

export const newDiver = (displayName?: string) => signUpDiver(SERVER_URL, displayName);

// Unmounting takes a turn of the event loop, and React cannot start another tree during it.
let closing: Promise<void> | undefined;

/** Starts the whole app at an address, as a guest or signed in. */
export async function openApp(url = '/', diver?: RemoteDiver) {
  await closing;
  if (diver) keychain.set('dive.session', `${diver.id} ${diver.token}`);
  const app = renderRouter(path.join(__dirname, '../app'), { initialUrl: url });
  jest.useRealTimers();
  await screen.findByRole('tab', { name: 'Discover' });
  return app;
}

/** Closes the app and keeps what is on the device, for a test of a restart. */
export function closeApp() {
  closing = cleanupAsync();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
}

/** Presses the topmost control of that name. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Signs in through the sheet that a form's Save opened, and waits for the form to return. */
export async function signInOverForm({ email }: { email: string }) {
  await type('E-mail or username', email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText(/your entries are as you left them/);
}

export const setOnline = (online: boolean) => act(() => setConnected(online));

afterEach(async () => {
  closeApp();
  await closing;
  setConnected(true);
  keychain.clear();
  await removeCopies();
  await AsyncStorage.clear();
});

/** Chooses a date (YYYY-MM-DD) or a time (HH:mm) in the system's picker. */
export async function pick(label: string, value: string) {
  await press(label);
  const chosen = new Date(value.includes(':') ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`);
  if (Platform.OS === 'android')
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, chosen));
  fireEvent(await screen.findByTestId('system-picker'), 'valueChange', {}, chosen);
  await press('Done');
}
