import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import type { SearchFilter } from './JournalSearch';
import { SEARCH_KINDS } from './searchDocuments';

const FILTERS: SearchFilter[] = ['all', ...SEARCH_KINDS];

interface FilterChipsProps {
  value: SearchFilter;
  onChange: (filter: SearchFilter) => void;
}

export function FilterChips(props: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        accessibilityLabel={t('search.filtersLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`search.filters.${value}`) }))}
        {...props}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.gutter },
});
