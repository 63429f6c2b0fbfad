import type { ReactNode } from 'react';

import { useReportAiText } from '@/features/safety/useReportAiText';
import type { MemoryItem } from '@/types/entities';

import { ItemActionButton } from './ItemActionButton';

export function ReportButton({ kind, text }: Pick<MemoryItem, 'kind' | 'text'>): ReactNode {
  const reportAiText = useReportAiText();
  return (
    <ItemActionButton
      icon="flag"
      labelKey="memory.item.report"
      text={text}
      onPress={() =>
        reportAiText({ kind: kind === 'narrative' ? 'narrative' : 'suggestion', text })
      }
    />
  );
}
