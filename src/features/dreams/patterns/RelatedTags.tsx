import type { ReactNode } from 'react';

import { Chip } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';

import type { TagHistory } from './buildTagHistory';
import { ChipRow } from '../tags/ChipRow';
import { TAG_KINDS } from '../tags/tagNames';

interface RelatedTagsProps extends Pick<TagHistory, 'relatedTags'> {
  onSelect: (tag: Tag) => void;
}

export function RelatedTags({ relatedTags, onSelect }: RelatedTagsProps): ReactNode {
  const { t } = useTranslation();
  const kinds = TAG_KINDS.filter((kind) => relatedTags[kind].length > 0);
  if (kinds.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('patterns.history.relatedTags')}>
      {kinds.map((kind) => (
        <ChipRow key={kind} label={t(`dreams.tags.${kind}.title`)}>
          {relatedTags[kind].map(({ name, dreamCount }) => (
            <Chip
              key={name}
              label={`${name} · ${dreamCount}`}
              accessibilityLabel={t('patterns.namedCount', { name, count: dreamCount })}
              onPress={() => onSelect({ kind, name })}
            />
          ))}
        </ChipRow>
      ))}
    </SectionCard>
  );
}
