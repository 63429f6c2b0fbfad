import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { IconButton } from '../controls/IconButton';
import { ThemedText } from '../ThemedText';

export interface ScreenHeaderProps {
  /** A string is shown as the screen's heading; an element is centred as it is. */
  title?: ReactNode;
  onBack?: () => void;
  /** `close` suits a screen that interrupts a task, such as the paywall. */
  backStyle?: 'back' | 'close';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  backStyle = 'back',
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  if (!title && !onBack && !actions) {
    return null;
  }
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={backStyle === 'back' ? 'chevron-left' : 'x'}
            accessibilityLabel={t(`common.${backStyle}`)}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.center}>
        {typeof title === 'string' ? (
          <ThemedText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </ThemedText>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  side: { flexDirection: 'row', gap: spacing.sm, minWidth: MIN_TOUCH_SIZE },
  center: { flex: 1, alignItems: 'center' },
});
