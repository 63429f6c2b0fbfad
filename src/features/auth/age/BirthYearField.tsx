import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField } from '@/components';
import { useTranslation } from '@/i18n';
import { textStyles } from '@/theme';

import { checkBirthYear } from './checkBirthYear';

interface BirthYearFieldProps {
  control: Control<{ birthYear: string }>;
  onSubmitEditing: () => void;
}

/** Rejects an impossible year. The form decides what follows from the age. */
export function BirthYearField(props: BirthYearFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="birthYear"
      label={t('auth.fields.birthYear')}
      placeholder={t('auth.fields.birthYearPlaceholder')}
      autoFocus
      inputMode="numeric"
      maxLength={4}
      rules={{
        validate: (text) =>
          checkBirthYear(text, new Date().getFullYear()) !== 'invalid' ||
          t('auth.errors.invalidBirthYear'),
      }}
      style={styles.year}
      {...props}
    />
  );
}

const { fontFamily, fontSize, fontVariant } = textStyles.title;

const styles = StyleSheet.create({
  year: { fontFamily, fontSize, fontVariant, letterSpacing: 6, textAlign: 'center' },
});
