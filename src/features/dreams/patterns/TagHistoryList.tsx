import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';
import { useDreamsByIdsQuery } from '@/queries/dreams';
import type { TaggedDream } from '@/storage/loadTaggedDreams';
import { spacing, useTheme } from '@/theme';

import { AssociationTimeline } from './AssociationTimeline';
import { buildTagHistory } from './buildTagHistory';
import { getTagColor } from './getTagColor';
import { RelatedTags } from './RelatedTags';
import { YearChart } from './YearChart';
import { DreamList } from '../list/DreamList';

interface TagHistoryListProps {
  dreams: TaggedDream[];
  tag: Tag;
  onSelectTag: (tag: Tag) => void;
}

/** Those of `dreams` that have `tag`, under a summary of them. */
export function TagHistoryList({ dreams, tag, onSelectTag }: TagHistoryListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dreamIds, years, relatedTags, associations } = useMemo(
    () => buildTagHistory(dreams, tag),
    [dreams, tag],
  );
  const query = useDreamsByIdsQuery(dreamIds);
  if (dreamIds.length === 0) {
    return <EmptyState illustration="constellation" message={t('patterns.history.empty')} />;
  }
  const maxDreamCount = Math.max(...years.flatMap(({ monthlyCounts }) => monthlyCounts));
  const summary = (
    <View style={styles.summary}>
      <SectionCard title={t('patterns.history.byMonth')}>
        {years.map((yearCounts) => (
          <YearChart
            key={yearCounts.year}
            {...yearCounts}
            maxDreamCount={maxDreamCount}
            color={getTagColor(tag.kind, colors)}
          />
        ))}
      </SectionCard>
      <RelatedTags relatedTags={relatedTags} onSelect={onSelectTag} />
      {associations.length > 0 && <AssociationTimeline associations={associations} />}
      <SectionHeading icon="moon" title={t('patterns.dreamCount', { count: dreamIds.length })} />
    </View>
  );
  return <DreamList query={query} header={summary} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: -spacing.sm },
});
