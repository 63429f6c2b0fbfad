import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '@tests/renderApp';
import { advanceClock, freezeClock } from '@tests/support/clock';
import { setAppState } from '@tests/support/deviceState';
import { backgroundApp, queryUnlockScreen, renderUnlockedApp } from '@tests/support/lockSteps';

import { LOCK_TIMEOUT_MS } from '../lockRules';

it('stays unlocked after trips to the background that are each under a minute', async () => {
  await renderUnlockedApp({ hasLock: true });

  backgroundApp(LOCK_TIMEOUT_MS - 1);
  backgroundApp(LOCK_TIMEOUT_MS - 1);

  expect(queryUnlockScreen()).toBeNull();
});

it('stays locked after a short second trip to the background', async () => {
  await renderUnlockedApp({ hasLock: true });
  backgroundApp(LOCK_TIMEOUT_MS);

  backgroundApp(1000);

  expect(queryUnlockScreen()).toBeOnTheScreen();
});

it('does not restart the timer when the app is seen in the app switcher', async () => {
  await renderUnlockedApp({ hasLock: true });
  freezeClock();
  setAppState('background');
  advanceClock(LOCK_TIMEOUT_MS);

  setAppState('inactive');
  setAppState('background');
  setAppState('active');

  expect(queryUnlockScreen()).toBeOnTheScreen();
});

it('does not count the time that a system prompt is open', async () => {
  await renderUnlockedApp({ hasLock: true });
  freezeClock();

  setAppState('inactive');
  advanceClock(LOCK_TIMEOUT_MS);
  setAppState('active');

  expect(queryUnlockScreen()).toBeNull();
});

it('locks when the clock was set backwards', async () => {
  await renderUnlockedApp({ hasLock: true });
  freezeClock();

  setAppState('background');
  jest.setSystemTime(Date.now() - 3_600_000);
  setAppState('active');

  expect(queryUnlockScreen()).toBeOnTheScreen();
});

it('does not time out an encrypted journal whose lock is off', async () => {
  await renderUnlockedApp({ isEncrypted: true });

  backgroundApp();

  expect(queryUnlockScreen()).toBeNull();
});

it.each([
  ['inactive', 1],
  ['background', 1],
  ['active', 0],
] as const)('in the state %s draws %i privacy overlay', async (status, expectedCount) => {
  await renderSignedInApp();
  setAppState('inactive');

  setAppState(status);

  expect(screen.queryAllByTestId('privacy-overlay')).toHaveLength(expectedCount);
});
