import { screen, within } from '@testing-library/react-native';

import { buildMemoryItem } from '@dev/factories';
import { renderSignedInApp } from '@tests/renderApp';
import { TEST_PASSWORD } from '@tests/support/authSteps';
import { advanceClock, freezeClock } from '@tests/support/clock';
import { setAppState } from '@tests/support/deviceState';
import { openTab } from '@tests/support/interactions';
import {
  enableLock,
  getLockableContent,
  queryUnlockScreen,
  setBiometricStatus,
} from '@tests/support/lockSteps';

it('acceptance 12: two minutes in the background lead to Unlock over blurred content', async () => {
  const memoryItem = buildMemoryItem();
  const app = await renderSignedInApp({
    account: { password: TEST_PASSWORD },
    journal: { memoryItems: [memoryItem] },
  });
  await enableLock();
  await openTab('Reflection');
  await screen.findByText(memoryItem.text);
  setBiometricStatus(app, 'failure');
  freezeClock();

  setAppState('background');
  advanceClock(120_000);
  setAppState('active');

  expect(queryUnlockScreen()).toBeOnTheScreen();
  expect(screen.getByTestId('blur-background')).toBeOnTheScreen();
  expect(getLockableContent()).toHaveStyle({ filter: 'blur(20px)' });
  expect(
    within(getLockableContent()).getByText(memoryItem.text, { includeHiddenElements: true }),
  ).not.toBeVisible();
});
