import { useNavigation } from '@react-navigation/native';

import { MessageDialog, useDialogs, useToasts } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAccount } from '@/contexts/SessionContext';
import { usePassphrasePrompt } from '@/features/encryption/usePassphrasePrompt';
import { useTranslation } from '@/i18n';
import { useSecuritySettings } from '@/queries/securitySettings';

import { FallbackRequiredDialog, type FallbackRoute } from './FallbackRequiredDialog';
import { getFallbackKind } from '../lockRules';
import {
  useEnableLockWithKeyMutation,
  useEnableLockWithPasswordMutation,
} from './useLockMutations';
import { usePasswordPrompt } from './usePasswordPrompt';

/** Returns the flow that turns the lock on, or explains what it needs first. */
export function useLockSetup(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { biometrics } = useDependencies();
  const { showDialog } = useDialogs();
  const { showErrorMessage } = useToasts();
  const { hasPassword } = useAccount();
  const settings = useSecuritySettings();
  const requestPassphrase = usePassphrasePrompt();
  const requestPassword = usePasswordPrompt();
  const enableWithKey = useEnableLockWithKeyMutation().mutateAsync;
  const enableWithPassword = useEnableLockWithPasswordMutation().mutateAsync;

  function explainMissingEnrolment(): Promise<void> {
    return showDialog((close) => (
      <MessageDialog
        title={t('lock.notEnrolled.title')}
        message={t('lock.notEnrolled.message')}
        onClose={close}
      />
    ));
  }

  async function offerFallbackSetup(): Promise<void> {
    const route = await showDialog<FallbackRoute | null>((close) => (
      <FallbackRequiredDialog onClose={close} />
    ));
    if (route) {
      navigation.navigate(route);
    }
  }

  // The user types the fallback first, so that nobody turns on a lock that they cannot open.
  async function confirmFallbackAndEnable(): Promise<void> {
    const options = {
      title: t('lock.enable.title'),
      message: t(`lock.${getFallbackKind(settings)}.enableMessage`),
      submitLabel: t('lock.enable.submit'),
    };
    if (settings.keyRecord) {
      const key = await requestPassphrase(settings.keyRecord, options);
      if (key && !(await enableWithKey(key))) {
        showErrorMessage(t('lock.enable.failed'));
      }
    } else {
      const record = await requestPassword(settings.passwordRecord, options);
      if (record && !(await enableWithPassword(record))) {
        showErrorMessage(t('lock.enable.failed'));
      }
    }
  }

  return async function setUpLock() {
    if (!(await biometrics.isAvailable())) {
      return explainMissingEnrolment();
    }
    return settings.keyRecord || hasPassword ? confirmFallbackAndEnable() : offerFallbackSetup();
  };
}
