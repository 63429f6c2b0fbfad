import type {
  BiometricPrompt,
  Biometrics,
  BiometricStatus,
  SecretReadResult,
} from '@/types/biometrics';
import type { KeyValueStore } from '@/types/keyValueStore';

/** A biometric sensor and keystore. As on Android, storing a secret prompts too. */
export class FakeBiometrics implements Biometrics {
  isEnrolled = true;
  promptCount = 0;

  constructor(
    private readonly secretStore: KeyValueStore,
    /** Decides the outcome of each prompt. Assign it to change the outcome. */
    public answerPrompt: (message: string) => BiometricStatus | Promise<BiometricStatus> = () =>
      'success',
  ) {}

  async isAvailable(): Promise<boolean> {
    return this.isEnrolled;
  }

  async authenticateUser(prompt: BiometricPrompt): Promise<BiometricStatus> {
    return this.isEnrolled ? this.showPrompt(prompt) : 'unavailable';
  }

  async authenticateDeviceOwner(prompt: BiometricPrompt): Promise<boolean> {
    return (await this.showPrompt(prompt)) === 'success';
  }

  async storeSecret(name: string, secret: string, prompt: BiometricPrompt): Promise<boolean> {
    await this.removeSecret(name);
    if ((await this.authenticateUser(prompt)) !== 'success') {
      return false;
    }
    await this.secretStore.setItem(name, secret);
    return true;
  }

  async readSecret(name: string, prompt: BiometricPrompt): Promise<SecretReadResult> {
    const secret = await this.secretStore.getItem(name);
    if (secret === null) {
      return { status: 'missing' };
    }
    const status = await this.authenticateUser(prompt);
    return status === 'success' ? { status, secret } : { status };
  }

  removeSecret(name: string): Promise<void> {
    return this.secretStore.removeItem(name);
  }

  private async showPrompt({ message }: BiometricPrompt): Promise<BiometricStatus> {
    this.promptCount += 1;
    return this.answerPrompt(message);
  }
}
