import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../graphics/Icon';
import { ThemedText } from '../ThemedText';
import { getButtonAppearance } from './buttonAppearance';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip is one option of a radio group. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { contentColor, ...containerColors } = getButtonAppearance(
    isSelected ? 'primary' : 'secondary',
    colors,
  );
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, containerColors]}>
        <ThemedText variant="label" color={contentColor} style={styles.label}>
          {label}
        </ThemedText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={contentColor} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
