import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { renderSignedInApp } from '@tests/renderApp';
import { pressAndroidBack, setDeviceLocale, setNetworkConnected } from '@tests/support/deviceState';
import { openTab, pressButton, pressControl } from '@tests/support/interactions';

const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(undefined);

async function openSheetFromSettings() {
  await openTab('Settings');
  await pressButton('Crisis help');
  await screen.findByRole('heading', { name: 'Help is within reach' });
}

async function renderSheet(crisisRegion: string | null) {
  const app = await renderSignedInApp({ preferences: { crisisRegion } });
  await openSheetFromSettings();
  return app;
}

function getCallLabels() {
  return screen
    .queryAllByRole('button', { name: /^Call / })
    .map(({ props }) => props.accessibilityLabel);
}

it('follows the device’s region until the user chooses one', async () => {
  setDeviceLocale('en', 'DE');

  await renderSheet(null);

  expect(getCallLabels()).toEqual(['Call 0800 111 0 111', 'Call 112']);
});

it('works offline', async () => {
  setNetworkConnected(false);

  await renderSheet('US');

  expect(getCallLabels()).toEqual(['Call 988', 'Call 911']);
});

it('offers only emergency numbers in North Macedonia', async () => {
  await renderSheet('MK');

  expect(getCallLabels()).toEqual(['Call 112', 'Call 194']);
});

it.each(['JP', null])('gives general guidance for the device region %s', async (regionCode) => {
  setDeviceLocale('en', regionCode);

  await renderSheet(null);

  expect(screen.getByText(/^Call your local emergency number/)).toBeOnTheScreen();
  expect(getCallLabels()).toEqual([]);
});

it('shows the hours of a line that closes at night', async () => {
  await renderSheet('IT');

  expect(screen.getByText('Open every day, 09:00–24:00.')).toBeOnTheScreen();
});

it.each([
  ['GB', 'Call 116 123', 'tel:116123'],
  ['AU', 'Text 0477 13 11 14', 'sms:0477131114'],
  [
    'GB',
    'Text 85258',
    Platform.select({ ios: 'sms:85258&body=SHOUT', android: 'sms:85258?body=SHOUT' }),
  ],
])('in %s, "%s" opens %s', async (regionCode, label, expectedUrl) => {
  await renderSheet(regionCode);

  await pressButton(label);

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('asks the user to dial a number that the phone refuses', async () => {
  await renderSheet('CL');
  openUrl.mockRejectedValueOnce(new Error('Unable to open URL'));

  await pressButton('Call *4141');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Dial \*4141 yourself/);
});

it('keeps a region that was picked in the sheet across a restart', async () => {
  const { relaunchApp } = await renderSheet('US');
  await pressButton('United States');
  await pressControl('radio', 'Spain');
  await pressButton('Close');
  await screen.findByText('Spain');

  relaunchApp();
  await openSheetFromSettings();

  expect(getCallLabels()).toEqual(['Call 024', 'Call 112']);
});

it('shows the picked region even if it cannot be saved', async () => {
  const { dependencies } = await renderSheet('US');
  jest.spyOn(dependencies.preferenceStore, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressButton('United States');
  await pressControl('radio', 'Spain');
  await screen.findByText('This region could not be saved for next time.');

  expect(getCallLabels()).toEqual(['Call 024', 'Call 112']);
});

it('uses the region that was picked in Settings', async () => {
  await renderSignedInApp();
  await openTab('Settings');
  await pressButton('Region for crisis lines');
  await pressControl('radio', 'France');
  await screen.findByText('France');

  await openSheetFromSettings();

  expect(getCallLabels()).toEqual(['Call 3114', 'Call 112']);
});

it('hides the screen below from screen readers', async () => {
  await renderSheet('US');

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

it('closes on Android back', async () => {
  await renderSheet('US');

  pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
