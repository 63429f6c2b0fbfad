import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorState, RenderErrorBoundary, Screen } from '@/components';
import { createQueryClient } from '@/contexts/createQueryClient';
import { DependenciesContext } from '@/contexts/DependenciesContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { LocaleProvider } from '@/i18n';
import { RootLayers } from '@/navigation/RootLayers';
import { useStartupQuery } from '@/queries/startup';
import { fontAssets } from '@/theme';
import type { AppDependencies } from '@/types/dependencies';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StartupGate />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DependenciesContext>
  );
}

/** Keeps the splash screen up until the fonts and the stored preferences have loaded. */
function StartupGate(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Feather.font });
  const startup = useStartupQuery();
  const isReady = (areFontsLoaded || fontError !== null) && !startup.isPending;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (!startup.data) {
    return (
      <LocaleProvider preference={null}>
        <Screen>
          <ErrorState onRetry={startup.refetch} />
        </Screen>
      </LocaleProvider>
    );
  }
  return (
    <PreferencesProvider initialPreferences={startup.data.preferences}>
      <SessionProvider initialToken={startup.data.token}>
        <RenderErrorBoundary>
          <RootLayers />
        </RenderErrorBoundary>
      </SessionProvider>
    </PreferencesProvider>
  );
}
