import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyBackground } from '@/components/graphics/SkyBackground';
import { useTheme } from '@/theme';

/** The sky over a blur of whatever is below. On Android, `BlurView` only tints it. */
export function BlurBackground({ isOpaque }: { isOpaque: boolean }): ReactNode {
  const { colorScheme } = useTheme();
  if (isOpaque) {
    return <SkyBackground hasStars />;
  }
  return (
    <BlurView
      testID="blur-background"
      intensity={100}
      tint={colorScheme}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.sky}>
        <SkyBackground hasStars />
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, opacity: 0.7 },
});
