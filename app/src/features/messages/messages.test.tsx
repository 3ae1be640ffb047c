import { act, fireEvent } from '@testing-library/react-native';
import {
  inDays,
  newDiver,
  openApp,
  press,
  screen,
  setOnline,
  type,
  waitFor,
} from '../../../test/app';
import { signOut } from '../accounts/session';
import { sentenceOf } from '../notifications/describe';
import { useSocket } from './socket';
import { useUnsent } from './unsent';

const connected = () => waitFor(() => expect(useSocket.getState().send).not.toBeNull());

async function participant() {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id, title } = await organizer.publish();
  await diver.post(`/activities/${id}/registrations`, {});
  await diver.post('/notifications/read', {});
  const moveStart = () =>
    organizer.patch(`/activities/${id}`, { startAt: inDays(11), endAt: inDays(11.25) });
  return { diver, id, moveStart, sentence: `${title} has new dates.` };
}

test('acceptance 8: with change notifications on, a banner opens the activity', async () => {
  const { diver, id, moveStart, sentence } = await participant();
  const app = await openApp('/messages', diver);
  await connected();
  await moveStart();
  fireEvent.press(await screen.findByText(sentence));
  await waitFor(() => expect(app.getPathname()).toBe(`/activity/${id}`));
});

test('acceptance 8: with them off, there is no banner and the inbox keeps the notice', async () => {
  const { diver, moveStart, sentence } = await participant();
  await openApp('/settings/notifications', diver);
  fireEvent(await screen.findByLabelText('Activity changes'), 'valueChange', false);
  await waitFor(async () =>
    expect((await diver.get('/me/notification-prefs')).changeToActivity).toBe(false),
  );
  await press('Messages', 'tab');
  await connected();
  await moveStart();
  await screen.findAllByRole('button', { name: 'Notifications, 1 new' });
  expect(screen.queryByText(sentence)).toBeNull();
  await press('Notifications, 1 new');
  expect(await screen.findByText(sentence)).toBeOnTheScreen();
});

test('a conversation is read and answered, and a drop keeps the draft and misses nothing', async () => {
  const [ana, ben] = await Promise.all([newDiver('Ana'), newDiver('Ben')]);
  await ana.post('/messages', { to: ben.id, body: 'Dive at nine?' });
  await openApp('/messages', ben);
  await screen.findByRole('tab', { name: 'Messages, 1 new' });
  await press(/Dive at nine/, 'link');
  await screen.findByRole('tab', { name: 'Messages' });

  await type('Message', 'Nine is good');
  expect(screen.getByDisplayValue('Nine is good')).toHaveStyle({ height: 'auto' });
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await ana.post('/messages', { to: ben.id, body: 'Bring a torch' });
  await setOnline(true);
  await screen.findByText('Bring a torch');
  await connected();
  await press('Send');
  await screen.findByText(/· Sent$/);
  const { items } = await ana.get(`/messages?with=${ben.id}`);
  expect(items.map(({ body }) => body)).toEqual(['Nine is good', 'Bring a torch', 'Dive at nine?']);
});

test('the first message to an organizer names the activity', async () => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const { id } = await organizer.publish();
  await openApp(`/activity/${id}`, diver);
  await press('Message the organizer');
  await screen.findByText('Goes with your message');
  await connected();
  for (const text of ['Can I rent a suit?', 'Size M']) {
    await type('Message', text);
    await press('Send');
  }
  await waitFor(async () =>
    expect((await organizer.get(`/messages?with=${diver.id}`)).items).toMatchObject([
      { body: 'Size M', activity: null },
      { body: 'Can I rent a suit?', activity: { id } },
    ]),
  );
});

test('a refused message keeps its text and says why, until sign-out', async () => {
  const [ana, ben] = await Promise.all([newDiver(), newDiver()]);
  await openApp(`/chat/${ana.username}`, ben);
  await connected();
  await type('Message', 'x'.repeat(4001));
  expect(screen.getByText('4001 characters. Use at most 4000.')).toBeOnTheScreen();
  await screen.findByText('No messages yet');
  await ana.post('/blocks', { username: ben.username });
  await type('Message', 'Hello');
  await press('Send');
  await screen.findByText('Not sent. This diver cannot be reached.');
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  await act(signOut);
  expect(useUnsent.getState().outgoing).toEqual([]);
});

test('a diver who blocked me reads like one who does not exist', async () => {
  const [ana, ben] = await Promise.all([newDiver(), newDiver()]);
  await ana.post('/blocks', { username: ben.username });
  await openApp(`/chat/${ana.username}`, ben);
  expect(await screen.findByText('This diver cannot be reached')).toBeOnTheScreen();
  expect(screen.queryByText(/block/i)).toBeNull();
});

test('a session that ends elsewhere opens the sign-in sheet', async () => {
  const diver = await newDiver();
  await openApp('/messages', diver);
  await connected();
  await diver.post('/auth/sign-out');
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test.each([
  ['2020-03-01', 'Wing was due for service on 1 March 2020.'],
  ['2099-03-01', 'Wing is due for service on 1 March 2099.'],
])('a service due on %s is told in the right tense', (dueOn, sentence) => {
  const details = { equipmentName: 'Wing', dueOn };
  expect(sentenceOf({ kind: 'service_due', details })).toBe(sentence);
});
