import { screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { renderApp } from '@tests/renderApp';
import { signInWithCode, TEST_PASSWORD } from '@tests/support/authSteps';
import { setAppState, setNetworkConnected } from '@tests/support/deviceState';
import { enterText, pressButton } from '@tests/support/interactions';
import {
  answerBiometricPrompt,
  findBiometricFailure,
  findUnlockScreen,
  prepareProtectedDevice,
  renderLockedApp,
  setBiometricStatus,
  submitAccountPassword,
} from '@tests/support/lockSteps';

async function renderPasswordFallback() {
  const app = await renderLockedApp({ hasLock: true });
  await answerBiometricPrompt(app, 'unavailable');
  return app;
}

describe('biometrics', () => {
  it('open the journal at launch without a press', async () => {
    const device = await prepareProtectedDevice({ hasLock: true });
    setBiometricStatus(device, 'success');

    renderApp(device.dependencies);

    expect(await screen.findByRole('tab', { name: 'Dialogue' })).toBeOnTheScreen();
  });

  it('are not requested until the app is in the foreground', async () => {
    const { dependencies } = await prepareProtectedDevice({ hasLock: true });
    setAppState('background');
    renderApp(dependencies);
    await findUnlockScreen();
    expect(dependencies.biometrics.promptCount).toBe(0);

    setAppState('active');

    expect(await findBiometricFailure()).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'] as const)(
    'are not requested again after a prompt made the app %s',
    async (status) => {
      const { dependencies } = await renderLockedApp({ hasLock: true });

      setAppState(status);
      setAppState('active');

      await findBiometricFailure();
      expect(dependencies.biometrics.promptCount).toBe(1);
    },
  );

  it('are requested once for a double tap', async () => {
    const { biometrics } = (await renderLockedApp({ hasLock: true })).dependencies;
    biometrics.answerPrompt = jest.fn(() => new Promise<never>(() => undefined));

    await pressButton('Use biometrics');
    await pressButton('Use biometrics');

    await findUnlockScreen();
    expect(biometrics.answerPrompt).toHaveBeenCalledTimes(1);
  });
});

describe('the password fallback', () => {
  it('appears at the third failure and not before', async () => {
    const app = await renderLockedApp({ hasLock: true });
    await answerBiometricPrompt(app, 'failure');
    await findBiometricFailure();
    expect(screen.queryByLabelText('Account password')).toBeNull();

    await answerBiometricPrompt(app, 'failure');

    expect(await screen.findByLabelText('Account password')).toBeOnTheScreen();
  });

  it('appears at once when no biometrics are enrolled', async () => {
    const { dependencies } = await prepareProtectedDevice({ hasLock: true });
    dependencies.biometrics.isEnrolled = false;

    renderApp(dependencies);

    expect(await screen.findByLabelText('Account password')).toBeOnTheScreen();
  });

  it('appears at once when the prompt throws', async () => {
    const { dependencies } = await prepareProtectedDevice({ hasLock: true });
    dependencies.biometrics.answerPrompt = () => Promise.reject(new Error('no activity'));

    renderApp(dependencies);

    expect(await screen.findByLabelText('Account password')).toBeOnTheScreen();
  });

  it('opens the journal offline', async () => {
    await renderPasswordFallback();
    setNetworkConnected(false);
    const verifyCredentials = jest.spyOn(ApiClient.prototype, 'verifyCredentials');

    await submitAccountPassword(TEST_PASSWORD);

    expect(await screen.findByRole('tab', { name: 'Dialogue' })).toBeOnTheScreen();
    expect(verifyCredentials).not.toHaveBeenCalled();
  });

  it('rejects a password that was set on another phone', async () => {
    const { dependencies, token } = await renderPasswordFallback();
    const request = { currentPassword: TEST_PASSWORD, password: 'set somewhere else' };
    await new ApiClient(dependencies.apiUrl, token).setPassword(request);

    await submitAccountPassword(request.password);

    expect(await screen.findByText(/That password is not right/)).toBeOnTheScreen();
  });

  it('forgets a typed password when the app goes to the background', async () => {
    await renderPasswordFallback();
    await enterText('Account password', TEST_PASSWORD);

    setAppState('background');

    expect(screen.getByLabelText('Account password')).toHaveDisplayValue('');
  });
});

it('stays locked after signing out and in with an emailed code', async () => {
  const { account } = await renderLockedApp({ hasLock: true });
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await pressButton('Sign out');

  await signInWithCode(account.email);

  expect(await findUnlockScreen()).toBeOnTheScreen();
});

it('opens the crisis sheet', async () => {
  await renderLockedApp({ isEncrypted: true });

  await pressButton('Find help now');

  expect(await screen.findByRole('heading', { name: 'Help is within reach' })).toBeOnTheScreen();
});
