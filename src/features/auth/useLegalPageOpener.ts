import { Linking } from 'react-native';

import { useToasts } from '@/components';
import { useSession } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';

export type LegalPage = 'terms' | 'privacy' | 'crisis-protocol';

/** The returned function opens one of the server's pages in the browser, in the app's language. */
export function useLegalPageOpener(): (page: LegalPage) => void {
  const { api } = useSession();
  const { t, locale } = useTranslation();
  const { showErrorMessage } = useToasts();
  return function openLegalPage(page) {
    Linking.openURL(api.buildUrl(`/legal/${page}`, { locale })).catch(() =>
      showErrorMessage(t('auth.legal.openFailed')),
    );
  };
}
