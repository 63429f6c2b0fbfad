import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { PressableScale } from './PressableScale';
import { RowContent, type RowText } from './RowContent';
import { Icon } from '../graphics/Icon';

interface ToggleState {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
}

interface ToggleRowProps extends RowText, ToggleState {
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

/** A switch, checkbox or radio option whose whole row is the touch target. */
export function ToggleRow({
  role,
  isChecked,
  onChange,
  disabled,
  ...content
}: ToggleRowProps): ReactNode {
  return (
    <PressableScale
      role={role}
      aria-checked={isChecked}
      aria-label={content.label}
      accessibilityHint={content.description}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent {...content} trailing={<ToggleIndicator role={role} isChecked={isChecked} />} />
    </PressableScale>
  );
}

function ToggleIndicator({ role, isChecked }: ToggleState): ReactNode {
  const { colors } = useTheme();
  const frameColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.controlBorder };

  if (role === 'switch') {
    const thumbColor = isChecked ? colors.onAccent : colors.textSecondary;
    return (
      <View style={[styles.track, frameColors, isChecked && styles.checkedTrack]}>
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      </View>
    );
  }
  return (
    <View style={[styles.box, role === 'radio' && styles.radio, frameColors]}>
      {isChecked && <Icon name="check" size={15} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: spacing.xs, borderRadius: radii.pill, borderWidth: 1 },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
  },
  radio: { borderRadius: radii.pill },
});
