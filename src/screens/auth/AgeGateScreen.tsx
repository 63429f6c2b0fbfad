import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, FormField, Screen, ScrollContent, useToasts } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { checkBirthYear } from '@/features/auth/checkBirthYear';
import { FormHeading } from '@/features/auth/FormHeading';
import { useTranslation } from '@/i18n';
import type { SignedOutRouteProps } from '@/navigation/routes/signedOut';
import { textStyles } from '@/theme';

export function AgeGateScreen({ navigation }: SignedOutRouteProps<'AgeGate'>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { updatePreferences } = usePreferences();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { birthYear: '' } });

  const submitForm = handleSubmit(({ birthYear }) => {
    switch (checkBirthYear(birthYear, new Date().getFullYear())) {
      case 'invalid':
        return setError('birthYear', { message: t('auth.errors.invalidBirthYear') });
      case 'underage':
        Keyboard.dismiss();
        return navigation.navigate('AgeRestriction', { birthYear });
      case 'adult':
        return updatePreferences({ birthYear: Number(birthYear) }).catch(showError);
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
        <FormField
          control={control}
          name="birthYear"
          label={t('auth.fields.birthYear')}
          placeholder={t('auth.fields.birthYearPlaceholder')}
          autoFocus
          inputMode="numeric"
          maxLength={4}
          onSubmitEditing={() => submitForm()}
          style={styles.year}
        />
      </ScrollContent>
    </Screen>
  );
}

const { fontFamily, fontSize, fontVariant } = textStyles.title;

const styles = StyleSheet.create({
  year: { fontFamily, fontSize, fontVariant, letterSpacing: 6, textAlign: 'center' },
});
