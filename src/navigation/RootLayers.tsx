import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { CrisisSheetProvider } from '@/features/safety/CrisisSheetProvider';
import { useTheme } from '@/theme';

import { DatabaseProvider } from './DatabaseProvider';
import { NavigationLayer } from './NavigationLayer';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Each provider draws its layer above its children, so the nesting is the stacking order. */
export function RootLayers(): ReactNode {
  const { activeJournalId } = usePreferences().preferences;
  const { colorScheme } = useTheme();
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <CrisisSheetProvider>
        {activeJournalId === null ? (
          <NavigationLayer>
            <SignedOutNavigator />
          </NavigationLayer>
        ) : (
          <DatabaseProvider key={activeJournalId} journalId={activeJournalId}>
            <NavigationLayer>
              <SignedInNavigator />
            </NavigationLayer>
          </DatabaseProvider>
        )}
      </CrisisSheetProvider>
    </>
  );
}
