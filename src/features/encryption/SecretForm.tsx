import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormField } from '@/components';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { getErrorMessage } from '@/services/getErrorMessage';

import { useAttemptLimit } from './useAttemptLimit';

export type SecretKind = 'passphrase' | 'password';

export interface SecretFormProps {
  kind: SecretKind;
  submitLabel: string;
  isDestructive?: boolean;
  /** Resolves with false if `secret` is wrong. */
  onSubmit: (secret: string) => Promise<boolean>;
}

/** Asks for the existing passphrase or account password. */
export function SecretForm({
  kind,
  submitLabel,
  isDestructive = false,
  onSubmit,
}: SecretFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: { secret: '' },
  });
  const runAttempt = useAttemptLimit();

  // Otherwise whoever opens the app next could reveal or submit the typed secret.
  useAppStateChange((status) => {
    if (status === 'background') {
      setValue('secret', '');
    }
  });

  async function submitSecret({ secret }: { secret: string }): Promise<void> {
    try {
      const { isAccepted, retryDelayMinutes } = await runAttempt(() => onSubmit(secret));
      if (!isAccepted) {
        const message =
          retryDelayMinutes > 0
            ? t('errors.waitMinutes', { count: retryDelayMinutes })
            : t(`lock.${kind}.wrong`);
        setError('secret', { message }, { shouldFocus: true });
      }
    } catch (error) {
      setError('secret', { message: getErrorMessage(error, t) });
    }
  }

  const submitForm = useSingleFlight(() => handleSubmit(submitSecret)());

  return (
    <>
      <FormField
        isSecret
        autoFocus
        control={control}
        name="secret"
        label={t(`lock.${kind}.label`)}
        rules={{ required: t(`lock.${kind}.required`) }}
        autoComplete={kind === 'password' ? 'current-password' : 'off'}
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
