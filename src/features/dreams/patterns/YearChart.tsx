import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { fontFamilies, useTheme } from '@/theme';

import type { YearCounts } from './buildTagHistory';

const LABEL_HEIGHT = 18;
const MAX_BAR_HEIGHT = 36;
const MIN_BAR_HEIGHT = 2;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
const BAR_WIDTH_PERCENT = 5;

interface YearChartProps extends YearCounts {
  /** The count that a full-height bar stands for. */
  maxDreamCount: number;
  color: string;
}

/** Twelve monthly bars. A screen reader hears the months that have dreams. */
export function YearChart({
  year,
  monthlyCounts,
  maxDreamCount,
  color,
}: YearChartProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { colors } = useTheme();
  const months = monthlyCounts.map((count, monthIndex) => ({
    count,
    name: formatDate(new Date(year, monthIndex), 'monthYear'),
    centerPercent: (100 * (monthIndex + 0.5)) / monthlyCounts.length,
    barHeight: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxDreamCount),
  }));
  const description = months
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t('patterns.namedCount', { name, count }))
    .join(', ');
  return (
    <View accessible role="img" aria-label={description}>
      <ThemedText variant="label" color="textSecondary">
        {year}
      </ThemedText>
      <Svg width="100%" height={BASELINE_Y + LABEL_HEIGHT}>
        {months.map(({ count, name, centerPercent, barHeight }) => (
          <G key={name} fontFamily={fontFamilies.regular} fontSize={12} textAnchor="middle">
            {count > 0 && (
              <Text x={`${centerPercent}%`} y={BASELINE_Y - barHeight - 4} fill={colors.text}>
                {String(count)}
              </Text>
            )}
            <Rect
              x={`${centerPercent - BAR_WIDTH_PERCENT / 2}%`}
              y={BASELINE_Y - barHeight}
              width={`${BAR_WIDTH_PERCENT}%`}
              height={barHeight}
              rx={2}
              fill={count > 0 ? color : colors.border}
            />
            <Text
              x={`${centerPercent}%`}
              y={BASELINE_Y + LABEL_HEIGHT - 3}
              fill={colors.textSecondary}
            >
              {name.charAt(0).toUpperCase()}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
