import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useIsLocked } from '@/features/lock/LockContext';
import { useIsAppActive } from '@/features/lock/useIsAppActive';

/** Opens a new dream when the reminder is tapped, once the journal is unlocked. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { reminderScheduler } = useDependencies();
  const isLocked = useIsLocked();
  const isAppActive = useIsAppActive();

  const openNewDream = useEffectEvent(() => {
    const route = navigation.getState()?.routes.at(-1);
    const isNewDreamOpen = route?.name === 'DreamEditor' && route.params === undefined;
    if (!isNewDreamOpen) {
      // `navigate` would reuse an editor that is open on a stored dream.
      navigation.dispatch(StackActions.push('DreamEditor'));
    }
  });

  useEffect(() => {
    // A tap arrives before the app becomes active, which is when the lock's timeout is checked.
    if (isAppActive && !isLocked) {
      return reminderScheduler.subscribeToTaps(() => openNewDream());
    }
  }, [isAppActive, isLocked, reminderScheduler]);
}
