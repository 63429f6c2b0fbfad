import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { DialogProvider, ToastProvider } from '@/components';
import { useTheme } from '@/theme';

/** A navigator, with dialogs and toasts drawn above it. */
export function NavigationLayer({ children }: PropsWithChildren): ReactNode {
  const { colorScheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.backgroundGradient[0] },
    };
  }, [colorScheme, colors]);
  return (
    <ToastProvider>
      <DialogProvider>
        <NavigationContainer theme={theme}>{children}</NavigationContainer>
      </DialogProvider>
    </ToastProvider>
  );
}
