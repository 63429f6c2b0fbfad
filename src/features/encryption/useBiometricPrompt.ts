import { useTranslation } from '@/i18n';
import type { BiometricPrompt } from '@/types/biometrics';

export type PromptPurpose = 'unlock' | 'confirm' | 'enable' | 'erase';

export function useBiometricPrompt(purpose: PromptPurpose): BiometricPrompt {
  const { t } = useTranslation();
  return { message: t(`lock.prompts.${purpose}`), cancelLabel: t('common.cancel') };
}
