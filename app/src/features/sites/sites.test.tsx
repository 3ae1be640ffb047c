import { Platform } from 'react-native';
import {
  FIXED_USER,
  newDiver,
  openApp,
  press,
  screen,
  signInOverForm,
  type,
  unique,
  waitFor,
} from '../../../test/app';
import { extra } from '../../../test/mocks/constants';
import { mapBounds, pressMap } from '../../../test/mocks/maps';
import { willPick } from '../../../test/mocks/pickers';

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

async function addSite() {
  const diver = await newDiver();
  const site = await diver.post('/sites', { name: unique('Rainbow '), lat: -16.77, lon: 179.95 });
  return { diver, site };
}

afterEach(() => (extra.hasGoogleMapsKey = true));

test('acceptance 9: a guest saves a condition, signs in, and finds the note intact', async () => {
  const { site } = await addSite();
  await openApp(`/site/${site.id}`);
  expect(await screen.findByRole('image', { name: `Pin at ${site.name}` })).toBeOnTheScreen();
  const [west, south, east, north] = mapBounds();
  expect((west + east) / 2).toBeCloseTo(site.lon);
  expect((south + north) / 2).toBeCloseTo(site.lat, 1);

  await press('Add conditions');
  await type('Note', 'Surge at the entry');
  await press('Save');
  await signInOverForm(FIXED_USER);
  expect(screen.getByDisplayValue('Surge at the entry')).toBeOnTheScreen();

  await press('Save');
  expect(await screen.findByText('Surge at the entry')).toBeOnTheScreen();
  expect(screen.queryByText('No current')).toBeNull();
  await press(/^Delete the entry/);
  await press('Delete');
  expect(await screen.findByText(/Nobody has logged/)).toBeOnTheScreen();
});

test("a guest's photo survives the sign-in", async () => {
  const { diver, site } = await addSite();
  await openApp(`/site/${site.id}`);
  await press('Add a photo');
  willPick('arch.png', PIXEL);
  await press('Choose photo: Photo');
  await screen.findByText('arch.png');
  await type(/^Caption/, 'The arch');
  await press('Save');
  await signInOverForm(FIXED_USER);
  await press('Save');
  expect(await screen.findByRole('button', { name: 'The arch' })).toBeOnTheScreen();
  const [{ fileId }] = (await diver.get(`/sites/${site.id}/photos`)).items;
  expect(await diver.get(`/files/${fileId}/info`)).toMatchObject({ name: 'arch.png' });
});

test('adding a site hints at a namesake close by, and may go on all the same', async () => {
  const { diver, site } = await addSite();
  const app = await openApp('/site/new', diver);
  await type('Name', site.name.toUpperCase());
  await press('Drop a pin on the map');
  await pressMap({ lat: site.lat + 0.02, lon: site.lon });
  expect(await screen.findByRole('button', { name: site.name })).toHaveTextContent(/2 km away/);
  await press('Add as another site');
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/site\/[0-9a-f-]{36}$/));
  expect((await diver.get(`/sites?q=${site.name}`)).items).toHaveLength(2);
});

test('whoever added a site corrects it', async () => {
  const { diver, site } = await addSite();
  await openApp(`/site/${site.id}`, diver);
  await press('Edit dive site');
  await type(/^Maximum depth/, '27,5');
  await press('Save');
  expect(await screen.findByText('To 27.5 m')).toBeOnTheScreen();
  expect(await diver.get(`/sites/${site.id}`)).toMatchObject({ ...site, maxDepthM: 27.5 });
});

test('a build with no Google key says so on Android, and draws the map on iOS', async () => {
  extra.hasGoogleMapsKey = false;
  const { site } = await addSite();
  await openApp(`/site/${site.id}`);
  await (Platform.OS === 'ios' ? screen.findByTestId('map') : screen.findByText(/Google Maps/));
  expect(screen.queryByText(/no Google Maps key/) !== null).toBe(Platform.OS === 'android');
  expect(screen.queryByTestId('map') !== null).toBe(Platform.OS === 'ios');
});
