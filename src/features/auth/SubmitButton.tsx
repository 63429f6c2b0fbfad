import type { ReactNode } from 'react';

import { Button, InlineError, OfflineNotice } from '@/components';

import type { FormSubmission } from './useAuthForm';

interface SubmitButtonProps {
  form: FormSubmission;
  label: string;
  disabled?: boolean;
}

/** A form's main button, below the reason why it is disabled or why the last submission failed. */
export function SubmitButton({ form, label, disabled = false }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.isOffline ? <OfflineNotice /> : <InlineError message={form.submitError} />}
      <Button
        label={label}
        disabled={disabled || form.isOffline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
