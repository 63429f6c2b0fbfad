import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  CormorantGaramond_600SemiBold,
  Manrope_400Regular,
  Manrope_600SemiBold,
};

export const fontFamilies = {
  serif: 'CormorantGaramond_600SemiBold',
  regular: 'Manrope_400Regular',
  semiBold: 'Manrope_600SemiBold',
} satisfies Record<string, keyof typeof fontAssets>;

// Cormorant Garamond's default old-style "1" reads as a capital "I".
const serif: TextStyle = { fontFamily: fontFamilies.serif, fontVariant: ['lining-nums'] };

export const textStyles = {
  display: { ...serif, fontSize: 40, lineHeight: 48 },
  title: { ...serif, fontSize: 30, lineHeight: 36 },
  heading: { ...serif, fontSize: 22, lineHeight: 28 },
  reading: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof textStyles;
