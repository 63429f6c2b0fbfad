import { Dialog, LoadingState, useDialogs, useToasts } from '@/components';
import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useSession } from '@/contexts/SessionContext';
import { useSignInPrompt } from '@/features/auth/useSignInPrompt';
import { useLockAuthentication } from '@/features/lock/useLockAuthentication';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { hasErrorCode } from '@/services/ApiError';

import { DeletionConfirmationDialog, type DeletionScope } from './DeletionConfirmationDialog';
import { useDeletionNotice } from './DeletionNoticeProvider';
import { ExpiredSessionDialog, type ExpiredSessionChoice } from './ExpiredSessionDialog';

/** The returned function asks for confirmation, then deletes the journal or the whole account. */
export function useDeletion(): (scope: DeletionScope) => Promise<void> {
  const { t } = useTranslation();
  const { api } = useSession();
  const { eraseJournal } = useActiveDatabase();
  const { showDialog } = useDialogs();
  const { showError } = useToasts();
  const showOutcome = useDeletionNotice();
  const requestSignIn = useSignInPrompt();
  const authenticateUser = useLockAuthentication();

  async function deleteLocalData(scope: DeletionScope | 'phoneOnly'): Promise<void> {
    try {
      await eraseJournal({ shouldSignOut: scope !== 'data' });
      showOutcome(scope);
    } catch {
      showOutcome(scope === 'account' ? 'accountOnly' : 'dataFailed');
    }
  }

  function requestAccountDeletion(): Promise<void> {
    const request = api.deleteAccount();
    void showDialog<unknown>((close) => {
      request.then(close, close);
      return (
        <Dialog title={t('backup.deletion.account.progress')}>
          <LoadingState />
        </Dialog>
      );
    });
    return request;
  }

  async function deleteAccount(): Promise<void> {
    try {
      await requestAccountDeletion();
    } catch (error) {
      return hasErrorCode(error, 'unauthorized') ? handleExpiredSession() : showError(error);
    }
    await deleteLocalData('account');
  }

  async function handleExpiredSession(): Promise<void> {
    const choice = await showDialog<ExpiredSessionChoice>((close) => (
      <ExpiredSessionDialog onClose={close} />
    ));
    if (choice === 'phoneOnly') {
      await deleteLocalData('phoneOnly');
    } else if (choice === 'signIn' && (await requestSignIn())) {
      await deleteAccount();
    }
  }

  return useSingleFlight(async (scope: DeletionScope) => {
    const isConfirmed = await showDialog<boolean>((close) => (
      <DeletionConfirmationDialog scope={scope} onClose={close} />
    ));
    // The lock's settings are in the journal, so deleting it also turns the lock off.
    if (isConfirmed && (await authenticateUser())) {
      await (scope === 'account' ? deleteAccount() : deleteLocalData('data'));
    }
  });
}
