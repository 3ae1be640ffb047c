import { befriend } from '../../../../api/test/friends';
import {
  newDiver,
  openApp,
  press,
  screen,
  setOnline,
  type,
  unique,
  waitFor,
} from '../../../test/app';

const friendshipsOf = async (diver) => (await diver.get('/friendships')).items;

test('acceptance 11: a certification marked private is not on the profile', async () => {
  const [mia, viewer] = await Promise.all([newDiver(), newDiver()]);
  const card = { agency: 'PADI', public: true, number: 'N-77123' };
  await mia.post('/me/certifications', { ...card, level: 'Open Water Diver' });
  const { id } = await mia.post('/me/certifications', { ...card, level: 'Rescue Diver' });
  await mia.patch(`/me/certifications/${id}`, { public: false });

  await openApp(`/diver/${mia.username}`, viewer);
  expect(await screen.findByText('Open Water Diver')).toBeOnTheScreen();
  expect(screen.queryByText(/Rescue|N-77123/)).toBeNull();
});

test('acceptance 12: Back from an activity opened in Community returns there', async () => {
  const [me, mia, organizer] = await Promise.all([newDiver(), newDiver(), newDiver()]);
  await befriend(me, mia);
  const dive = await organizer.publish();
  await mia.post(`/activities/${dive.id}/registrations`, { showGoing: true });

  const app = await openApp('/community', me);
  await press(new RegExp(dive.title), 'link');
  await waitFor(() => expect(app.getPathname()).toBe(`/activity/${dive.id}`));
  await press('Back');
  await waitFor(() => expect(app.getPathname()).toBe('/community'));
  expect(screen.getByText('Your friends are going')).toBeOnTheScreen();
});

test('a card in Community follows my registration', async () => {
  const [me, mia, organizer] = await Promise.all([newDiver(), newDiver('Mia'), newDiver()]);
  await befriend(me, mia);
  const dive = await organizer.publish();
  await mia.post(`/activities/${dive.id}/registrations`, { showGoing: true });

  await openApp('/community', me);
  await press(new RegExp(dive.title), 'link');
  await press('Register');
  await press('Send registration');
  await screen.findByLabelText('I need a buddy');
  await press('Back');
  expect(await screen.findByText('6 of 8 spots left')).toBeOnTheScreen();
});

test('Discover stops counting a friend whom I remove', async () => {
  const [me, mia] = await Promise.all([newDiver(), newDiver('Mia')]);
  await befriend(me, mia);
  const dive = await me.publish();
  await mia.post(`/activities/${dive.id}/registrations`, { showGoing: true });

  await openApp(`/?q=${dive.title.split(' ').at(-1)}`, me);
  await screen.findByText('1 friend going');
  await press(new RegExp(dive.title), 'link');
  await press(/Mia is going/);
  await press(new RegExp(`@${mia.username}`));
  await press('More options');
  await press(/Remove friend/);
  await screen.findByText('Remove Mia from your friends?');
  await press('Remove friend');
  await screen.findByRole('button', { name: 'Add friend' });
  await press('Back');
  await press('Back');
  await screen.findByRole('link', { name: new RegExp(dive.title) });
  await waitFor(() => expect(screen.queryByText('1 friend going')).toBeNull());
});

test('an answer shows at once, and rolls back with a message when it cannot be sent', async () => {
  const [me, kai] = await Promise.all([newDiver(), newDiver('Kai')]);
  await kai.post('/friendships', { username: me.username });
  await openApp('/community', me);
  expect(await screen.findByRole('tab', { name: 'Community, 1 new' })).toBeOnTheScreen();
  await screen.findByText('Requests · 1');

  await setOnline(false);
  await press('Accept Kai');
  expect(await screen.findByText(/offline, so nothing was sent/)).toBeOnTheScreen();
  expect(await screen.findByText('Requests · 1')).toBeOnTheScreen();

  await setOnline(true);
  await press('Accept Kai');
  expect(await screen.findByText('Friends · 1')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Community' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await friendshipsOf(kai)).toMatchObject([{ status: 'accepted' }]),
  );
});

test('a diver is found without accents and asked, and my code is at hand', async () => {
  const surname = unique('Zak');
  const [me, lukasz] = await Promise.all([newDiver(), newDiver(`Łukasz ${surname}`)]);
  await openApp('/community', me);
  await type('Divers and organizations', `lukasz ${surname}`);
  await press(`Add Łukasz ${surname} as a friend`);
  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  await waitFor(async () => expect(await friendshipsOf(lukasz)).toHaveLength(1));

  await press('My link and code');
  expect(await screen.findByLabelText('QR code of your personal link')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`/diver/${me.username}$`))).toBeOnTheScreen();
});
