import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { ContactCard, ContactRow } from './ContactCard';

const DIRECTORY_HOST = 'findahelpline.com';

/** Shown for a region that has no crisis line in the table. */
export function DirectoryCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContactCard
      title={t('safety.directory.title')}
      description={t('safety.directory.description')}
    >
      <ContactRow method="open" address={DIRECTORY_HOST} url={`https://${DIRECTORY_HOST}`} />
    </ContactCard>
  );
}
