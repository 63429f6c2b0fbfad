import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

import { Notice } from './Notice';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() && <Notice icon="wifi-off" message={t('errors.needsConnection')} />;
}
