import { useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTranslation } from '@/i18n';
import { useSignInMutation, type SignInRequest } from '@/queries/auth';
import { hasErrorCode } from '@/services/ApiError';

export function useSignIn(): (request: SignInRequest) => Promise<void> {
  const { t } = useTranslation();
  const { showErrorMessage } = useToasts();
  const { updatePreferences } = usePreferences();
  const signInMutation = useSignInMutation();

  return async function signIn(request) {
    try {
      await signInMutation.mutateAsync(request);
    } catch (error) {
      // The age gate uses the phone's clock. The server's answer overrides it.
      if (hasErrorCode(error, 'underage')) {
        showErrorMessage(t('auth.errors.underage'));
        await updatePreferences({ birthYear: null });
      }
      throw error;
    }
  };
}
