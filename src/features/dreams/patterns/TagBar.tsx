import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Icon, PressableScale, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { getTagColor } from './getTagColor';
import type { TagCount } from '../tags/countTags';

const BAR_HEIGHT = 8;

interface TagBarProps {
  tagCount: TagCount;
  maxDreamCount: number;
  onPress: () => void;
}

export function TagBar({ tagCount, maxDreamCount, onPress }: TagBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, name, dreamCount } = tagCount;
  const barShape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <PressableScale
      aria-label={t('patterns.namedCount', { name, count: dreamCount })}
      onPress={onPress}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <ThemedText style={styles.name}>{name}</ThemedText>
        <ThemedText variant="label" color="textSecondary">
          {dreamCount}
        </ThemedText>
        <Icon name="chevron-right" size={16} color="textSecondary" />
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...barShape} width="100%" fill={colors.border} />
        <Rect
          {...barShape}
          width={`${(100 * dreamCount) / maxDreamCount}%`}
          fill={getTagColor(kind, colors)}
        />
      </Svg>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1, minWidth: 0 },
});
