import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { ThemedText } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { WORDS_PER_LIST } from '@/data/wordLists';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import type { AssociationItem } from '@/types/entities';

import { formatLatency } from '../resultTexts';

const CHART_HEIGHT = 132;
const SCALE_MARGIN_RATIO = 1.05;
const MIN_BAR_HEIGHT = 3;
const SLOT_PERCENT = 100 / WORDS_PER_LIST;
const BAR_GAP_PERCENT = 1.8;
const LEGEND_MARK_SIZE = 14;

interface LatencyChartProps {
  items: AssociationItem[];
  /** Undefined if too few words were answered to compute one. */
  thresholdMs: number | undefined;
}

export function LatencyChart({ items, thresholdMs }: LatencyChartProps): ReactNode {
  const localization = useTranslation();
  const { t } = localization;
  const { colors } = useTheme();
  const maxLatencyMs = Math.max(0, ...items.map(({ latencyMs }) => latencyMs));
  const scaleMs = SCALE_MARGIN_RATIO * Math.max(1, maxLatencyMs, thresholdMs ?? 0);
  const longest = formatLatency(maxLatencyMs, localization);

  function getY(latencyMs: number): number {
    return Math.min(CHART_HEIGHT * (1 - latencyMs / scaleMs), CHART_HEIGHT - MIN_BAR_HEIGHT);
  }

  return (
    <SectionCard title={t('associationTest.chart.title')}>
      <ThemedText variant="bodySmall" color="textSecondary" style={styles.subtitle}>
        {t('associationTest.chart.longest', { longest })}
      </ThemedText>
      <View accessible role="img" aria-label={t('associationTest.chart.description')}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {items.map(({ id, index, latencyMs, flagged }) => (
            <Rect
              key={id}
              x={`${index * SLOT_PERCENT + BAR_GAP_PERCENT / 2}%`}
              y={getY(latencyMs)}
              width={`${SLOT_PERCENT - BAR_GAP_PERCENT}%`}
              height={CHART_HEIGHT - getY(latencyMs)}
              rx={MIN_BAR_HEIGHT}
              fill={flagged ? colors.accent : colors.controlBorder}
              opacity={flagged ? 1 : 0.6}
            />
          ))}
          {thresholdMs !== undefined && <ThresholdLine y={getY(thresholdMs)} />}
        </Svg>
      </View>
      {thresholdMs !== undefined && (
        <View style={styles.legend}>
          <Svg width={LEGEND_MARK_SIZE} height={LEGEND_MARK_SIZE}>
            <ThresholdLine y={LEGEND_MARK_SIZE / 2} />
          </Svg>
          <ThemedText variant="caption" color="textSecondary" style={styles.legendText}>
            {t('associationTest.chart.threshold', {
              threshold: formatLatency(thresholdMs, localization),
            })}
          </ThemedText>
        </View>
      )}
    </SectionCard>
  );
}

function ThresholdLine({ y }: { y: number }): ReactNode {
  const { colors } = useTheme();
  return <Line x1={0} x2="100%" y1={y} y2={y} stroke={colors.text} strokeDasharray="5 4" />;
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.md },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
});
