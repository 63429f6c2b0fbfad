import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormField, FormHeading, ScrollContent } from '@/components';
import { useTranslation } from '@/i18n';

import {
  arePassphrasesEqual,
  isPassphraseLongEnough,
  MIN_PASSPHRASE_LENGTH,
} from './passphraseRules';
import { useRekey } from './useRekey';

interface NewPassphraseFormProps {
  action: 'enable' | 'change';
  onSuccess: () => void;
}

export function NewPassphraseForm({ action, onSuccess }: NewPassphraseFormProps): ReactNode {
  const { t } = useTranslation();
  const runRekey = useRekey();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const limits = { minLength: MIN_PASSPHRASE_LENGTH };

  const submitForm = handleSubmit(async ({ passphrase }) => {
    if (await runRekey(action, passphrase)) {
      onSuccess();
    }
  });

  // Autofill is off, because a password manager would save this over the account's password.
  return (
    <ScrollContent
      footer={
        <Button
          label={t(`encryption.${action}.submit`)}
          disabled={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormHeading
        icon="key"
        title={t(`encryption.${action}.title`)}
        message={t('encryption.form.message')}
      />
      <FormField
        isSecret
        control={control}
        name="passphrase"
        label={t('encryption.form.passphrase')}
        hint={t('encryption.form.hint', limits)}
        rules={{
          deps: 'confirmation',
          validate: (value) =>
            isPassphraseLongEnough(value) || t('encryption.form.tooShort', limits),
        }}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormField
        isSecret
        control={control}
        name="confirmation"
        label={t('encryption.form.confirmation')}
        rules={{
          validate: (value, { passphrase }) =>
            arePassphrasesEqual(value, passphrase) || t('encryption.form.mismatch'),
        }}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </ScrollContent>
  );
}
