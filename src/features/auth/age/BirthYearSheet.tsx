import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Sheet, ThemedText } from '@/components';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useTranslation } from '@/i18n';

import { BirthYearField } from './BirthYearField';
import { checkBirthYear } from './checkBirthYear';

interface BirthYearSheetProps {
  /** Receives an adult's birth year, or null if the user cancels. */
  onClose: (birthYear: number | null) => void;
}

/** The age check of a new account, on a phone whose age gate another account has passed. */
export function BirthYearSheet({ onClose }: BirthYearSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { birthYear: '' },
  });

  const submitForm = handleSubmit(({ birthYear }) => {
    if (checkBirthYear(birthYear, new Date().getFullYear()) === 'adult') {
      onClose(Number(birthYear));
    } else {
      setError('birthYear', { type: 'underage', message: t('auth.ageRestriction.message') });
    }
  });

  return (
    <Sheet title={t('auth.ageGate.title')} onClose={() => onClose(null)}>
      <ThemedText color="textSecondary">{t('auth.ageGate.newAccountMessage')}</ThemedText>
      <BirthYearField control={control} onSubmitEditing={() => submitForm()} />
      <Button label={t('auth.ageGate.createAccount')} onPress={submitForm} />
      {formState.errors.birthYear?.type === 'underage' && <CrisisLink />}
    </Sheet>
  );
}
