import type { ReactNode } from 'react';

import { QueryBoundary, ToggleRow, useToasts } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useAiConsentPrompt } from '@/features/auth/useAiConsentPrompt';
import { useTranslation } from '@/i18n';
import { useUpdateUserSettingsMutation, useUserSettingsQuery } from '@/queries/userSettings';

export function AiConsentRow(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const providerName = useAccount().modelProviderName;
  const settingsQuery = useUserSettingsQuery();
  const updateSettings = useUpdateUserSettingsMutation();
  const requestConsent = useAiConsentPrompt();

  function withdrawConsent(): void {
    updateSettings.mutate({ aiConsentProvider: null }, { onError: showError });
  }

  return (
    <QueryBoundary query={settingsQuery}>
      {({ aiConsentProvider }) => {
        const hasConsent = aiConsentProvider === providerName;
        return (
          <ToggleRow
            role="switch"
            icon="send"
            label={t('settings.aiConsent.label')}
            description={t(`settings.aiConsent.${hasConsent ? 'on' : 'off'}`, { providerName })}
            isChecked={hasConsent}
            onChange={hasConsent ? withdrawConsent : requestConsent}
          />
        );
      }}
    </QueryBoundary>
  );
}
