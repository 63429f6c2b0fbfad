import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogProvider, ErrorState, LoadingState, Screen, ToastProvider } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSecuritySettings, useSecuritySettingsQuery } from '@/queries/securitySettings';
import type { JournalKey } from '@/storage/journalKey';
import { useTheme } from '@/theme';

import { LockableContent } from './LockableContent';
import { isJournalProtected } from './lockRules';
import { UnlockScreen } from './unlock/UnlockScreen';
import { useLockTimeout } from './useLockTimeout';
import { useScreenCaptureProtection } from './useScreenCaptureProtection';

type LockState = 'lockedAtLaunch' | 'unlocked' | 'lockedByTimeout';

/**
 * Shows Unlock above `children`. They first mount once the journal is unlocked, and stay
 * mounted through later locks, so that unlocking returns to the same screen and draft.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const settingsQuery = useSecuritySettingsQuery();
  if (settingsQuery.data) {
    return <LockLayers>{children}</LockLayers>;
  }
  return (
    <Screen hasStars>
      {settingsQuery.isError ? <ErrorState onRetry={settingsQuery.refetch} /> : <LoadingState />}
    </Screen>
  );
}

function LockLayers({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const database = useDatabase();
  const { fileSharing } = useDependencies();
  const settings = useSecuritySettings();
  const isProtected = isJournalProtected(settings);
  const [state, setState] = useState<LockState>(isProtected ? 'lockedAtLaunch' : 'unlocked');
  const isLocked = state !== 'unlocked';
  const hasContent = state !== 'lockedAtLaunch';

  // A decryption that finishes below Unlock can turn the lock off, leaving nothing to ask for.
  if (isLocked && !isProtected) {
    setState('unlocked');
  }

  useScreenCaptureProtection(settings.biometricLock);
  useLockTimeout(settings.biometricLock && !isLocked, () => {
    Keyboard.dismiss();
    setState('lockedByTimeout');
    void fileSharing.dismissShareSheet();
  });

  async function unlockJournal(key: JournalKey | null): Promise<void> {
    // After a timeout the database still has its codec, so that a late reply can be stored.
    if (key && state === 'lockedAtLaunch') {
      await database.setCodec(key.codec);
    }
    Keyboard.dismiss();
    setState('unlocked');
  }

  return (
    // The blurred content has translucent edges.
    <View style={[styles.layers, { backgroundColor: colors.backgroundGradient[1] }]}>
      <LockableContent isLocked={isLocked}>{hasContent && children}</LockableContent>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <ToastProvider>
            <DialogProvider>
              <UnlockScreen hasContentBelow={hasContent} onUnlock={unlockJournal} />
            </DialogProvider>
          </ToastProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1 },
});
