import type { ReactNode } from 'react';
import { SectionList } from 'react-native';

import { useScrollContentStyle, useScrollDivider } from '@/components';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useTranslation } from '@/i18n';
import { useMemoryItemsQuery } from '@/queries/memoryItems';

import { MemoryItemCard } from './MemoryItemCard';
import { KIND_ICONS, MEMORY_KINDS } from '../memoryKinds';
import { MemorySectionFooter } from './MemorySectionFooter';
import { MemoryToggle } from '../MemoryToggle';
import type { MemoryOverview } from './useMemoryOverviewQuery';
import { NarrativeOffer } from '../narrative/NarrativeOffer';
import { NarrativeProposalCard } from '../narrative/NarrativeProposalCard';

// Enough for the first page of each section, with its header and footer.
const INITIAL_CELL_COUNT = 17;

interface MemorySectionsProps {
  overview: MemoryOverview;
  isMemoryEnabled: boolean;
}

export function MemorySections({ overview, isMemoryEnabled }: MemorySectionsProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const dividerProps = useScrollDivider();
  const queries = {
    theme: useMemoryItemsQuery('theme'),
    question: useMemoryItemsQuery('question'),
    narrative: useMemoryItemsQuery('narrative'),
  };
  const { selectedItemIds, narrativeStatus, narrativeProposal } = overview;
  const narrativeFooter = narrativeProposal ? (
    <NarrativeProposalCard
      proposal={narrativeProposal}
      hasCurrentNarrative={Boolean(queries.narrative.data?.length)}
      isMemoryEnabled={isMemoryEnabled}
    />
  ) : (
    isMemoryEnabled && <NarrativeOffer status={narrativeStatus} />
  );

  return (
    <SectionList
      sections={MEMORY_KINDS.map((kind) => ({ key: kind, kind, data: queries[kind].data ?? [] }))}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
      {...dividerProps}
      ListHeaderComponent={<MemoryToggle isMemoryEnabled={isMemoryEnabled} />}
      renderSectionHeader={({ section: { kind } }) => (
        <SectionHeading icon={KIND_ICONS[kind]} title={t(`memory.kinds.${kind}.section`)} />
      )}
      renderItem={({ item }) => (
        <MemoryItemCard
          item={item}
          isShared={isMemoryEnabled && selectedItemIds.includes(item.id)}
          isMemoryEnabled={isMemoryEnabled}
        />
      )}
      renderSectionFooter={({ section: { kind } }) => (
        <MemorySectionFooter kind={kind} query={queries[kind]}>
          {kind === 'narrative' && narrativeFooter}
        </MemorySectionFooter>
      )}
    />
  );
}
