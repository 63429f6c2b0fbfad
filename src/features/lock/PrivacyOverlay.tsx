import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { EclipseMark } from '@/components';

import { BlurBackground } from './BlurBackground';
import { useIsAppActive } from './useIsAppActive';

/** Covers the whole app while it is not in the foreground, and so in the app switcher. */
export function PrivacyOverlay(): ReactNode {
  if (useIsAppActive()) {
    return null;
  }
  return (
    <View testID="privacy-overlay" style={styles.overlay}>
      <BlurBackground isOpaque={Platform.OS === 'android'} />
      <EclipseMark size={200} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
