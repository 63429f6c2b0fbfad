import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { hasLockTimedOut, type ClockReading } from './lockRules';

function readClocks(): ClockReading {
  return { wallClockMs: Date.now(), monotonicMs: performance.now() };
}

/** Calls `onTimeout` when the app returns after too long in the background. */
export function useLockTimeout(isEnabled: boolean, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let backgroundStart = AppState.currentState === 'background' ? readClocks() : null;
    const subscription = AppState.addEventListener('change', (status) => {
      // Face ID makes the app "inactive", which must not count as leaving it.
      if (status === 'background') {
        backgroundStart ??= readClocks();
      } else if (status === 'active' && backgroundStart) {
        if (hasLockTimedOut(backgroundStart, readClocks())) {
          handleTimeout();
        }
        backgroundStart = null;
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
