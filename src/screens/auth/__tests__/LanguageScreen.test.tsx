import { screen } from '@testing-library/react-native';

import { loadPreferences } from '@/storage/preferenceStorage';
import { prepareSignedInDevice, renderApp } from '@tests/renderApp';
import { createUniqueEmail, renderSignInScreen, signInWithCode } from '@tests/support/authSteps';
import { setDeviceLocale } from '@tests/support/deviceState';
import { pressButton, pressControl } from '@tests/support/interactions';

async function renderLanguageScreen() {
  const preferences = { locale: null, crisisRegion: null };
  const { dependencies } = await prepareSignedInDevice({ preferences });
  renderApp(dependencies);
  return dependencies;
}

it('follows the first sign-in, and says where the journal lives', async () => {
  await renderSignInScreen({ locale: null });

  await signInWithCode(createUniqueEmail());

  expect(await screen.findByRole('heading', { name: 'Language' })).toBeOnTheScreen();
  expect(screen.getByText('Your journal lives on this phone')).toBeOnTheScreen();
});

it('switches to a language as soon as it is selected', async () => {
  await renderLanguageScreen();

  await pressControl('radio', 'Македонски');

  expect(await screen.findByRole('heading', { name: 'Јазик' })).toBeOnTheScreen();
});

it("stores the device's language and region when they are confirmed", async () => {
  setDeviceLocale('de', 'AT');
  const { preferenceStore } = await renderLanguageScreen();

  await pressButton('Weiter');

  await screen.findAllByRole('tab');
  expect(await loadPreferences(preferenceStore)).toMatchObject({
    locale: 'de',
    crisisRegion: 'AT',
  });
});

it('stores the language and region that the user selects', async () => {
  const { preferenceStore } = await renderLanguageScreen();
  await pressButton('Region for crisis lines');
  await pressControl('radio', 'Mexico');
  await screen.findByText('Mexico');
  await pressControl('radio', 'Español');

  await pressButton('Continuar');

  await screen.findAllByRole('tab');
  expect(await loadPreferences(preferenceStore)).toMatchObject({
    locale: 'es',
    crisisRegion: 'MX',
  });
});
