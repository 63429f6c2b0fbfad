import { useEffect } from 'react';

import { useAccount, useSession } from '@/contexts/SessionContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { useUpdateLocaleMutation } from '@/queries/account';

/** Sends the app's language to the server when the two differ and the server can be reached. */
export function useLocaleSync(): void {
  const { locale } = useTranslation();
  const account = useAccount();
  const { hasToken } = useSession();
  const isOffline = useIsOffline();
  const { mutate: updateLocale } = useUpdateLocaleMutation();
  const shouldSync = account.locale !== locale && hasToken && !isOffline;

  useEffect(() => {
    if (shouldSync) {
      updateLocale(locale);
    }
  }, [locale, shouldSync, updateLocale]);

  // Retries after a failure.
  useAppStateChange((status) => {
    if (shouldSync && status === 'active') {
      updateLocale(locale);
    }
  });
}
