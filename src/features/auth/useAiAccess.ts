import { useCallback, useRef } from 'react';

import { useToasts } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

import { useAiConsentPrompt } from './useAiConsentPrompt';
import { useSignInPrompt } from './useSignInPrompt';

/**
 * Await the returned function before every AI request. It resolves to true once there is a
 * connection, a token and consent, and otherwise has already told the user why not.
 * A call made while another is pending resolves to false, so a double tap prompts once.
 */
export function useAiAccess(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showErrorMessage } = useToasts();
  const isOffline = useIsOffline();
  const requestSignIn = useSignInPrompt();
  const requestConsent = useAiConsentPrompt();
  const isPending = useRef(false);

  return useCallback(async () => {
    if (isOffline) {
      showErrorMessage(t('errors.needsConnection'));
      return false;
    }
    if (isPending.current) {
      return false;
    }
    isPending.current = true;
    const hasAccess = (await requestSignIn()) && (await requestConsent());
    isPending.current = false;
    return hasAccess;
  }, [isOffline, requestConsent, requestSignIn, showErrorMessage, t]);
}
