import type { SecretKind } from '@/features/encryption/SecretForm';
import type { SecuritySettings } from '@/storage/securityRepository';

export const LOCK_TIMEOUT_MS = 60_000;
export const MAX_BIOMETRIC_FAILURE_COUNT = 3;

// Allows for the small corrections that network time makes to the wall clock.
const CLOCK_TOLERANCE_MS = 2000;

export interface ClockReading {
  wallClockMs: number;
  monotonicMs: number;
}

/**
 * Neither clock is enough alone: the user can set the wall clock, and the monotonic clock stops
 * while the phone sleeps. A wall clock that has fallen behind the other was set backwards.
 */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallClockElapsedMs = end.wallClockMs - start.wallClockMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    Math.max(wallClockElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS ||
    wallClockElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS
  );
}

export function isJournalProtected({ biometricLock, keyRecord }: SecuritySettings): boolean {
  return biometricLock || keyRecord !== null;
}

export function getFallbackKind({ keyRecord }: SecuritySettings): SecretKind {
  return keyRecord ? 'passphrase' : 'password';
}
