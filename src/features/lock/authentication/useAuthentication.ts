import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { SecretKind } from '@/features/encryption/SecretForm';
import { useBiometricPrompt, type PromptPurpose } from '@/features/encryption/useBiometricPrompt';
import { useSecuritySettings } from '@/queries/securitySettings';
import type { JournalKey } from '@/storage/journalKey';
import { storeKeyCopies } from '@/storage/keyCopies';

import { getFallbackKind, MAX_BIOMETRIC_FAILURE_COUNT } from '../lockRules';
import { useCredentialChecks, type CheckResult } from './useCredentialChecks';
import { useIsAppActive } from '../useIsAppActive';

type BiometricError = Exclude<CheckResult['status'], 'success'>;

export interface Authentication {
  canUseBiometrics: boolean;
  lastBiometricError: BiometricError | undefined;
  /** Null while only biometrics are offered. */
  fallbackKind: SecretKind | null;
  promptBiometrics(): Promise<void>;
  submitSecret(secret: string): Promise<boolean>;
}

/** One attempt to authenticate: biometrics first if the lock is on, then the fallback. */
export function useAuthentication(
  purpose: PromptPurpose,
  onSuccess: (key: JournalKey | null) => Promise<void> | void,
): Authentication {
  const { journalId } = useActiveDatabase();
  const dependencies = useDependencies();
  const settings = useSecuritySettings();
  const { checkBiometrics, checkSecret } = useCredentialChecks();
  const prompt = useBiometricPrompt(purpose);
  const storePrompt = useBiometricPrompt('enable');
  const isAppActive = useIsAppActive();
  const [errors, setErrors] = useState<BiometricError[]>([]);
  const promptState = useRef<'initial' | 'open' | 'closed'>('initial');

  async function promptBiometrics(): Promise<void> {
    if (promptState.current === 'open') {
      return;
    }
    promptState.current = 'open';
    const result = await checkBiometrics(prompt).catch((): CheckResult => ({
      status: 'unavailable',
    }));
    if (result.status === 'success') {
      await onSuccess(result.key);
    } else {
      setErrors((previousErrors) => [...previousErrors, result.status]);
    }
    promptState.current = 'closed';
  }

  // A prompt itself changes the app state, so only the first one opens without a press.
  const openFirstPrompt = useEffectEvent(() => {
    if (settings.biometricLock && promptState.current === 'initial') {
      void promptBiometrics();
    }
  });
  useEffect(() => {
    if (isAppActive) {
      openFirstPrompt();
    }
  }, [isAppActive]);

  const isKeyMissing = errors.includes('missing');

  async function submitSecret(secret: string): Promise<boolean> {
    const result = await checkSecret(secret);
    if (result.status !== 'success') {
      return false;
    }
    if (result.key && isKeyMissing) {
      await storeKeyCopies(dependencies, journalId, result.key, storePrompt);
    }
    await onSuccess(result.key);
    return true;
  }

  const isFallbackOffered =
    !settings.biometricLock ||
    errors.length >= MAX_BIOMETRIC_FAILURE_COUNT ||
    errors.some((error) => error !== 'failure');

  return {
    canUseBiometrics: settings.biometricLock && !isKeyMissing,
    lastBiometricError: errors.at(-1),
    fallbackKind: isFallbackOffered ? getFallbackKind(settings) : null,
    promptBiometrics,
    submitSecret,
  };
}
