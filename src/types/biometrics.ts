export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

/** A dismissed prompt is a `failure`. A lockout or a missing enrolment is `unavailable`. */
export type BiometricStatus = 'success' | 'failure' | 'unavailable';

/** A secret is `missing` if it was never stored, or the enrolled biometrics have changed since. */
export type SecretReadResult =
  { status: 'success'; secret: string } | { status: 'failure' | 'unavailable' | 'missing' };

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Accepts biometrics only, never the phone's passcode. */
  authenticateUser(prompt: BiometricPrompt): Promise<BiometricStatus>;
  /** Accepts biometrics or the phone's passcode. True at once on a phone that has neither. */
  authenticateDeviceOwner(prompt: BiometricPrompt): Promise<boolean>;
  /** Stores `secret` behind biometrics, and returns whether it did. Only Android prompts. */
  storeSecret(name: string, secret: string, prompt: BiometricPrompt): Promise<boolean>;
  readSecret(name: string, prompt: BiometricPrompt): Promise<SecretReadResult>;
  removeSecret(name: string): Promise<void>;
}
