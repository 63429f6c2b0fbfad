import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { ThemedText } from '@/components';
import { Drawing } from '@/components/graphics/Drawing';
import { spacing, useTheme } from '@/theme';

const MAX_DRAWING_SIZE = 132;

export function EncryptionHeader({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <Drawing size={Math.min(MAX_DRAWING_SIZE, height / 7)} color={colors.accent}>
        <Circle cx={50} cy={50} r={30} opacity={0.5} />
        <Path d="M46 51a8 8 0 1 1 8 0l3 14h-14z" />
      </Drawing>
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
});
