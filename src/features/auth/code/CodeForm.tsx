import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useTranslation } from '@/i18n';
import { hasErrorCode } from '@/services/ApiError';

import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from '../credentials';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from '../form/SubmitButton';
import { useAuthForm } from '../form/useAuthForm';

export interface CodeFormProps {
  /** The address that a code has just been sent to. */
  email: string;
  onSubmit: (code: string) => Promise<void>;
}

/** Submits by itself when the last digit is entered. */
export function CodeForm({ email, onSubmit }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useAuthForm({
    fieldErrors: { invalid_credentials: { name: 'code', messageKey: 'auth.errors.wrongCode' } },
    async onSubmit({ code }) {
      try {
        await onSubmit(code);
      } catch (error) {
        if (hasErrorCode(error, 'invalid_credentials')) {
          form.setValue('code', '');
        }
        throw error;
      }
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  function handleChange(code: string): void {
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      form.submitForm();
    }
  }

  return (
    <>
      <CodeInput code={field.value} error={fieldState.error?.message} onChange={handleChange} />
      <SubmitButton
        form={form}
        label={t('auth.code.submit')}
        disabled={field.value.length < CODE_LENGTH}
      />
      <ResendCodeButton email={email} />
    </>
  );
}
