import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

const INITIAL_ROW_COUNT = 12;
const NEAR_BOTTOM_OFFSET = 120;

// Follows a new row from near the bottom, and otherwise keeps the reader's position.
const VISIBLE_CONTENT_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_BOTTOM_OFFSET,
};

interface InvertedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  /** The row that is at the top on mount, or -1 to start at the bottom. */
  initialIndex: number;
  /** The list scrolls to the bottom whenever this changes. */
  scrollKey: string | undefined;
  /** Replaces scrolling to the bottom while `data` lacks the latest rows. */
  onShowLatest?: () => void;
}

/** A virtualized list whose first row is at the bottom. */
export function InvertedList<Item extends { id: string }>({
  initialIndex,
  scrollKey,
  onShowLatest,
  ...listProps
}: InvertedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFarFromBottom, setIsFarFromBottom] = useState(false);
  const listRef = useRef<FlatList<Item>>(null);
  const isInitialScrollDue = useRef(initialIndex >= 0);

  useEffect(() => {
    if (scrollKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollKey]);

  // The offset needs the heights of the list and its rows. Until a row has one, scrolling fails.
  function scheduleInitialScroll(): void {
    isInitialScrollDue.current = false;
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: initialIndex, viewPosition: 1, animated: false }),
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        initialNumToRender={initialIndex + INITIAL_ROW_COUNT}
        // Off near the bottom, where it would shift a short list each time its last row grows.
        maintainVisibleContentPosition={isFarFromBottom ? VISIBLE_CONTENT_POSITION : undefined}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // On Android, clipping breaks text selection.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) =>
          isInitialScrollDue.current && nativeEvent.layout.height > 0 && scheduleInitialScroll()
        }
        onScrollToIndexFailed={scheduleInitialScroll}
        onScroll={({ nativeEvent }) =>
          setIsFarFromBottom(nativeEvent.contentOffset.y > NEAR_BOTTOM_OFFSET)
        }
        {...listProps}
      />
      {(isFarFromBottom || onShowLatest) && (
        <View style={[styles.latestButton, { backgroundColor: colors.surface }]}>
          <IconButton
            icon="arrow-down"
            accessibilityLabel={t('dialogue.message.showLatest')}
            onPress={onShowLatest ?? (() => listRef.current?.scrollToOffset({ offset: 0 }))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so flex-end puts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    borderRadius: radii.pill,
  },
});
