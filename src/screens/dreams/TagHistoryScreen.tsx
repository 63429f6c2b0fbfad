import type { ReactNode } from 'react';

import { IconButton, Screen } from '@/components';
import { PeriodFilter } from '@/features/dreams/patterns/PeriodFilter';
import { TagHistoryList } from '@/features/dreams/patterns/TagHistoryList';
import { useTagRename } from '@/features/dreams/patterns/useTagRename';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function TagHistoryScreen({ navigation, route }: RouteProps<'TagHistory'>): ReactNode {
  const { tag, period } = route.params;
  const { t } = useTranslation();
  const renameTag = useTagRename(tag, (renamedTag) => navigation.setParams({ tag: renamedTag }));
  return (
    <Screen
      title={tag.name}
      tint="mirror"
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="edit-2"
          accessibilityLabel={t('patterns.rename.title')}
          onPress={renameTag}
        />
      }
    >
      <PeriodFilter
        period={period}
        onChange={(nextPeriod) => navigation.setParams({ period: nextPeriod })}
      >
        {(dreams) => (
          <TagHistoryList
            dreams={dreams}
            tag={tag}
            onSelectTag={(relatedTag) => navigation.push('TagHistory', { tag: relatedTag, period })}
          />
        )}
      </PeriodFilter>
    </Screen>
  );
}
