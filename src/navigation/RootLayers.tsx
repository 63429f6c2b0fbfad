import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { DeletionNoticeProvider } from '@/features/backup/deletion/DeletionNoticeProvider';
import { LockGate } from '@/features/lock/LockGate';
import { PrivacyOverlay } from '@/features/lock/PrivacyOverlay';
import { useReminderCancellation } from '@/features/reminders/useReminderCancellation';
import { CrisisSheetProvider } from '@/features/safety/CrisisSheetProvider';
import { useTheme } from '@/theme';

import { DatabaseProvider } from './DatabaseProvider';
import { FirstRunLayer } from './FirstRunLayer';
import { NavigationLayer } from './NavigationLayer';
import { SignedInEffects } from './SignedInEffects';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/**
 * Each wrapper draws above its children. From bottom to top: navigator, dialogs and toasts,
 * Unlock, crisis sheet, privacy overlay.
 */
export function RootLayers(): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <CrisisSheetProvider>
        <DeletionNoticeProvider>
          <SessionLayers />
        </DeletionNoticeProvider>
      </CrisisSheetProvider>
      <PrivacyOverlay />
    </>
  );
}

function SessionLayers(): ReactNode {
  useReminderCancellation();
  const { activeJournalId, locale } = usePreferences().preferences;
  if (activeJournalId === null) {
    return (
      <NavigationLayer>
        <SignedOutNavigator />
      </NavigationLayer>
    );
  }
  if (locale === null) {
    return <FirstRunLayer />;
  }
  return (
    <DatabaseProvider key={activeJournalId} journalId={activeJournalId}>
      <LockGate>
        <NavigationLayer>
          <SignedInNavigator />
          <SignedInEffects />
        </NavigationLayer>
      </LockGate>
    </DatabaseProvider>
  );
}
