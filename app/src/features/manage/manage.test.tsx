import { act, fireEvent } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { signOut } from '@/features/accounts/session';
import { PNG } from '../../../../api/test/files';
import {
  closeApp,
  newDiver,
  openApp,
  press,
  screen,
  setOnline,
  type,
  unique,
  waitFor,
} from '../../../test/app';
import { disk } from '../../../test/mocks/file-system';
import { willPick } from '../../../test/mocks/pickers';

const keptMaterials = () => [...disk.keys()].filter((uri) => uri.includes('/materials/'));

test('an organizer removes a diver, undoes that, and shares the list', async () => {
  const [sam, mia] = await Promise.all([newDiver(), newDiver('Mia')]);
  const { id } = await sam.publish();
  await mia.post(`/activities/${id}/registrations`, { note: 'Size M' });
  await sam.patch(`/activities/${id}`, { minDives: 20 });

  await openApp('/notifications', sam);
  await press(/Mia/);
  expect(await screen.findByText('Does not meet: 20 logged dives')).toBeOnTheScreen();
  expect(screen.getByText('Unpaired')).toBeOnTheScreen();
  await press('Remove: Mia');
  await press('Remove');
  await screen.findByRole('button', { name: 'Share the link' });
  await press('Rejected', 'radio');
  await press('Undo: Mia');
  await screen.findByRole('radio', { name: 'Awaiting approval · 1' });

  await press('List', 'tab');
  await press('Export as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(Buffer.from(disk.get(uri)).toString()).toMatch(/Mia,\w+,Awaiting approval,.*Size M/);
});

test('a material is kept on the phone, opens offline, and goes at sign-out', async () => {
  const [sam, mia] = await Promise.all([newDiver(), newDiver()]);
  const { id } = await sam.publish();
  await mia.post(`/activities/${id}/registrations`, {});

  await openApp(`/activity/${id}/manage`, sam);
  await press('Materials', 'tab');
  await press('Add material');
  willPick('Site map.png', PNG);
  await press('Choose photo: File');
  await screen.findByText('Attached');
  await press('Save');
  await screen.findByRole('button', { name: 'Remove: Site map' });

  closeApp();
  await openApp(`/activity/${id}`, mia);
  await waitFor(() => expect(keptMaterials()).toHaveLength(1));

  // With the server's copy gone, only the kept one can open.
  const [material] = (await sam.get(`/activities/${id}/materials`)).items;
  await screen.findByText('Site map');
  await sam.delete(`/materials/${material.id}`);
  await setOnline(false);
  await press(/^Site map/);
  expect(await screen.findByLabelText('Site map')).toBeOnTheScreen();

  await act(signOut);
  await waitFor(() => expect(keptMaterials()).toEqual([]));
});

test('a reply’s notification opens its thread, and what is typed during a post is kept', async () => {
  const [sam, mia] = await Promise.all([newDiver('Sam'), newDiver('Mia')]);
  const path = `/activities/${(await sam.publish()).id}/posts`;
  const { id: parentId } = await mia.post(path, { body: 'Is there nitrox?' });
  await sam.post(path, { body: 'Yes, 32%.', parentId });
  await sam.post(path, { body: 'Bring a torch.' });

  await openApp('/notifications', mia);
  await press(/Sam replied/);
  expect(await screen.findByText('Yes, 32%.')).toBeOnTheScreen();
  expect(screen.queryByText('Bring a torch.')).toBeNull();
  await press('Show the whole discussion');
  expect(await screen.findByText('Bring a torch.')).toBeOnTheScreen();

  await type('Your post', 'Thanks.');
  // With nothing awaited between them, the typing comes before the server's answer.
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  fireEvent.changeText(screen.getByLabelText('Your post'), 'Thanks. And weights?');
  expect(await screen.findByDisplayValue('And weights?')).toBeOnTheScreen();
});

test('a diver joins a club and posts; the last owner is told why they cannot leave', async () => {
  const [robin, mia] = await Promise.all([newDiver('Robin'), newDiver('Mia')]);
  const { id } = await robin.post('/organizations', { name: unique('Club ') });
  await robin.post(`/organizations/${id}/posts`, { body: 'Welcome.' });

  await openApp(`/organization/${id}`, mia);
  await press('Join');
  await press(/^Discussion/);
  await press('Reply: Robin');
  await type('Your reply', 'Thank you.');
  await press('Post');
  await screen.findByRole('button', { name: 'Delete: Mia' });
  expect(screen.queryByRole('button', { name: 'Delete: Robin' })).toBeNull();
  expect((await robin.get('/notifications')).items).toMatchObject([{ kind: 'discussion_reply' }]);

  closeApp();
  await openApp(`/organization/${id}`, robin);
  await press(/Leave$/);
  await screen.findByText(/^Leave Club/);
  await press('Leave');
  expect(await screen.findByText(/would have no owner/)).toBeOnTheScreen();
});

test('an owner hands a club over, and steps down', async () => {
  const [robin, sam] = await Promise.all([newDiver('Robin'), newDiver('Sam')]);
  const { id } = await robin.post('/organizations', { name: unique('Club ') });
  await robin.post(`/organizations/${id}/invitations`, { username: sam.username });
  await sam.post(`/organizations/${id}/invitations/accept`);

  await openApp(`/organization/${id}`, robin);
  await press('Organization admin');
  await screen.findByText(/^You are the only owner/);
  expect(screen.queryByRole('button', { name: 'Change role: Robin' })).toBeNull();
  for (const [name, action, question] of [
    ['Sam', 'Make owner', 'Make Sam an owner?'],
    ['Robin', 'Make editor', 'Step down as an owner?'],
  ]) {
    await press(`Change role: ${name}`);
    await press(new RegExp(action));
    await screen.findByText(question);
    await press(action);
  }
  await screen.findByRole('button', { name: 'New activity' });
  expect((await robin.get(`/organizations/${id}`)).role).toBe('editor');
  expect((await sam.get(`/organizations/${id}`)).role).toBe('owner');
});
