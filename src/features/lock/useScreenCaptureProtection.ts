import { useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

import { useIsAppActive } from './useIsAppActive';

/** Android takes its app switcher thumbnail before `PrivacyOverlay` can render. */
export function useScreenCaptureProtection(isEnabled: boolean): void {
  const { screenCapture } = useDependencies();
  const isAppActive = useIsAppActive();

  // Both calls fail while the app has no window, so this one repeats whenever the state changes.
  useEffect(() => {
    if (isEnabled) {
      screenCapture.preventCapture().catch(() => undefined);
    }
  }, [isAppActive, isEnabled, screenCapture]);

  useEffect(() => {
    if (isEnabled) {
      return () => void screenCapture.allowCapture().catch(() => undefined);
    }
  }, [isEnabled, screenCapture]);
}
