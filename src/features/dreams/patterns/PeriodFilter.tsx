import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, QueryBoundary, SegmentedControl, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import type { PatternPeriod } from '@/navigation/routes/dreams';
import { useTaggedDreamsQuery } from '@/queries/dreams';
import type { TaggedDream } from '@/storage/loadTaggedDreams';
import { spacing } from '@/theme';

import { getPeriodStartDate } from './getPeriodStartDate';

const PERIODS: PatternPeriod[] = [30, 90, 365, 'allTime'];

interface PeriodDreamsProps {
  period: PatternPeriod;
  children: (dreams: TaggedDream[]) => ReactNode;
}

interface PeriodFilterProps extends PeriodDreamsProps {
  onChange: (period: PatternPeriod) => void;
}

/** The choice of period, above content that is computed from the dreams of the selected period. */
export function PeriodFilter({ period, onChange, children }: PeriodFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = PERIODS.map((value) => ({ value, label: t(`patterns.periods.${value}`) }));
  return (
    <>
      <View style={styles.periods}>
        <SegmentedControl
          accessibilityLabel={t('patterns.period')}
          options={options}
          value={period}
          onChange={onChange}
        />
      </View>
      <PeriodDreams key={period} period={period}>
        {children}
      </PeriodDreams>
    </>
  );
}

function PeriodDreams({ period, children }: PeriodDreamsProps): ReactNode {
  const { t } = useTranslation();
  const [loadedFraction, setLoadedFraction] = useState(0);
  const query = useTaggedDreamsQuery(getPeriodStartDate(period, new Date()), setLoadedFraction);
  if (query.isPending && loadedFraction > 0) {
    return (
      <View style={styles.progress}>
        <ThemedText aria-hidden color="textSecondary" align="center">
          {t('patterns.loading')}
        </ThemedText>
        <ProgressBar fraction={loadedFraction} accessibilityLabel={t('patterns.loading')} />
      </View>
    );
  }
  return <QueryBoundary query={query}>{children}</QueryBoundary>;
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  progress: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
});
