import type { ReactNode } from 'react';

import { FormField } from '@/components';
import { useTranslation } from '@/i18n';

import { isValidEmail } from '../credentials';
import type { AuthForm } from './useAuthForm';

interface EmailFieldProps {
  control: AuthForm['control'];
  hint?: string;
  returnKeyType: 'go' | 'next';
  onSubmitEditing: () => void;
}

export function EmailField(props: EmailFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('auth.fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS saves and fills a password only together with a "username" field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      rules={{ validate: (email) => isValidEmail(email) || t('auth.errors.invalidEmail') }}
      {...props}
    />
  );
}
