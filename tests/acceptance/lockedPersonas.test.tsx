import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '@tests/renderApp';
import { PAYWALL_TITLE } from '@tests/support/dialogue';
import { pressButton } from '@tests/support/interactions';

describe('acceptance 2: a free user can choose only the Mirror and the Shadow', () => {
  it.each(['Mirror', 'Shadow'])('%s opens a conversation', async (persona) => {
    await renderSignedInApp();
    await pressButton('New conversation');

    await pressButton(new RegExp(`^${persona}`));

    expect(
      await screen.findByRole('button', { name: `${persona}, switch voice` }),
    ).toBeOnTheScreen();
  });

  it.each(['Wise Self', 'Inner Child', 'Anima/Animus'])('%s opens the Paywall', async (persona) => {
    await renderSignedInApp();
    await pressButton('New conversation');

    await pressButton(new RegExp(`^${persona}, with Umbral Premium`));

    expect(await screen.findByRole('heading', { name: PAYWALL_TITLE })).toBeOnTheScreen();
  });
});
