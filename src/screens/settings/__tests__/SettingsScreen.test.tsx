import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiClient } from '@/services/ApiClient';
import { palettes } from '@/theme/palettes';
import { renderSignedInApp } from '@tests/renderApp';
import { getTestApiUrl } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import { openTab, pressButton, pressControl } from '@tests/support/interactions';

async function renderSettings() {
  const app = await renderSignedInApp();
  await openTab('Settings');
  return app;
}

async function selectGerman() {
  await pressButton('Language');
  await pressControl('radio', 'Deutsch');
}

describe('the language', () => {
  it('applies at once, also offline', async () => {
    await renderSettings();
    setNetworkConnected(false);

    await selectGerman();

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('reaches the server when the connection returns', async () => {
    const api = new ApiClient(getTestApiUrl(), (await renderSettings()).token);
    setNetworkConnected(false);
    await selectGerman();
    await screen.findByRole('heading', { name: 'Einstellungen' });

    setNetworkConnected(true);

    await waitFor(async () => expect(await api.getAccount()).toMatchObject({ locale: 'de' }));
  });
});

it.each([
  ['Light', palettes.light],
  ['Dark', palettes.dark],
])('applies the %s theme', async (name, palette) => {
  await renderSettings();

  await pressControl('radio', name);

  await screen.findByRole('radio', { name, checked: true });
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: palette.text });
});

it('opens the crisis sheet', async () => {
  await renderSettings();

  await pressButton('Crisis help');

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it.each([/journal lives on this phone/, /no diagnosis or treatment/])('states %s', async (text) => {
  await renderSettings();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  ['Terms of use', 'terms'],
  ['Privacy policy', 'privacy'],
  ['Crisis protocol', 'crisis-protocol'],
])('opens "%s" in the browser', async (name, page) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  await renderSettings();

  await pressButton(name);

  expect(openUrl).toHaveBeenCalledWith(`${getTestApiUrl()}/legal/${page}?locale=en`);
});

it('says so when a page cannot be opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity handles the URL.'));
  await renderSettings();

  await pressButton('Terms of use');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be opened/);
});
