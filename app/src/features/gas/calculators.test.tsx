import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import { closeApp, openApp, press, screen, setOnline, type } from '../../../test/app';
import { resetEntries } from './entries';

beforeEach(resetEntries);

async function openOffline(calculator: RegExp) {
  await setOnline(false);
  await openApp('/calculators');
  await press(calculator);
}

test('acceptance 1: the best nitrox for 30 m at 1.4, offline', async () => {
  await openOffline(/Best mix/);
  await type('Depth (m)', '30');
  await type('Maximum ppO2 (bar)', '1,4');
  expect(screen.getByLabelText('Oxygen: 35%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/\(MOD\): 30 m/)).toBeOnTheScreen();
  expect(screen.getAllByText(/Guidance only/).length).toBeGreaterThan(0);

  await type('Depth (m)', '151');
  expect(screen.getByText('Enter a value from 1 to 150.')).toBeOnTheScreen();
  expect(screen.queryByTestId('result')).toBeNull();
  await type('Depth (m)', '60');
  expect(screen.queryByLabelText(/^Oxygen/)).toBeNull();
  await press('Work out a trimix');
  expect(screen.getByText('Trimix 20/43')).toBeOnTheScreen();
  await type('Maximum ppO2 (bar)', '');
  expect(screen.queryByTestId('result')).toBeNull();
});

test('acceptance 2: 10/50 gets the red hypoxic warning', async () => {
  await openOffline(/Gas check/);
  await type('Oxygen (%)', '10');
  await type('Helium (%)', '50');
  expect(screen.getByRole('alert', { name: /Hypoxic.*6 m.*Travel gas needed/ })).toBeOnTheScreen();
});

test('acceptance 3: rock bottom for 30 m, in litres and in tens of bar', async () => {
  await openOffline(/Rock bottom/);
  await type('Depth (m)', '30');
  expect(screen.getByText('Start your ascent at 90 bar')).toBeOnTheScreen();
  expect(screen.getByText('1,010 L · 90 bar')).toBeOnTheScreen();
});

test('acceptance 4: Share hands the inputs and results over as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openOffline(/Rock bottom/);
  await type('Depth (m)', '30');
  await press('Share');
  expect(share.mock.calls[0][0].message).toMatch(
    /Depth \(m\): 30.*1,010 L.*no decompression stops.*Guidance only/s,
  );
});

test('stored entries come back, damaged ones fall to the defaults, and a link brings its depth', async () => {
  const state = { sac: '15', stressFactor: { broken: true }, ascentRate: '900' };
  await AsyncStorage.setItem('dive.store.calculators', JSON.stringify({ state, version: 0 }));
  await openApp('/calculators/rock-bottom?depth=18');
  const shown = () =>
    ['Depth (m)', 'SAC (L/min)', 'Stress factor', 'Ascent rate (m/min)'].map(
      (label) => screen.getByLabelText(label).props.value,
    );
  expect(shown()).toEqual(['18', '15', '1.5', '9']);

  await press('Reset to defaults');
  await press('Reset');
  await screen.findByDisplayValue('20');
  closeApp();
  await AsyncStorage.setItem('dive.store.calculators', '{not JSON');
  await openApp('/calculators/rock-bottom');
  expect(shown()).toEqual(['', '20', '1.5', '9']);
});
