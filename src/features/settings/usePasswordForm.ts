import { useState } from 'react';

import { useToasts } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useCodeRequest, type CodeRequest } from '@/features/auth/code/useCodeRequest';
import { useAuthForm, type AuthForm } from '@/features/auth/form/useAuthForm';
import { useSignInPrompt } from '@/features/auth/useSignInPrompt';
import { useTranslation } from '@/i18n';
import { useSetPasswordMutation } from '@/queries/account';
import { useStorePasswordHashMutation } from '@/queries/securitySettings';
import type { ApiSchemas } from '@/types/api';

interface PasswordForm extends AuthForm, Pick<CodeRequest, 'skipRequest'> {
  /** False if an emailed code authorizes the change instead. */
  needsCurrentPassword: boolean;
  switchToCode: () => void;
  /** Defined from the moment that a code is sent until it is confirmed or cancelled. */
  codeStep: { confirmCode: (code: string) => Promise<void>; cancelCode: () => void } | undefined;
}

export function usePasswordForm(onSaved: () => void): PasswordForm {
  const { t } = useTranslation();
  const { showToast, showErrorMessage } = useToasts();
  const { email, hasPassword } = useAccount();
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(hasPassword);
  const [pendingPassword, setPendingPassword] = useState<string>();
  const requestSignIn = useSignInPrompt();
  const { requestCode, skipRequest } = useCodeRequest();
  const setPassword = useSetPasswordMutation();
  const storePasswordHash = useStorePasswordHashMutation();

  async function savePassword(request: ApiSchemas['SetPasswordRequest']): Promise<void> {
    if (!(await requestSignIn())) {
      return;
    }
    await setPassword.mutateAsync(request);
    try {
      await storePasswordHash.mutateAsync(request.password);
      showToast(t('settings.password.saved'));
    } catch {
      showErrorMessage(t('settings.password.notStoredForLock'));
    }
    onSaved();
  }

  const form = useAuthForm({
    fieldErrors: {
      invalid_credentials: { name: 'password', messageKey: 'settings.password.wrongPassword' },
    },
    async onSubmit({ password, newPassword }) {
      if (needsCurrentPassword) {
        await savePassword({ password: newPassword, currentPassword: password });
      } else if (await requestSignIn()) {
        await requestCode(email, () => setPendingPassword(newPassword));
      }
    },
  });

  return {
    ...form,
    skipRequest,
    needsCurrentPassword,
    switchToCode: () => setNeedsCurrentPassword(false),
    codeStep:
      pendingPassword === undefined
        ? undefined
        : {
            confirmCode: (code) => savePassword({ password: pendingPassword, code }),
            cancelCode: () => setPendingPassword(undefined),
          },
  };
}
