import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path } from 'react-native-svg';

import { ThemedText } from '@/components';
import { Drawing } from '@/components/graphics/Drawing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, useTheme } from '@/theme';

const DRAWING_HEIGHT_FRACTION = 0.15;

export function StepHeader({ title, message }: { title: string; message: string }): ReactNode {
  const size = useWindowDimensions().height * DRAWING_HEIGHT_FRACTION;
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Drawing size={size} color={useTheme().colors.accent}>
        <Path d="M50 50q-12-8-28-5v28q16-3 28 5q12-8 28-5v-28q-16-3-28 5v28" />
        <Path d="M29 54q8-1 14 2M29 62q8-1 14 2M71 54q-8-1-14 2M71 62q-8-1-14 2" opacity={0.5} />
        <Path d="M50 20q1 8 8 9q-7 1-8 9q-1-8-8-9q7-1 8-9z" />
      </Drawing>
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText align="center" color="textSecondary">
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
});
