import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';
import type { PersonaId } from '@/types/entities';

import type { ButtonAction } from '../controls/Button';
import { FloatingActionButton } from '../controls/FloatingActionButton';
import { ThemedText } from '../ThemedText';
import { FloatingControlsHeightContext, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from './contentInset';
import { Screen } from './Screen';

const TAB_BAR_CLEARANCE = TAB_BAR_MARGIN + TAB_BAR_HEIGHT + spacing.md;

type TabScreenProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  tint: PersonaId;
  actions?: ReactNode;
  /** Floats above the tab bar. Omit it while an empty state offers the same action. */
  primaryAction?: ButtonAction;
}>;

export function TabScreen({
  title,
  subtitle,
  tint,
  actions,
  primaryAction,
  children,
}: TabScreenProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [actionHeight, setActionHeight] = useState(0);
  const [, , bottomColor] = colors.backgroundGradient;
  return (
    <Screen tint={tint} hasStars>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <ThemedText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </ThemedText>
          {actions}
        </View>
        <ThemedText variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </ThemedText>
      </View>
      <FloatingControlsHeightContext value={TAB_BAR_CLEARANCE + (primaryAction ? actionHeight : 0)}>
        {children}
      </FloatingControlsHeightContext>
      <LinearGradient
        colors={[`${bottomColor}00`, bottomColor]}
        locations={[0, 0.4]}
        style={[styles.bottomFade, { height: bottom + TAB_BAR_CLEARANCE + spacing.lg }]}
      />
      {primaryAction && (
        <View
          onLayout={({ nativeEvent }) => setActionHeight(nativeEvent.layout.height)}
          style={[styles.primaryAction, { bottom: bottom + TAB_BAR_CLEARANCE }]}
        >
          <FloatingActionButton {...primaryAction} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
  bottomFade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  primaryAction: { position: 'absolute', right: spacing.gutter, maxWidth: '85%' },
});
