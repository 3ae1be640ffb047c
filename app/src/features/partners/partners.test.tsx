import { fireEvent } from '@testing-library/react-native';
import { befriend } from '../../../../api/test/friends';
import {
  closeApp,
  inDays,
  newDiver,
  openApp,
  pick,
  press,
  screen,
  setOnline,
  type,
  unique,
  waitFor,
} from '../../../test/app';

const day = (days: number) => inDays(days).slice(0, 10);
const turnOn = async (name: string) =>
  fireEvent(await screen.findByLabelText(name), 'valueChange', true);

test('a trip is posted, finds a diver with the reasons, and is deleted', async () => {
  const [me, lee] = await Promise.all([newDiver(), newDiver(unique('Lee'))]);
  const bonaire = { placeName: 'Kralendijk', lat: 12.15, lon: -68.27 };
  const his = await lee.post('/me/trips', { ...bonaire, startOn: day(4), endOn: day(12) });

  await openApp('/community?section=partners', me);
  await press('Add a trip');
  await press('Post trip');
  expect(await screen.findByText('Choose where you are going.')).toBeOnTheScreen();
  await press('Destination');
  await type('Town, island or region', 'kralendijk');
  await press(/^Kralendijk/);
  await pick('First day', day(8));
  await pick('Last day', day(15));
  await press('Post trip');
  expect(await screen.findByText(lee.displayName)).toBeOnTheScreen();
  expect(screen.getAllByText('5 days in common')).not.toHaveLength(0);
  await lee.delete(`/me/trips/${his.id}`);

  await press('Edit the trip to Kralendijk');
  await press('Delete trip');
  await screen.findByText(/^Delete your trip to Kralendijk/);
  await press('Delete trip');
  expect(await screen.findByText('Know nobody where you are going?')).toBeOnTheScreen();
  expect((await me.get('/me/trips')).items).toEqual([]);
});

test('the notice of an overlap opens the trip that it is about', async () => {
  const [me, lee] = await Promise.all([newDiver(), newDiver(unique('Lee'))]);
  const utila = { placeName: 'Utila', lat: 16.1, lon: -86.9, startOn: day(40), endOn: day(44) };
  await me.post('/me/trips', { ...utila, placeName: 'Gozo', lon: 14, startOn: day(2) });
  for (const diver of [me, lee]) await diver.post('/me/trips', utila);

  await openApp('/notifications', me);
  await press(/has a trip to Utila/);
  expect(await screen.findByRole('button', { name: 'Edit the trip to Utila' })).toBeOnTheScreen();
  expect(await screen.findByText(lee.displayName)).toBeOnTheScreen();
});

test('a friend is invited from their profile, and we pair up on the dive', async () => {
  const [me, mia, organizer] = await Promise.all([newDiver(), newDiver('Mia'), newDiver()]);
  await befriend(me, mia);
  const dive = await organizer.publish();
  const at = `/activities/${dive.id}`;
  await me.post(`${at}/registrations`, {});
  const shared = await organizer.publish();
  for (const diver of [me, mia])
    await diver.post(`/activities/${shared.id}/registrations`, { showGoing: true });

  await openApp(`/diver/${mia.username}`, me);
  await press('Invite to a dive');
  await screen.findByText('Going');
  expect(screen.queryByRole('button', { name: `Invite: ${shared.title}` })).toBeNull();
  await press(`Invite: ${dive.title}`);
  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  await waitFor(async () => expect((await mia.get('/invitations')).items).toHaveLength(1));

  await mia.post(`${at}/registrations`, { showGoing: true });
  closeApp();
  await openApp(`/activity/${dive.id}`, me);
  expect(await screen.findByText('Mia is going')).toBeOnTheScreen();
  await turnOn('Friends see that I am going');
  await waitFor(async () => expect((await mia.get(at)).friendsGoing).toMatchObject({ count: 1 }));
  await mia.post(`${at}/pairs`, { username: me.username });
  await screen.findByRole('button', { name: 'Accept Mia as your buddy' });
  await setOnline(false);
  await press('Accept Mia as your buddy');
  await screen.findByText(/offline, so nothing was sent/);
  await waitFor(() => expect(screen.queryByText('Your buddy')).toBeNull());
  await setOnline(true);
  await press('Accept Mia as your buddy');
  expect(await screen.findByText('Your buddy')).toBeOnTheScreen();
  await waitFor(async () => expect((await mia.get(`${at}/buddy`)).buddy?.id).toBe(me.id));
});
