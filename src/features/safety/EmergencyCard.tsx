import type { ReactNode } from 'react';

import type { EmergencyNumber } from '@/data/crisisRegions';
import { useTranslation } from '@/i18n';

import { ContactCard, ContactRow } from './ContactCard';
import { buildCallUrl } from './contactUrls';

interface EmergencyCardProps {
  numbers: EmergencyNumber[];
  isPrimary: boolean;
}

export function EmergencyCard({ numbers, isPrimary }: EmergencyCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ContactCard
      title={t('safety.emergency.title')}
      description={t(numbers.length > 0 ? 'safety.emergency.known' : 'safety.emergency.unknown')}
    >
      {numbers.map(({ service, phone }, index) => (
        <ContactRow
          key={phone}
          isPrimary={isPrimary && index === 0}
          method="call"
          address={phone}
          url={buildCallUrl(phone)}
          caption={t(`safety.emergency.services.${service}`)}
        />
      ))}
    </ContactCard>
  );
}
