import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState, IconButton, QueryBoundary, Screen, useScrollContentStyle } from '@/components';
import { FilterChips } from '@/features/search/FilterChips';
import type { SearchFilter } from '@/features/search/JournalSearch';
import { ResultList } from '@/features/search/ResultList';
import { SearchInput } from '@/features/search/SearchInput';
import { useChangeCountQuery } from '@/features/search/useChangeCountQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { normalizeText } from '@/utils/normalizeText';

const TYPING_DELAY_MS = 150;

export function SearchScreen({ navigation }: RouteProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const query = useDebouncedValue(normalizeText(text), TYPING_DELAY_MS);
  const changeCountQuery = useChangeCountQuery();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <SearchInput value={text} onChangeText={setText} />
      </View>
      <FilterChips value={filter} onChange={setFilter} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {query === '' ? (
          <ScrollView contentContainerStyle={contentStyle}>
            <EmptyState illustration="magnifier" message={t('search.prompt')} />
          </ScrollView>
        ) : (
          <QueryBoundary query={changeCountQuery}>
            {(changeCount) => (
              <ResultList
                key={`${filter}:${query}`}
                query={query}
                filter={filter}
                changeCount={changeCount}
                onClearFilter={() => setFilter('all')}
              />
            )}
          </QueryBoundary>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  body: { flex: 1 },
});
