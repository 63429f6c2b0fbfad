import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      accessibilityLabel={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
