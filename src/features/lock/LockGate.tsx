import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogProvider, ErrorState, LoadingState, Screen, ToastProvider } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { AnnouncementsMutedContext } from '@/hooks/useAnnouncement';
import { useSecuritySettings, useSecuritySettingsQuery } from '@/queries/securitySettings';
import type { JournalKey } from '@/storage/journalKey';

import { LockContext } from './LockContext';
import { isJournalProtected } from './lockRules';
import { UnlockScreen } from './UnlockScreen';
import { useLockTimeout } from './useLockTimeout';
import { useScreenCaptureProtection } from './useScreenCaptureProtection';

type LockState = 'lockedAtLaunch' | 'unlocked' | 'lockedByTimeout';

/**
 * Shows Unlock in place of `children`. They first mount once the journal is unlocked, and stay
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
  const database = useDatabase();
  const settings = useSecuritySettings();
  const isProtected = isJournalProtected(settings);
  const [state, setState] = useState<LockState>(isProtected ? 'lockedAtLaunch' : 'unlocked');
  const isLocked = state !== 'unlocked';

  // A decryption that finishes below Unlock can turn the lock off, leaving nothing to ask for.
  if (isLocked && !isProtected) {
    setState('unlocked');
  }

  useScreenCaptureProtection(settings.biometricLock);
  useLockTimeout(settings.biometricLock && !isLocked, () => {
    Keyboard.dismiss();
    setState('lockedByTimeout');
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
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <LockContext value={isLocked}>
          <AnnouncementsMutedContext value={isLocked}>
            {state !== 'lockedAtLaunch' && children}
          </AnnouncementsMutedContext>
        </LockContext>
      </View>
      {isLocked && (
        <ToastProvider>
          <DialogProvider>
            <UnlockScreen onUnlock={unlockJournal} />
          </DialogProvider>
        </ToastProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // A view that was only covered could still take focus from a hardware keyboard.
  hidden: { display: 'none' },
});
