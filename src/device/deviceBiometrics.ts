import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import type { BiometricPrompt, Biometrics } from '@/types/biometrics';

const UNAVAILABLE_ERRORS: LocalAuthenticationError[] = [
  'lockout',
  'not_available',
  'not_enrolled',
  'passcode_not_set',
];

// expo-secure-store gives every Android prompt error one code, and names the cause in the message.
const UNAVAILABLE_MESSAGE_PATTERN = /Lockout|Hardware/;

// Android's keystore accepts only strong biometrics. iOS reports a lower level during a lockout.
async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

function buildSecretOptions({ message }: BiometricPrompt): SecureStore.SecureStoreOptions {
  return {
    requireAuthentication: true,
    authenticationPrompt: message,
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  };
}

export const deviceBiometrics: Biometrics = {
  isAvailable,

  async authenticateUser({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
      // An empty label hides the "Enter Password" button on iOS.
      fallbackLabel: '',
    });
    if (result.success) {
      return 'success';
    }
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'failure';
  },

  async authenticateDeviceOwner({ message, cancelLabel }) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return true;
    }
    return (await authenticateAsync({ promptMessage: message, cancelLabel })).success;
  },

  async storeSecret(name, secret, prompt) {
    try {
      // iOS prompts to overwrite a protected item, but not to add one.
      await SecureStore.deleteItemAsync(name);
      await SecureStore.setItemAsync(name, secret, buildSecretOptions(prompt));
      return true;
    } catch {
      return false;
    }
  },

  async readSecret(name, prompt) {
    try {
      const secret = await SecureStore.getItemAsync(name, buildSecretOptions(prompt));
      return secret === null ? { status: 'missing' } : { status: 'success', secret };
    } catch (error) {
      const canRetry = !UNAVAILABLE_MESSAGE_PATTERN.test(String(error)) && (await isAvailable());
      return { status: canRetry ? 'failure' : 'unavailable' };
    }
  },

  removeSecret: (name) => SecureStore.deleteItemAsync(name),
};
