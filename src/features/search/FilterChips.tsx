import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import type { SearchFilter } from './JournalSearch';
import { SEARCH_KINDS } from './searchDocuments';

const FILTERS: SearchFilter[] = ['all', ...SEARCH_KINDS];

interface FilterChipsProps {
  value: SearchFilter;
  onChange: (filter: SearchFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  // The empty state's button can select the first chip while it is scrolled out of view.
  useEffect(() => {
    if (value === 'all') {
      scrollViewRef.current?.scrollTo({ x: 0 });
    }
  }, [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={t('search.filtersLabel')} style={styles.chips}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`search.filters.${filter}`)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
