import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, FormField, IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { getLengthError, MAX_ASSOCIATION_LENGTH } from '../dreamLimits';
import type { DreamFormValues } from './dreamFormValues';
import { getImageError } from './getImageError';

interface AssociationRowProps {
  form: UseFormReturn<DreamFormValues>;
  index: number;
  onRemove: () => void;
}

export function AssociationRow({ form, index, onRemove }: AssociationRowProps): ReactNode {
  const { t } = useTranslation();
  const position = index + 1;
  return (
    <Card style={styles.card}>
      <FormField
        control={form.control}
        name={`associations.${index}.image`}
        rules={{
          deps: 'associations',
          validate: (_image, { associations }) => getImageError(associations, index, t),
        }}
        label={t('dreams.tags.images.name')}
        aria-label={t('dreams.associations.numberedImage', { position })}
        placeholder={t('dreams.associations.imagePlaceholder')}
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(`associations.${index}.text`)}
        trailing={
          <IconButton
            variant="text"
            icon="trash-2"
            iconColor="textSecondary"
            accessibilityLabel={t('dreams.associations.remove', { position })}
            onPress={onRemove}
          />
        }
      />
      <FormField
        control={form.control}
        name={`associations.${index}.text`}
        rules={{ validate: (text) => getLengthError(text, MAX_ASSOCIATION_LENGTH, t) }}
        label={t('dreams.associations.text')}
        aria-label={t('dreams.associations.numberedText', { position })}
        multiline
        scrollEnabled={false}
        style={styles.text}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { minHeight: 76 },
});
