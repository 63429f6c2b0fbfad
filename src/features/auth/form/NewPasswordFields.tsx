import type { ReactNode } from 'react';

import { FormField } from '@/components';
import { useTranslation } from '@/i18n';

import { isValidPassword, PASSWORD_LENGTH } from '../credentials';
import type { AuthForm } from './useAuthForm';

export function NewPasswordFields({ form }: { form: AuthForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        isSecret
        control={form.control}
        name="newPassword"
        label={t('auth.fields.newPassword')}
        hint={t('auth.fields.newPasswordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('repeatedPassword')}
        rules={{
          deps: 'repeatedPassword',
          validate: (password) =>
            isValidPassword(password) || t('auth.errors.passwordLength', PASSWORD_LENGTH),
        }}
      />
      <FormField
        isSecret
        control={form.control}
        name="repeatedPassword"
        label={t('auth.fields.repeatedPassword')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        rules={{
          validate: (password, { newPassword }) =>
            password === newPassword || t('auth.errors.passwordMismatch'),
        }}
      />
    </>
  );
}
