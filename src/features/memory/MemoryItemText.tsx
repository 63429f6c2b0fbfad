import { useState, type ReactNode } from 'react';

import { MarkdownText, ThemedText, UnreadableText } from '@/components';
import { InlineLink } from '@/components/controls/InlineLink';
import { useTranslation } from '@/i18n';
import type { MemoryItem, Stored } from '@/types/entities';
import { countCodePoints, truncateText } from '@/utils/codePoints';

const MAX_HEADLINE_LENGTH = 120;
const MAX_COLLAPSED_LENGTH = 200;

/** Sets a short text as a headline, and collapses a long one. */
export function MemoryItemText({ item }: { item: Stored<MemoryItem> }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (item.isUnreadable) {
    return <UnreadableText />;
  }
  const length = countCodePoints(item.text);
  const isCollapsible = length > MAX_COLLAPSED_LENGTH;
  const text =
    isCollapsible && !isExpanded ? truncateText(item.text, MAX_COLLAPSED_LENGTH) : item.text;
  return (
    <>
      {item.kind === 'narrative' && item.isAiGenerated ? (
        <MarkdownText text={text} />
      ) : (
        <ThemedText variant={length > MAX_HEADLINE_LENGTH ? 'reading' : 'heading'}>
          {text}
        </ThemedText>
      )}
      {isCollapsible && (
        <InlineLink
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'memory.item.collapse' : 'memory.item.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
