import type { ReactNode } from 'react';

import { Button, RowContent, RowGroup, Sheet, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';

import { useLegalPageOpener } from './useLegalPageOpener';

const TOPICS = [
  { name: 'content', icon: 'file-text' },
  { name: 'recipient', icon: 'send' },
] as const;

interface AiConsentSheetProps {
  providerName: string;
  onClose: (hasAgreed: boolean) => void;
}

export function AiConsentSheet({ providerName, onClose }: AiConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useLegalPageOpener();
  return (
    <Sheet title={t('auth.consent.title')} onClose={() => onClose(false)}>
      <ThemedText>{t('auth.consent.message', { providerName })}</ThemedText>
      <RowGroup footnote={t('auth.consent.footnote')}>
        {TOPICS.map(({ name, icon }) => (
          <RowContent
            key={name}
            icon={icon}
            label={t(`auth.consent.${name}.title`)}
            description={t(`auth.consent.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Button label={t('auth.consent.agree')} onPress={() => onClose(true)} />
      <Button variant="secondary" label={t('common.notNow')} onPress={() => onClose(false)} />
      <Button
        variant="text"
        size="small"
        icon="external-link"
        label={t('auth.legal.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
    </Sheet>
  );
}
