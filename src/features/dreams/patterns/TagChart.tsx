import { useMemo, useState, type ReactNode } from 'react';

import { Button, ThemedText } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';
import type { TaggedDream } from '@/storage/loadTaggedDreams';

import { TagBar } from './TagBar';
import { countTags } from '../tags/countTags';

const INITIAL_BAR_COUNT = 6;
const BAR_COUNT_STEP = 20;

interface TagChartProps {
  dreams: TaggedDream[];
  kind: Tag['kind'];
  onSelect: (tag: Tag) => void;
}

export function TagChart({ dreams, kind, onSelect }: TagChartProps): ReactNode {
  const { t } = useTranslation();
  const [barCount, setBarCount] = useState(INITIAL_BAR_COUNT);
  const tagCounts = useMemo(() => countTags(dreams, kind), [dreams, kind]);
  const maxDreamCount = tagCounts[0]?.dreamCount ?? 0;
  return (
    <SectionCard title={t(`dreams.tags.${kind}.title`)}>
      {tagCounts.length === 0 && (
        <ThemedText variant="bodySmall" color="textSecondary">
          {t(`patterns.${kind}.empty`)}
        </ThemedText>
      )}
      {tagCounts.slice(0, barCount).map((tagCount) => (
        <TagBar
          key={tagCount.name}
          tagCount={tagCount}
          maxDreamCount={maxDreamCount}
          onPress={() => onSelect({ kind, name: tagCount.name })}
        />
      ))}
      {tagCounts.length > barCount && (
        <Button
          variant="text"
          size="small"
          label={t(`patterns.${kind}.more`)}
          onPress={() => setBarCount(barCount + BAR_COUNT_STEP)}
        />
      )}
    </SectionCard>
  );
}
