import { screen } from '@testing-library/react-native';

import { buildMemoryItem } from '@dev/factories';
import { renderSignedInApp } from '@tests/renderApp';
import { TEST_PASSWORD } from '@tests/support/authSteps';
import { advanceClock, freezeClock } from '@tests/support/clock';
import { setAppState } from '@tests/support/deviceState';
import { openTab } from '@tests/support/interactions';
import { enableLock, queryUnlockScreen, setBiometricStatus } from '@tests/support/lockSteps';

it('acceptance 12: two minutes in the background blur the content and lead to Unlock', async () => {
  const memoryItem = buildMemoryItem();
  const app = await renderSignedInApp({
    account: { password: TEST_PASSWORD },
    journal: { memoryItems: [memoryItem] },
  });
  await enableLock();
  await openTab('Reflection');
  const journalText = await screen.findByText(memoryItem.text);
  setBiometricStatus(app, 'failure');
  freezeClock();

  setAppState('background');
  expect(screen.getByTestId('privacy-overlay')).toBeOnTheScreen();
  advanceClock(120_000);
  setAppState('active');

  expect(queryUnlockScreen()).toBeOnTheScreen();
  expect(journalText).not.toBeVisible();
});
