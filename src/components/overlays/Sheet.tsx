import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/animations/useEntranceStyle';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { IconButton } from '../controls/IconButton';
import { useScrollDivider } from '../layout/useScrollDivider';
import { ThemedText } from '../ThemedText';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 160;

type SheetProps = PropsWithChildren<{ title: string; onClose: () => void }>;

export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(SLIDE_DISTANCE);
  const dividerProps = useScrollDivider();
  useAnnouncement(title);
  return (
    <Overlay accessibilityLabel={title} justifyContent="flex-end" onDismiss={onClose}>
      <Animated.View style={[styles.sheet, { backgroundColor: colors.surface }, entranceStyle]}>
        <View style={styles.header}>
          <ThemedText role="heading" variant="heading" style={styles.title}>
            {title}
          </ThemedText>
          <IconButton icon="x" accessibilityLabel={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          {...dividerProps}
          style={[dividerProps.style, styles.scrollView]}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
