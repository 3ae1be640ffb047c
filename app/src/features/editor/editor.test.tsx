import {
  newDiver,
  openApp,
  pick,
  press,
  screen,
  signInOverForm,
  type,
  unique,
  waitFor,
} from '../../../test/app';
import { pressMap } from '../../../test/mocks/maps';

const YEAR = new Date().getFullYear() + 1;
const lastSunday = (month: number) => {
  const last = new Date(Date.UTC(YEAR, month, 0));
  return new Date(last.getTime() - last.getUTCDay() * 86_400_000).toISOString().slice(0, 10);
};

async function choosePlace(typed: string, match: RegExp) {
  await press(/^Meeting point/);
  await type('Place, dive site or coordinates', typed);
  await press(match);
}

async function fillIn(title: string, place = 'leba', match = /^Łeba/) {
  await type('Title', title);
  await choosePlace(place, match);
  await pick('Start date', `${YEAR}-03-13`);
  await type('Capacity', '2');
}

async function savedActivity(app, diver) {
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/activity\/[\da-f-]{36}$/));
  return diver.get(app.getPathname().replace('/activity', '/activities'));
}

test('acceptance 5: a published course appears in the Discover list and on the map', async () => {
  const title = unique('Baltic wreck course ');
  await openApp(`/?q=${encodeURIComponent(title)}`, await newDiver());
  await screen.findByText('Nothing matches');
  await press('New activity');
  await press('Course', 'radio');
  await fillIn(title);
  await press('Publish');
  await screen.findByText('Your activity is published.');
  await press('Back');
  expect(await screen.findByRole('link', { name: new RegExp(title) })).toHaveTextContent(
    /2 of 2 spots left/,
  );
  await press('Show map');
  expect(await screen.findByRole('button', { name: `Course: ${title}` })).toBeOnTheScreen();
});

test('a guest fills in every field, signs in on saving, and loses nothing', async () => {
  const diver = await newDiver();
  const site = await diver.post('/sites', {
    name: unique('Great White Wall '),
    lat: -16.8,
    lon: 179.9,
  });
  const app = await openApp(`/activity/new?siteId=${site.id}`);
  await type('Title', 'Soft corals');
  await type('Description', 'Two tanks.');
  await type('Planned depth (m)', '27,5');
  await type('How to find you', 'At the jetty');
  await pick('Start date', `${YEAR}-03-13`);
  await pick('Start time', '07:00');
  await pick('Last day to register', `${YEAR}-03-10`);
  await type('Capacity', '6');
  await type('Price', 'FJ$250');
  await press('I approve each', 'radio');
  await press('Advanced', 'radio');
  await type('Minimum logged dives', '30');
  await press('Dive insurance', 'checkbox');
  await press('Save draft');
  await signInOverForm(diver);
  await press('Save draft');
  expect(await savedActivity(app, diver)).toMatchObject({
    status: 'draft',
    title: 'Soft corals',
    description: 'Two tanks.',
    plannedDepthM: 27.5,
    siteId: site.id,
    placeName: site.name,
    meetingNote: 'At the jetty',
    timeZone: 'Pacific/Fiji',
    startAt: `${YEAR}-03-12T19:00:00.000Z`,
    endAt: `${YEAR}-03-13T01:00:00.000Z`,
    regDeadline: `${YEAR}-03-10T06:00:00.000Z`,
    capacity: 6,
    priceText: 'FJ$250',
    regMode: 'approval',
    minCertRank: 3,
    minDives: 30,
    requiredDocKinds: ['insurance'],
  });
});

test('a session that ends during an edit keeps the edit', async () => {
  const diver = await newDiver();
  const { id } = await diver.publish();
  await openApp(`/activity/${id}/edit`, diver);
  await type('Title', 'Canyon at dawn');
  await diver.post('/auth/sign-out');
  await press('Save changes');
  await signInOverForm(diver);
  await press('Save changes');
  await screen.findByText('Changes saved.');
  expect((await (await newDiver()).get(`/activities/${id}`)).title).toBe('Canyon at dawn');
});

test('saving again changes nothing, even in the hour that a clock change repeats', async () => {
  const diver = await newDiver();
  const day = lastSunday(10);
  const saved = await diver.publish({
    startAt: `${day}T00:30:15Z`,
    endAt: `${day}T01:30:00Z`,
    timeZone: 'Europe/Warsaw',
  });
  const app = await openApp(`/activity/${saved.id}/edit`, diver);
  await press('Save changes');
  expect(await savedActivity(app, diver)).toEqual(saved);
});

test('an empty form, a skipped time and an early end each get their reason', async () => {
  await openApp('/activity/new', await newDiver());
  await press('Publish');
  expect(await screen.findByText(/^Choose a place/)).toBeOnTheScreen();
  expect(screen.getAllByText('Choose a date and a time.')).toHaveLength(2);

  await fillIn('Night dive');
  await pick('Start date', lastSunday(3));
  await pick('Start time', '02:30');
  await press('Publish');
  expect(await screen.findByText(/^02:30 does not exist there/)).toBeOnTheScreen();
  await pick('Start time', '22:00');
  await press('Publish');
  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('coordinates and a pin bring their name and zone, and a chosen zone stays', async () => {
  const diver = await newDiver();
  const app = await openApp('/activity/new', diver);
  await press('Meeting point');
  await type('Place, dive site or coordinates', '20,36');
  expect(await screen.findByText(/commas could be decimals/)).toBeOnTheScreen();
  await press('Close');
  await fillIn('Drift', `20° 21.717' N, 87° 01.783' W`, /^Use these coordinates/);
  await screen.findByRole('button', { name: 'Meeting point: 20.36195, -87.02972' });
  await screen.findByDisplayValue(/^Cozumel/);

  await press('Time zone: America/Cancun');
  await type('A town in that zone', 'Mérida, Mexico');
  await press(/^America\/Merida/);
  await press('Move the pin');
  await pressMap({ lat: 20.37, lon: -87.03 });
  await press('Save draft');
  expect(await savedActivity(app, diver)).toMatchObject({
    lat: 20.37,
    lon: -87.03,
    timeZone: 'America/Merida',
  });
});

test('a postponed course keeps its length', async () => {
  const diver = await newDiver();
  const weekend = { startAt: `${YEAR}-03-13T07:00:00Z`, endAt: `${YEAR}-03-14T11:00:00Z` };
  const app = await openApp(`/activity/${(await diver.publish(weekend)).id}/edit`, diver);
  await type('Title', '');
  await press('Save changes');
  await screen.findByText('Check the marked fields.');
  await type('Title', 'A week later');
  await waitFor(() => expect(screen.queryByText('Check the marked fields.')).toBeNull());
  await pick('Start date', `${YEAR}-03-20`);
  await press('Save changes');
  expect((await savedActivity(app, diver)).endAt).toBe(`${YEAR}-03-21T11:00:00.000Z`);
});

test('cancelling needs a reason, which the activity keeps', async () => {
  const diver = await newDiver();
  const app = await openApp(`/activity/${(await diver.publish()).id}/edit`, diver);
  await type('Title', 'An edit that is dropped');
  await press('Cancel activity');
  await screen.findByText('Cancel this activity?');
  await press('Cancel activity');
  await screen.findByText('This is required.');
  await type('Reason', 'Storm warning');
  await press('Cancel activity');
  expect(await savedActivity(app, diver)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Storm warning',
  });
});

test('a draft is published from its own page', async () => {
  const diver = await newDiver();
  const { id } = await diver.publish({ status: 'draft' });
  await openApp(`/activity/${id}`, diver);
  await press('Publish');
  await screen.findByText('Your activity is published.');
  expect((await diver.get(`/activities/${id}`)).status).toBe('published');
});

test('a draft is deleted after a question, and none of its screens is left', async () => {
  const diver = await newDiver();
  const { id } = await diver.publish({ status: 'draft' });
  const app = await openApp(`/activity/${id}`, diver);
  await press('Manage');
  await press('Edit');
  await press('Delete draft');
  await screen.findByText('Delete this draft?');
  await press('Delete draft');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
  await expect(diver.get(`/activities/${id}`)).rejects.toThrow('not_found');
});

test("another diver's activity cannot be edited", async () => {
  const { id } = await (await newDiver()).publish();
  await openApp(`/activity/${id}/edit`, await newDiver());
  expect(await screen.findByText('Only its organizers can edit an activity.')).toBeOnTheScreen();
});
