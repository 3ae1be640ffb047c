import { shiftMonths } from '@dive/core/profile';
import { shiftDay } from '@dive/core/time';
import { act, fireEvent } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { signOut } from '@/features/accounts/session';
import { today } from '@/lib/dates';
import { HEIC, PDF, PNG } from '../../../../api/test/files';
import {
  newDiver,
  openApp,
  PASSWORD,
  pick,
  press,
  screen,
  setOnline,
  type,
  waitFor,
} from '../../../test/app';
import { disk } from '../../../test/mocks/file-system';
import { scheduled } from '../../../test/mocks/notifications';
import { photoAccess, willPick } from '../../../test/mocks/pickers';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => undefined) }));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 64,
    height: 32,
    saveAsync: async () => ({ uri: 'file:///cache/converted' }),
  };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) },
  };
});

const remindedOn = () =>
  [...scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString().slice(0, 10));

test('acceptance 10: equipment serviced 11 months ago, every 12, is due soon', async () => {
  await openApp('/profile', await newDiver());
  await press('Add equipment');
  await type('Name', 'Travel regulator');
  await pick('Last service', shiftMonths(today(), -11));
  await type('Service interval in months', '12');
  await press('Save');
  expect(await screen.findByText('Due soon')).toBeOnTheScreen();
  expect(screen.queryByText('Public')).toBeNull();
});

test('a reminder moves with its item, follows the preference and ends at sign-out', async () => {
  const diver = await newDiver();
  const item = { kind: 'bcd', lastServiceOn: shiftMonths(today(), -3), serviceIntervalMonths: 12 };
  const wing = await diver.post('/me/equipment', { ...item, name: 'Wing' });
  await diver.post('/me/equipment', { ...item, name: 'Jacket' });
  const [before, after] = [wing.nextServiceOn, shiftMonths(today(), 12)].map((due) =>
    shiftDay(due, -30),
  );
  await openApp('/profile', diver);
  await waitFor(() => expect(remindedOn()).toEqual([before, before]));

  await press(/^Wing/);
  await press('Serviced today');
  await press('Save');
  await waitFor(() => expect(remindedOn()).toEqual([before, after]));

  await press(/^Jacket/);
  await press('Delete');
  await screen.findByText('Delete Jacket?');
  await press('Delete');
  await waitFor(() => expect(remindedOn()).toEqual([after]));

  act(() => router.push('/settings/notifications'));
  for (const [isOn, reminders] of [
    [false, []],
    [true, [after]],
  ]) {
    fireEvent(await screen.findByLabelText('Service reminders'), 'valueChange', isOn);
    await waitFor(() => expect(remindedOn()).toEqual(reminders));
  }
  await press('Back');
  await press('Sign out');
  await waitFor(() => expect(remindedOn()).toEqual([]));
});

test('a guest’s HEIC photo named card.jpg is converted, kept, and uploaded after signing in', async () => {
  const diver = await newDiver();
  await openApp('/certification/new');
  await press('CMAS', 'radio');
  await press('2★ Diver', 'radio');

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  photoAccess.granted = false;
  await press('Choose photo: Card photo');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  photoAccess.granted = true;

  disk.set('file:///cache/converted', PNG);
  willPick('card.jpg', HEIC);
  await press('Choose photo: Card photo');
  await screen.findByText('Uploads once you have signed in');
  await press('Save');
  await type('E-mail or username', diver.username);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText('Attached');
  await press('Save');
  await waitFor(async () => {
    const { items } = await diver.get('/me/certifications');
    expect(items).toMatchObject([{ rank: 3, cardFileId: expect.any(String) }]);
  });
  expect(disk.size).toBe(0);
});

test('a failed upload is retried, and the PDF opens from a copy that is gone after sign-out', async () => {
  await openApp('/document/new?kind=insurance', await newDiver());
  await setOnline(false);
  willPick('policy.pdf', PDF);
  await press('Choose PDF: File');
  await screen.findByText('Not uploaded');
  await setOnline(true);
  await press('Retry');
  await screen.findByText('Attached');

  await press(/^policy.pdf/);
  if (Platform.OS === 'ios') await screen.findByTestId('pdf');
  else await waitFor(() => expect(startActivityAsync).toHaveBeenCalledTimes(1));
  expect([...disk.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual([
    PDF.toString(),
  ]);
  await press('Save or share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/policy.pdf$/), {
      mimeType: 'application/pdf',
    }),
  );

  await press('Back');
  expect(await screen.findByRole('radio', { name: 'Dive insurance' })).toBeChecked();
  await act(signOut);
  expect(disk.size).toBe(0);
});
