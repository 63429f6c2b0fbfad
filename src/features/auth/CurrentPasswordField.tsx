import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormField } from '@/components';
import { useTranslation } from '@/i18n';

import { isValidPassword, PASSWORD_LENGTH } from './credentials';

interface CurrentPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  returnKeyType: 'go' | 'next';
  onSubmitEditing: () => void;
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: CurrentPasswordFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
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
