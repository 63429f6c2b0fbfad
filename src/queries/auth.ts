import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useRef } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';
import { ApiClient } from '@/services/ApiClient';
import type { ApiSchemas } from '@/types/api';

type Credentials = Pick<ApiSchemas['VerifyRequest'], 'email' | 'code' | 'password' | 'birthYear'>;
type SessionResponse = ApiSchemas['SessionResponse'];

/** `newPassword` becomes the account's password once `code` is accepted. */
export type SignInRequest = Credentials & { newPassword?: string };

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  const { locale } = useTranslation();
  return useMutation({ mutationFn: (email) => api.requestCode({ email, locale }) });
}

export function useSignInMutation(): UseMutationResult<void, Error, SignInRequest> {
  const { apiUrl } = useDependencies();
  const { api, startSession } = useSession();
  const { locale } = useTranslation();
  // A code works once, so a retry after a later step failed reuses the session that it created.
  const sessionsByCode = useRef(new Map<string, SessionResponse>());

  async function verifyCredentials(credentials: Credentials): Promise<SessionResponse> {
    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    const session = await api.verifyCredentials({ ...credentials, locale, timeZone });
    if (credentials.code) {
      sessionsByCode.current.set(credentials.code, session);
    }
    return session;
  }

  return useMutation({
    mutationFn: async ({ newPassword, ...credentials }) => {
      const session =
        sessionsByCode.current.get(credentials.code ?? '') ??
        (await verifyCredentials(credentials));
      const account = newPassword
        ? await new ApiClient(apiUrl, session.token).setPassword({ password: newPassword })
        : session.account;
      await startSession({ token: session.token, account });
    },
  });
}
