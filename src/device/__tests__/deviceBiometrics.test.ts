import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import { deviceBiometrics } from '../deviceBiometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const prompt = { message: 'Unlock your journal', cancelLabel: 'Cancel' };

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
});

it.each([
  ['NONE', false],
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
] as const)('reports availability at enrolment level %s as %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await deviceBiometrics.isAvailable()).toBe(expected);
});

it("does not accept the phone's passcode in place of biometrics", async () => {
  await deviceBiometrics.authenticateUser(prompt);

  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

it.each([
  ['user_cancel', 'failure'],
  ['authentication_failed', 'failure'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
] as const)('maps the prompt error %s to %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await deviceBiometrics.authenticateUser(prompt)).toBe(expected);
});

it('rejects a device owner who cancels the prompt', async () => {
  expect(await deviceBiometrics.authenticateDeviceOwner(prompt)).toBe(false);
});

it('accepts the device owner on a phone with no passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceBiometrics.authenticateDeviceOwner(prompt)).toBe(true);
});

it('stores a secret behind biometrics and for this device only', async () => {
  await deviceBiometrics.storeSecret('name', 'secret', prompt);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'secret', {
    requireAuthentication: true,
    authenticationPrompt: prompt.message,
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
});

it('reports an invalidated secret as missing', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  expect(await deviceBiometrics.readSecret('name', prompt)).toEqual({ status: 'missing' });
});

it.each([
  ['User canceled the operation.', 'BIOMETRIC_STRONG', 'failure'],
  ['Lockout. Too many attempts.', 'BIOMETRIC_STRONG', 'unavailable'],
  ['Authentication failed.', 'SECRET', 'unavailable'],
] as const)('maps the read error "%s" at level %s to %s', async (message, level, status) => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error(message));
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await deviceBiometrics.readSecret('name', prompt)).toEqual({ status });
});
