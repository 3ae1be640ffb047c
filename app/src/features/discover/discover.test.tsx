import { fromWallClock, shiftDay } from '@dive/core/time';
import { act, fireEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Keyboard } from 'react-native';
import { signOut } from '@/features/accounts/session';
import { today } from '@/lib/dates';
import { useSettings } from '@/stores/settings';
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
  within,
} from '../../../test/app';
import { mapBounds, moveMap, reattachMap } from '../../../test/mocks/maps';
import { daysOf } from './date-choice';
import { splitDates } from './date-phrase';
import { boxAroundMost } from './map/overview';
import { search } from './search';
import { fromLink, toLink } from './search-link';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const FIELD = 'Place, site or activity';
const listed = () => within(screen.getByTestId('results'));
const isGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('dates', () => {
  const days = (from, to = from) => ({ from, to });

  test.each([
    ['Dahab, second week of March', 'Dahab', days('2027-03-08', '2027-03-14')],
    ['dahab in the last week of feb', 'dahab', days('2027-02-22', '2027-02-28')],
    ['Gozo 13-20 March', 'Gozo', days('2027-03-13', '2027-03-20')],
    ['Gozo March 13th', 'Gozo', days('2027-03-13')],
    ['Bali from 28 December to 3 January', 'Bali', days('2027-12-28', '2028-01-03')],
    ['Bali 2 January', 'Bali', days('2028-01-02')],
    ['Paris, Texas in June 2028', 'Paris, Texas', days('2028-06-01', '2028-06-30')],
    ['this weekend', '', 'weekend'],
  ])('"%s" is words and dates', (typed, text, dates) => {
    expect(splitDates(typed, '2027-01-06')).toEqual({ text, dates });
  });

  test.each(['Viña del Mar', 'Mayotte', 'Room 101', 'Gozo 30 February'])(
    '"%s" has no dates',
    (typed) => {
      expect(splitDates(typed, '2027-01-06')).toBeUndefined();
    },
  );

  test('Spanish is read too', () => {
    useSettings.setState({ language: 'es' });
    const read = splitDates('Dahab, la segunda semana de marzo', '2027-01-06');
    useSettings.setState({ language: 'system' });
    expect(read).toEqual({ text: 'Dahab', dates: days('2027-03-08', '2027-03-14') });
  });

  test('this weekend is what is left of it', () => {
    expect(daysOf('weekend', '2027-01-06')).toEqual(days('2027-01-09', '2027-01-10'));
    expect(daysOf('weekend', '2027-01-09')).toEqual(days('2027-01-09', '2027-01-10'));
    expect(daysOf('weekend', '2027-01-10')).toEqual(days('2027-01-10'));
  });
});

describe('links', () => {
  const where = {
    kind: 'place',
    label: 'Fiji',
    lat: -17,
    lon: 179,
    extent: [176, -21, -178, -12],
    country: 'FJ',
  };
  const full = search.parse({
    where,
    radiusKm: 50,
    text: 'a&b',
    dates: { from: '2027-03-08', to: '2027-03-14' },
    types: ['dive', 'course'],
    flags: ['spots'],
    sort: 'nearest',
    view: 'map',
  });

  test('a search comes back whole, and a damaged link loses only its damaged parts', () => {
    expect(fromLink(toLink(full, true))).toEqual(full);
    const damaged = { at: '91,x', km: '5', sort: 'nearest', dates: '2027-02-30,2', q: 'reef' };
    expect(fromLink(damaged)).toEqual(search.parse({ text: 'reef' }));
  });

  test.each(['device', 'area'])('the position stays out of a link: %s', (kind) => {
    const link = toLink(search.parse({ ...full, where: { ...where, kind } }), true);
    expect(JSON.stringify(link)).not.toMatch(/179|176|-17/);
  });
});

test('a map too narrow for everything frames the most, across 180° too', () => {
  const positions = [34, 179, -179, 150, -80].map((lon, lat) => ({ lat, lon }));
  expect(boxAroundMost(positions, 60)).toEqual([150, 1, -179, 3]);
  expect(boxAroundMost([], 60)).toBeUndefined();
});

test('cards tell their state, and filters narrow the list and outlive a restart', async () => {
  const [organizer, diver] = await Promise.all([newDiver(), newDiver()]);
  const word = unique('kelp');
  const day = shiftDay(today(), 20);
  const at = (on, time) => fromWallClock({ day: on, time }, 'Africa/Cairo');
  const publish = (title, values) => organizer.publish({ title: `${title} ${word}`, ...values });
  await publish('Trip', { startAt: inDays(-2), endAt: inDays(30) });
  const full = await publish('Night', {
    startAt: at(day, '21:00'),
    endAt: at(day, '23:00'),
    capacity: 1,
  });
  const next = shiftDay(day, 1);
  await publish('Midnight', {
    type: 'course',
    startAt: at(next, '00:00'),
    endAt: at(next, '02:00'),
  });
  await diver.post(`/activities/${full.id}/registrations`, {});

  await openApp('/');
  await type(FIELD, word);
  await press(`Search activities for “${word}”`);
  expect(await screen.findByText('3 activities')).toBeOnTheScreen();
  for (const text of [
    'In progress',
    'Registration closed',
    'Full · waitlist open',
    '8 of 8 spots left',
  ])
    expect(await listed().findByText(text)).toBeOnTheScreen();

  const lowerKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Filters');
  expect(lowerKeyboard).toHaveBeenCalled();
  await pick('From', day);
  await press('Show 2 activities');
  await isGone(`Midnight ${word}`);
  expect(screen.getByText('21:00 – 23:00 local time')).toBeOnTheScreen();

  await press('Type');
  await press('Course', 'checkbox');
  await press('Show 0 activities');
  closeApp();
  await openApp('/');
  expect(await screen.findByDisplayValue(word)).toBeOnTheScreen();
  await press('Try any dates (1)');
  expect(await screen.findByText(`Midnight ${word}`)).toBeOnTheScreen();
  await press('Remove filter: Course');
  expect(await screen.findByText(`Night ${word}`)).toBeOnTheScreen();

  await setOnline(false);
  await press('Free spots', 'checkbox');
  expect(await screen.findByText(/You are offline\. Updated .* minute ago/)).toBeOnTheScreen();
  expect(screen.getByText(/results of your last search/)).toBeOnTheScreen();
  expect(screen.getByText(`Night ${word}`)).toBeOnTheScreen();
});

test('a personal list is not left on show after its diver has signed out', async () => {
  const diver = await newDiver();
  const { title } = await (await newDiver()).publish({ title: unique('wall') });
  await openApp(`/?only=qualify&q=${title}`, diver);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await setOnline(false);
  await act(signOut);
  await isGone(title);
});

test('the map works across 180°, zooms into a cluster and lists what is on one point', async () => {
  const organizer = await newDiver();
  const word = unique('manta');
  const publish = (title, lon, more = {}) =>
    organizer.publish({
      title: `${title} ${word}`,
      lat: -16.8,
      lon,
      placeName: 'Taveuni',
      ...more,
    });
  const site = await organizer.post('/sites', { name: `Wall ${word}`, lat: -16.8, lon: 179.95 });
  for (const title of ['One', 'Two', 'Three']) await publish(title, 179.95, { siteId: site.id });
  await publish('East', -179.95);
  await publish('Far', 0);

  await openApp(`/?view=map&q=${word}`);
  await moveMap([179.8, -17, 180.2, -16.6]);
  await reattachMap();
  expect(mapBounds()).toEqual([179.8, -17, 180.2, -16.6]);
  await press(`Dive: East ${word}`);
  expect(await screen.findByText(`East ${word}`)).toBeOnTheScreen();
  expect(screen.queryByLabelText(`Dive: Far ${word}`)).toBeNull();

  await press('3 activities, 1 dive site');
  for (const name of ['One', 'Two', 'Three', 'Wall'])
    expect(await screen.findByText(new RegExp(`${name} ${word}`))).toBeOnTheScreen();

  await publish('Near', 179.9);
  await moveMap([-180, -80, 180, 80]);
  await press('5 activities, 1 dive site');
  await waitFor(() => expect(mapBounds()[3] - mapBounds()[1]).toBeLessThan(90));
});

test('location is asked for on "Near me" alone; refused, the map goes to the last place', async () => {
  const ask = jest.mocked(Location.requestForegroundPermissionsAsync);
  const title = unique('Quarry ');
  const organizer = await newDiver();
  await organizer.publish({ title, lat: 50.04, lon: 19.91, placeName: 'Kraków, Poland' });
  const app = await openApp('/');
  await type(FIELD, 'tromso');
  fireEvent(screen.getByLabelText(FIELD), 'submitEditing');
  expect(await screen.findByDisplayValue(/^Tromsø/)).toBeOnTheScreen();
  await press('Clear search');
  await press('Show map');
  await moveMap([0, 0, 10, 10]);
  expect(ask).not.toHaveBeenCalled();

  ask.mockResolvedValue({ granted: false } as never);
  await press('Near me');
  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  await waitFor(() => expect(mapBounds()[1]).toBeGreaterThan(65));

  ask.mockResolvedValue({ granted: true } as never);
  const coords = { latitude: 50.06143, longitude: 19.93658 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords } as never);
  await press('Near me');
  await press('Show list');
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText('Kraków, Poland · 3 km')).toBeOnTheScreen();
  expect(app.getSearchParams()).toEqual({});
});
