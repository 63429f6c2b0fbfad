import { useState, type ReactNode } from 'react';

import { EmptyState, Screen, ScrollContent, ThemedText } from '@/components';
import { PeriodFilter } from '@/features/dreams/patterns/PeriodFilter';
import { TagChart } from '@/features/dreams/patterns/TagChart';
import { listTagNames, TAG_KINDS } from '@/features/dreams/tags/tagNames';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import type { PatternPeriod } from '@/navigation/routes/dreams';
import { useDreamsQuery } from '@/queries/dreams';
import type { TaggedDream } from '@/storage/loadTaggedDreams';

export function PatternsScreen({ navigation }: RouteProps<'Patterns'>): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<PatternPeriod>(30);
  const isJournalEmpty = useDreamsQuery().data?.length === 0;

  const emptyState = isJournalEmpty ? (
    <EmptyState
      illustration="constellation"
      message={t('patterns.emptyJournal')}
      action={{
        label: t('dreams.list.record'),
        icon: 'plus',
        onPress: () => navigation.navigate('DreamEditor'),
      }}
    />
  ) : (
    <EmptyState
      illustration="constellation"
      message={t('patterns.emptyPeriod')}
      action={{ label: t('patterns.showAllTime'), onPress: () => setPeriod('allTime') }}
    />
  );

  function renderCharts(dreams: TaggedDream[]): ReactNode {
    const hasBars = dreams.some((dream) =>
      TAG_KINDS.some((kind) => listTagNames(dream, kind).length > 0),
    );
    return (
      <>
        {hasBars && (
          <ThemedText variant="bodySmall" color="textSecondary">
            {t('patterns.summary', { count: dreams.length })}
          </ThemedText>
        )}
        {TAG_KINDS.map((kind) => (
          <TagChart
            key={kind}
            dreams={dreams}
            kind={kind}
            onSelect={(tag) => navigation.navigate('TagHistory', { tag, period })}
          />
        ))}
      </>
    );
  }

  return (
    <Screen title={t('patterns.title')} tint="mirror" hasStars onBack={navigation.goBack}>
      <PeriodFilter period={period} onChange={setPeriod}>
        {(dreams) => (
          <ScrollContent>{dreams.length === 0 ? emptyState : renderCharts(dreams)}</ScrollContent>
        )}
      </PeriodFilter>
    </Screen>
  );
}
