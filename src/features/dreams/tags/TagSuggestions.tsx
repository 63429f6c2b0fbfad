import { useMemo, type ReactNode } from 'react';

import { Chip } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';
import { useTaggedDreamsQuery } from '@/queries/dreams';

import { ChipRow } from './ChipRow';
import { countTags } from './countTags';
import { suggestTagNames } from './suggestTagNames';

interface TagSuggestionsProps {
  kind: Tag['kind'];
  text: string;
  excludedNames: string[];
  onSelect: (name: string) => void;
}

export function TagSuggestions({
  kind,
  text,
  excludedNames,
  onSelect,
}: TagSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { data: dreams } = useTaggedDreamsQuery();
  const names = useMemo(
    () => countTags(dreams ?? [], kind).map(({ name }) => name),
    [dreams, kind],
  );
  const suggestions = suggestTagNames(names, text, excludedNames);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow label={t('dreams.tags.suggestions')}>
      {suggestions.map((name) => (
        <Chip key={name} label={name} onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}
