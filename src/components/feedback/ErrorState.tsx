import type { ReactNode } from 'react';

import { useTranslation, type TranslationKey } from '@/i18n';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  messageKey?: TranslationKey;
  onRetry: () => void;
}

export function ErrorState({
  messageKey = 'errors.loadFailed',
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="cloud"
      message={t('errors.title')}
      description={t(messageKey)}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
