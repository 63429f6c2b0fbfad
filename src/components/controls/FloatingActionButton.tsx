import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, useTheme } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { PressableScale } from './PressableScale';
import { Icon } from '../graphics/Icon';
import { useIsShortScreen } from '../layout/useIsShortScreen';

/** A tab's primary action. On a short screen it has no visible label, so it covers less. */
export function FloatingActionButton({ label, icon = 'plus', onPress }: ButtonAction): ReactNode {
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const boxShadow = `0 6px 20px ${colors.shadow}`;
  if (!isShortScreen) {
    return <Button label={label} icon={icon} onPress={onPress} style={{ boxShadow }} />;
  }
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={[styles.disc, { backgroundColor: colors.accent, boxShadow }]}
    >
      <Icon name={icon} size={24} color="onAccent" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
