import type { ReactNode } from 'react';

import { FormField } from '@/components';
import { useTranslation } from '@/i18n';

import { isValidPassword, PASSWORD_LENGTH } from '../credentials';
import type { AuthForm } from './useAuthForm';

interface CurrentPasswordFieldProps {
  control: AuthForm['control'];
  label: string;
  returnKeyType: 'go' | 'next';
  onSubmitEditing: () => void;
}

export function CurrentPasswordField(props: CurrentPasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="password"
      isSecret
      autoComplete="current-password"
      submitBehavior="submit"
      rules={{
        required: t('auth.errors.missingPassword'),
        validate: (password) =>
          isValidPassword(password) || t('auth.errors.passwordLength', PASSWORD_LENGTH),
      }}
      {...props}
    />
  );
}
