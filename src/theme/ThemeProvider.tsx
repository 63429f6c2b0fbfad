import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '@/types/preferences';

import { palettes, type ColorScheme, type Palette } from './palettes';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

const ColorSchemeContext = createContext<ColorScheme>('dark');

type ThemeProviderProps = PropsWithChildren<{ preference: ThemePreference }>;

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}
