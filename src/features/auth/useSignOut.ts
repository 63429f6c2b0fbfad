import { useDialogs, useToasts } from '@/components';
import { useAccount, useSession } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';

/** The returned function asks for confirmation, then signs out without waiting for the server. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { showError } = useToasts();
  const { api, endSession } = useSession();
  const { email } = useAccount();

  return async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message', { email }),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) {
      // If this fails, the phone still forgets the token, and the server's copy expires unused.
      api.revokeToken().catch(() => undefined);
      await endSession().catch(showError);
    }
  };
}
