import { Linking } from 'react-native';

import { useDialogs } from '@/components/overlays/DialogProvider';
import { useTranslation } from '@/i18n';

/** The returned function explains a denied permission, and offers the system's settings. */
export function usePermissionExplanation(
  namespace: 'dictation' | 'reminders',
): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  return async function explainPermission() {
    const isConfirmed = await requestConfirmation({
      title: t(`${namespace}.permission.title`),
      message: t(`${namespace}.permission.message`),
      confirmLabel: t(`${namespace}.permission.openSettings`),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await Linking.openSettings();
    }
  };
}
