import { useCallback } from 'react';

import { useDialogs, useToasts } from '@/components';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { useUpdateUserSettingsMutation } from '@/queries/userSettings';
import { loadPreferences } from '@/storage/preferenceStorage';
import { getUserSettings } from '@/storage/userRepository';

import { AiConsentSheet } from './AiConsentSheet';

/**
 * The returned function asks for consent if needed, and resolves to true once it is stored.
 * Consent names one model provider, so a change of provider asks again.
 */
export function useAiConsentPrompt(): () => Promise<boolean> {
  const { preferenceStore } = useDependencies();
  const { api } = useSession();
  const database = useDatabase();
  const { showDialog } = useDialogs();
  const { showError } = useToasts();
  const { mutateAsync: updateUserSettings } = useUpdateUserSettingsMutation();

  return useCallback(async () => {
    try {
      // Read from storage, because a sign-in may have replaced the account since the last render.
      const { account } = await loadPreferences(preferenceStore);
      if (account === null) {
        return false;
      }
      const providerName = account.modelProviderName;
      const { aiConsentProvider } = await database.runTransaction(getUserSettings);
      if (aiConsentProvider !== providerName) {
        const hasAgreed = await showDialog<boolean>((close) => (
          <AiConsentSheet providerName={providerName} onClose={close} />
        ));
        if (!hasAgreed) {
          return false;
        }
        await updateUserSettings({ aiConsentProvider: providerName });
      }
      api.setConsentedProvider(providerName);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }, [api, database, preferenceStore, showDialog, showError, updateUserSettings]);
}
