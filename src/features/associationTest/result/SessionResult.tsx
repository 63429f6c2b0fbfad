import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ConversationLinks, QueryBoundary, ScrollContent } from '@/components';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useScrollToTarget } from '@/hooks/useScrollToTarget';
import { useTranslation } from '@/i18n';
import type { SessionDetails } from '@/queries/associationSessions';
import { useNoteDraftsQuery } from '@/queries/drafts';
import { radii, spacing, useTheme } from '@/theme';

import { AnswerRow } from './AnswerRow';
import { FlaggedWordCard } from './FlaggedWordCard';
import { getFlagCategory } from '../getFlagCategory';
import { ItemGroup } from './ItemGroup';
import { LatencyChart } from './LatencyChart';
import { computeLatencyStatistics } from '../latencyStatistics';
import { ResultHeader } from './ResultHeader';

interface SessionResultProps {
  session: SessionDetails;
  /** The item to scroll to and highlight. */
  targetItemId: string | undefined;
}

export function SessionResult({ session, targetItemId }: SessionResultProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [scrollRef, layoutHandlers] = useScrollToTarget();
  const { items } = session;
  const flaggedItems = items.filter(({ flagged, isUnreadable }) => flagged && !isUnreadable);
  const draftsQuery = useNoteDraftsQuery(flaggedItems.map(({ id }) => id));
  const statistics = computeLatencyStatistics(items);

  return (
    <QueryBoundary query={draftsQuery}>
      {(draftBodies) => (
        <ScrollContent ref={scrollRef}>
          <ResultHeader session={session} />
          {session.completed && (
            <LatencyChart items={items} thresholdMs={statistics?.thresholdMs} />
          )}
          {flaggedItems.length > 0 && (
            <>
              <SectionHeading icon="eye" title={t('associationTest.result.flaggedTitle')} />
              <ItemGroup
                {...layoutHandlers}
                items={flaggedItems}
                targetItemId={targetItemId}
                renderItem={(item, isTarget) => (
                  <FlaggedWordCard
                    item={item}
                    category={getFlagCategory(item, statistics)}
                    initialDraftBody={draftBodies[item.id] ?? ''}
                    isHighlighted={isTarget}
                  />
                )}
                style={styles.cards}
              />
            </>
          )}
          <ConversationLinks
            sourceId={session.id}
            heading={t('associationTest.result.conversationsTitle')}
          />
          <SectionHeading icon="list" title={t('associationTest.result.answersTitle')} />
          <ItemGroup
            {...layoutHandlers}
            items={items}
            targetItemId={
              flaggedItems.some(({ id }) => id === targetItemId) ? undefined : targetItemId
            }
            renderItem={(item, isTarget) => <AnswerRow item={item} isHighlighted={isTarget} />}
            style={[styles.rows, { backgroundColor: colors.card, borderColor: colors.border }]}
          />
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  rows: { padding: spacing.sm, borderRadius: radii.card, borderWidth: 1 },
});
