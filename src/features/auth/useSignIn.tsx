import { useDialogs, useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTranslation } from '@/i18n';
import { useSignInMutation, type SignInRequest } from '@/queries/auth';
import { hasErrorCode } from '@/services/ApiError';

import { BirthYearSheet } from './age/BirthYearSheet';

/** The returned function signs in, and asks for a birth year if a new account lacks one. */
export function useSignIn(): (request: Omit<SignInRequest, 'birthYear'>) => Promise<void> {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const { showErrorMessage } = useToasts();
  const { preferences, updatePreferences } = usePreferences();
  const signInMutation = useSignInMutation();

  async function signIn(request: SignInRequest): Promise<void> {
    try {
      await signInMutation.mutateAsync(request);
    } catch (error) {
      if (hasErrorCode(error, 'birth_year_required')) {
        return retryWithBirthYear(request);
      }
      // The age gate uses the phone's clock. The server's answer overrides it.
      if (hasErrorCode(error, 'underage')) {
        showErrorMessage(t('auth.errors.underage'));
        await updatePreferences({ hasPassedAgeGate: false, birthYear: null });
      }
      throw error;
    }
  }

  async function retryWithBirthYear(request: SignInRequest): Promise<void> {
    const birthYear = await showDialog<number | null>((close) => (
      <BirthYearSheet onClose={close} />
    ));
    if (birthYear !== null) {
      await signIn({ ...request, birthYear });
    }
  }

  return (request) =>
    signIn({ ...request, birthYear: preferences.account?.birthYear ?? preferences.birthYear });
}
