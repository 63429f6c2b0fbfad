import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, InlineError, QueryBoundary, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { MemoryItem } from '@/types/entities';

import type { MemoryKind } from '../memoryKinds';

type MemorySectionFooterProps = PropsWithChildren<{
  kind: MemoryKind;
  query: UseInfiniteQueryResult<MemoryItem[]>;
}>;

/** A section's loading, error and empty states, and the button that loads its next page. */
export function MemorySectionFooter({
  kind,
  query,
  children,
}: MemorySectionFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <QueryBoundary query={query}>
        {(items) =>
          items.length === 0 && (
            <ThemedText variant="bodySmall" color="textSecondary">
              {t(`memory.kinds.${kind}.empty`)}
            </ThemedText>
          )
        }
      </QueryBoundary>
      {query.isFetchNextPageError && <InlineError message={t('errors.loadFailed')} />}
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          icon="chevron-down"
          label={t('memory.showMore')}
          accessibilityLabel={t('memory.showMoreIn', {
            section: t(`memory.kinds.${kind}.section`),
          })}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
