import { useDialogs } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAccount } from '@/contexts/SessionContext';
import { isValidPassword, normalizePassword } from '@/features/auth/credentials';
import { SecretDialog, type SecretDialogOptions } from '@/features/encryption/SecretDialog';
import { ApiClient } from '@/services/ApiClient';
import { hasErrorCode } from '@/services/ApiError';
import { hashPassword, verifyPassword, type PasswordRecord } from '@/storage/passwordHash';

/**
 * Asks for the account password. Resolves with its hash, or with null if the user cancels.
 * The server is asked only if the password does not match `storedRecord`.
 */
export function usePasswordPrompt(): (
  storedRecord: PasswordRecord | null,
  options: SecretDialogOptions,
) => Promise<PasswordRecord | null> {
  const { apiUrl, crypto } = useDependencies();
  const { email, locale } = useAccount();
  const { showDialog } = useDialogs();

  async function isAcceptedByServer(password: string): Promise<boolean> {
    try {
      // `timeZone` applies only to a new account, which a password cannot create.
      const request = { email, password, locale, timeZone: 'UTC' };
      const { token } = await new ApiClient(apiUrl, null).verifyCredentials(request);
      // The token is never stored, so it is harmless if it cannot be revoked.
      await new ApiClient(apiUrl, token).revokeToken().catch(() => undefined);
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_credentials')) {
        return false;
      }
      throw error;
    }
  }

  return (storedRecord, options) => {
    async function verifySecret(password: string): Promise<PasswordRecord | null> {
      if (await verifyPassword(crypto, password, storedRecord)) {
        return storedRecord;
      }
      const isAccepted =
        isValidPassword(password) && (await isAcceptedByServer(normalizePassword(password)));
      return isAccepted ? hashPassword(crypto, password) : null;
    }
    return showDialog<PasswordRecord | null>((close) => (
      <SecretDialog {...options} kind="password" verifySecret={verifySecret} onClose={close} />
    ));
  };
}
