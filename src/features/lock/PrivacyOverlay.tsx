import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { EclipseMark } from '@/components';
import { SkyBackground } from '@/components/graphics/SkyBackground';
import { useTheme } from '@/theme';

import { useIsAppActive } from './useIsAppActive';

/** Covers the whole app while it is not in the foreground, and so in the app switcher. */
export function PrivacyOverlay(): ReactNode {
  const { colorScheme } = useTheme();
  if (useIsAppActive()) {
    return null;
  }
  return (
    <BlurView testID="privacy-overlay" intensity={100} tint={colorScheme} style={styles.overlay}>
      <View style={styles.sky}>
        <SkyBackground hasStars />
      </View>
      <EclipseMark size={200} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  // On Android, BlurView only tints what is below it.
  sky: { ...StyleSheet.absoluteFill, opacity: Platform.OS === 'android' ? 1 : 0.6 },
});
