import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button, FormHeading, Screen, ScrollContent, useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { BirthYearField } from '@/features/auth/age/BirthYearField';
import { checkBirthYear } from '@/features/auth/age/checkBirthYear';
import { useTranslation } from '@/i18n';
import type { SignedOutRouteProps } from '@/navigation/routes/signedOut';

export function AgeGateScreen({ navigation }: SignedOutRouteProps<'AgeGate'>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { updatePreferences } = usePreferences();
  const { control, handleSubmit } = useForm({ defaultValues: { birthYear: '' } });

  const submitForm = handleSubmit(({ birthYear }) => {
    if (checkBirthYear(birthYear, new Date().getFullYear()) === 'adult') {
      updatePreferences({ hasPassedAgeGate: true, birthYear: Number(birthYear) }).catch(showError);
    } else {
      Keyboard.dismiss();
      navigation.navigate('AgeRestriction', { birthYear });
    }
  });

  return (
    <Screen hasStars onBack={navigation.goBack}>
      <ScrollContent footer={<Button label={t('common.continue')} onPress={submitForm} />}>
        <FormHeading
          icon="sunrise"
          title={t('auth.ageGate.title')}
          message={t('auth.ageGate.message')}
        />
        <BirthYearField control={control} onSubmitEditing={() => submitForm()} />
      </ScrollContent>
    </Screen>
  );
}
