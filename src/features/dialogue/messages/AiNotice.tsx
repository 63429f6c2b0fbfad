import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/components';
import { useTranslation } from '@/i18n';

export function AiNotice({ instant }: { instant: string }): ReactNode {
  const { t, formatDate } = useTranslation();
  return (
    <View>
      <ThemedText variant="caption" align="center">
        {formatDate(new Date(instant), 'dateTime')}
      </ThemedText>
      <ThemedText variant="caption" color="textSecondary" align="center">
        {t('dialogue.aiNotice')}
      </ThemedText>
    </View>
  );
}
