import type { ReactNode } from 'react';

import { Button, InlineError, OfflineNotice } from '@/components';
import { useTranslation } from '@/i18n';

import type { AuthForm } from './useAuthForm';

interface SubmitButtonProps {
  form: AuthForm;
  label: string;
  disabled?: boolean;
  /** When given, a second button offers to enter a code that was sent earlier. */
  onSkipCodeRequest?: () => void;
}

/** A form's main button, below the reason why it is disabled or why the last submission failed. */
export function SubmitButton({
  form,
  label,
  disabled = false,
  onSkipCodeRequest,
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {form.isOffline ? <OfflineNotice /> : <InlineError message={form.submitError} />}
      <Button
        label={label}
        disabled={disabled || form.isOffline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {onSkipCodeRequest && (
        <Button
          variant="text"
          size="small"
          label={t('auth.code.useEarlier')}
          onPress={onSkipCodeRequest}
        />
      )}
    </>
  );
}
