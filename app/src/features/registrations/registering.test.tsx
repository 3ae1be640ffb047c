import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform, Share } from 'react-native';
import {
  closeApp,
  inDays,
  newDiver,
  openApp,
  press,
  screen,
  setOnline,
  type,
  waitFor,
  within,
} from '../../../test/app';
import { willPick } from '../../../test/mocks/pickers';

const footBar = async () => within(await screen.findByTestId('foot-bar'));

test('acceptance 6: the third diver waits, and is confirmed when one cancels', async () => {
  const [organizer, first, second, third] = await Promise.all([1, 2, 3, 4].map(() => newDiver()));
  const { id } = await organizer.publish({ type: 'course', capacity: 2 });
  for (const diver of [first, second]) await diver.post(`/activities/${id}/registrations`);

  await openApp(`/activity/${id}`, third);
  await press('Join waitlist');
  await type('Note for the organizer', 'I have my own gear');
  await press('Join waitlist');
  expect(await (await footBar()).findByText('Waitlist #1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave waitlist' })).toBeOnTheScreen();
  expect(screen.getByText('I have my own gear')).toBeOnTheScreen();
  closeApp();
  await AsyncStorage.clear();

  await openApp(`/activity/${id}`, first);
  await press('Cancel my spot');
  fireEvent.press(await screen.findByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await press('Cancel my spot');
  await screen.findByText('Cancel your registration?');
  await press('Cancel registration');
  await screen.findByRole('button', { name: 'Join waitlist' });
  closeApp();

  await openApp(`/activity/${id}`, third);
  expect(await (await footBar()).findByText('Confirmed')).toBeOnTheScreen();
});

test('acceptance 7: a lower rank is blocked, with the reason', async () => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id } = await organizer.publish({ minCertRank: 3 });
  await diver.post('/me/certifications', { agency: 'PADI', level: 'Open Water Diver' });
  await openApp(`/activity/${id}`, diver);
  await press('Register');
  expect(
    await screen.findByText(/cannot register yet: this activity needs Advanced level/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/This needs Advanced Open Water Diver or higher/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send registration' })).toBeDisabled();
});

test('a document uploaded in the form is kept on the profile, and the form carries on', async () => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id } = await organizer.publish({ requiredDocKinds: ['insurance'] });
  await openApp(`/activity/${id}/register`, diver);
  willPick('policy.pdf', Buffer.from('%PDF-1.4\n%%EOF'));
  await press('Choose PDF: Dive insurance');
  await press(/^Keep on my profile/);
  await press('Save');
  await press('Send registration');
  await (await footBar()).findByText('Confirmed');
  const [{ fileId }] = (await diver.get(`/activities/${id}`)).registration.documents;
  expect((await diver.get('/me/documents')).items).toMatchObject([{ kind: 'insurance', fileId }]);
});

test('a guest reads the place’s own time, gets directions and shares the link', async () => {
  const dates = {
    startAt: '2099-03-12T19:00:00Z',
    endAt: '2099-03-13T02:00:00Z',
    timeZone: 'Pacific/Fiji',
  };
  const { id } = await (await newDiver()).publish(dates);
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp('/?place=Nuweiba%2C%20Egypt&at=29.03%2C34.66&km=100');
  await screen.findByDisplayValue('Nuweiba, Egypt');
  act(() => router.push(`/activity/${id}`));
  expect(await screen.findByText('61 km from Nuweiba')).toBeOnTheScreen();
  expect(await screen.findByText('Fri 13 March 2099, 07:00 – 14:00')).toBeOnTheScreen();
  expect(screen.getByText(/^Fiji time · starts .* your time$/)).toBeOnTheScreen();

  await press('Directions');
  const mapsApp = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:';
  expect(opened).toHaveBeenCalledWith(expect.stringContaining(`${mapsApp}28.498400,34.520700`));
  await press('Add to calendar');
  expect(opened.mock.lastCall[0]).toMatch(`/api/activities/${id}/calendar.ics`);
  await press('Share');
  expect(shared).toHaveBeenCalledWith({ message: expect.stringContaining(`/activity/${id}`) });
});

test('a meeting point on the open sea names its offset with the right sign', async () => {
  const { id } = await (await newDiver()).publish({ timeZone: 'Etc/GMT+3' });
  await openApp(`/activity/${id}`);
  expect(await screen.findByText(/^UTC−3 time/)).toBeOnTheScreen();
});

test.each([
  ['Closed', { regDeadline: inDays(-1) }, {}],
  ['In progress', { startAt: inDays(-1) }, {}],
  ['Storm warning', {}, { status: 'cancelled', cancelReason: 'Storm warning' }],
])('the bar says "%s", and offers no registration', async (words, values, change) => {
  const organizer = await newDiver();
  const { id } = await organizer.publish(values);
  await organizer.patch(`/activities/${id}`, change);
  await openApp(`/activity/${id}`);
  const bar = await footBar();
  expect(bar.getByText(words)).toBeOnTheScreen();
  expect(bar.queryByRole('button')).toBeNull();
});

test('a booked page that was never opened is there offline, after weeks away', async () => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id } = await organizer.publish({ meetingNote: 'By the blue boat' });
  await diver.post(`/activities/${id}/registrations`);
  await openApp('/calculators', diver);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('dive.cache')).toContain('By the blue boat'),
  );
  const kept = JSON.parse(await AsyncStorage.getItem('dive.cache'));
  await setOnline(false);
  closeApp();
  // The cache is stored at most once a second, so a last write may still be due.
  await new Promise((done) => setTimeout(done, 1500));
  await AsyncStorage.setItem(
    'dive.cache',
    JSON.stringify({ ...kept, timestamp: Date.parse(inDays(-60)) }),
  );
  await organizer.patch(`/activities/${id}`, { meetingNote: 'Not known to the device' });

  await openApp(`/activity/${id}`, diver);
  expect(await screen.findByText('By the blue boat')).toBeOnTheScreen();
  expect((await footBar()).getByText('Confirmed')).toBeOnTheScreen();
});

test('a form that was opened by its link ends on the activity’s page', async () => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id } = await organizer.publish({ regMode: 'approval' });
  await openApp(`/activity/${id}/register`, diver);
  await press('Send registration');
  expect(await (await footBar()).findByText('Awaiting approval')).toBeOnTheScreen();
});

test('after registering, Back returns to the tab that the activity was opened from', async () => {
  const diver = await newDiver();
  const { id } = await (await newDiver()).publish();
  const app = await openApp('/community', diver);
  act(() => router.push(`/activity/${id}`));
  await press('Register');
  await type('Note for the organizer', 'See you there');
  await press('Send registration');
  await (await footBar()).findByText('Confirmed');
  await press('Back');
  await waitFor(() => expect(app.getPathname()).toBe('/community'));
});

test('an organizer who holds a spot can give it up', async () => {
  const organizer = await newDiver();
  const { id } = await organizer.publish();
  await organizer.post(`/activities/${id}/registrations`);
  await openApp(`/activity/${id}`, organizer);
  await press('Cancel my spot');
  await press('Cancel registration');
  expect(await screen.findByText(/^0 confirmed/)).toBeOnTheScreen();
});
