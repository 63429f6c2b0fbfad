import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, useTheme } from '@/theme';

import { Icon, type IconName } from '../graphics/Icon';
import type { TextColor } from '../ThemedText';
import { getButtonAppearance, type ButtonVariant } from './buttonAppearance';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  iconColor?: TextColor;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  iconColor,
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { contentColor, ...containerColors } = getButtonAppearance(variant, colors, disabled);
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, containerColors]}
    >
      <Icon name={icon} color={iconColor ?? contentColor} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
