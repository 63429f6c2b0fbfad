import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../graphics/Icon';
import { ThemedText } from '../ThemedText';
import { useIsShortScreen } from './useIsShortScreen';

interface FormHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormHeading({ icon, title, message }: FormHeadingProps): ReactNode {
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.heading}>
      {/* On a short screen the icon would push the first field under the keyboard. */}
      {!isShortScreen && (
        <View style={[styles.ring, { borderColor: colors.border }]}>
          <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
            <Icon name={icon} size={24} color="accent" />
          </View>
        </View>
      )}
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
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  ring: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  disc: { padding: spacing.lg, borderRadius: radii.pill },
});
