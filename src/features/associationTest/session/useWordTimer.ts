import { useCallback, useLayoutEffect, useRef } from 'react';

import { useIsLocked } from '@/features/lock/LockContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';

interface WordTimer {
  getElapsedMs: () => number;
  restartTimer: () => void;
}

/** A monotonic timer. It restarts when `wordIndex` is shown, and when the user returns to it. */
export function useWordTimer(wordIndex: number | null): WordTimer {
  const isLocked = useIsLocked();
  const startedAtMs = useRef(0);
  const restartTimer = useCallback(() => {
    startedAtMs.current = performance.now();
  }, []);
  const getElapsedMs = useCallback(() => Math.round(performance.now() - startedAtMs.current), []);

  useLayoutEffect(restartTimer, [restartTimer, wordIndex, isLocked]);
  useAppStateChange(restartTimer);

  return { getElapsedMs, restartTimer };
}
