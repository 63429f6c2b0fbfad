import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

/** True inside a `Layer` that an overlay covers. */
export const LayerCoveredContext = createContext(false);

/** Consumes Android's back button. The most recently mounted handler that is not covered wins. */
export function useBackHandler(onBack: () => void): void {
  const { backHandler } = useDependencies();
  const isCovered = useContext(LayerCoveredContext);
  const handleBack = useEffectEvent((): boolean => {
    if (isCovered) {
      return false;
    }
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription = backHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [backHandler]);
}
