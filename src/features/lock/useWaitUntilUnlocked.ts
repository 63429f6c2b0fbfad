import { useEffect, useState } from 'react';

import { useIsLocked } from './LockContext';
import { useIsAppActive } from './useIsAppActive';

/** The returned function resolves once the app is both in the foreground and unlocked. */
export function useWaitUntilUnlocked(): () => Promise<void> {
  const isLocked = useIsLocked();
  const isAppActive = useIsAppActive();
  const [pendingWait, setPendingWait] = useState<{ resolve: () => void } | null>(null);

  useEffect(() => {
    if (isAppActive && !isLocked) {
      pendingWait?.resolve();
    }
  }, [isAppActive, isLocked, pendingWait]);

  return () => new Promise((resolve) => setPendingWait({ resolve }));
}
