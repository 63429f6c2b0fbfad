import type { ReactNode } from 'react';

import type { CrisisLine } from '@/data/crisisRegions';
import { useTranslation } from '@/i18n';

import { ContactCard, ContactRow } from './ContactCard';
import { buildCallUrl, buildSmsUrl } from './contactUrls';

export function CrisisLineCard({ line }: { line: CrisisLine }): ReactNode {
  const { t } = useTranslation();
  const { name, phone, sms, smsKeyword, hours, note } = line;
  const hoursText = hours ? t('safety.line.hours', hours) : t('safety.line.alwaysOpen');
  return (
    <ContactCard
      title={name}
      description={note ? `${hoursText} ${t(`safety.line.notes.${note}`)}` : hoursText}
    >
      {phone !== undefined && (
        <ContactRow isPrimary method="call" address={phone} url={buildCallUrl(phone)} />
      )}
      {sms !== undefined && (
        <ContactRow
          method="text"
          address={sms}
          url={buildSmsUrl(sms, smsKeyword)}
          caption={smsKeyword && t('safety.line.keyword', { keyword: smsKeyword })}
        />
      )}
    </ContactCard>
  );
}
