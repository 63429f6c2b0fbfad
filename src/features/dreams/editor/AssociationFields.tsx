import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, ThemedText, useDialogs } from '@/components';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { MAX_ASSOCIATION_COUNT } from '../dreamLimits';
import { AssociationRow } from './AssociationRow';
import type { DreamFormValues } from './dreamFormValues';

interface AssociationFieldsProps {
  form: UseFormReturn<DreamFormValues>;
  shouldAppendOnMount: boolean;
}

export function AssociationFields({
  form,
  shouldAppendOnMount,
}: AssociationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'associations' });
  const isFull = fields.length >= MAX_ASSOCIATION_COUNT;

  // `append` also focuses the new row.
  function appendAssociation(): void {
    append({ image: '', text: '' });
  }

  const handleMount = useEffectEvent(() => {
    if (shouldAppendOnMount && !isFull) {
      appendAssociation();
    }
  });
  useEffect(() => handleMount(), []);

  // Removing a row can resolve another row's duplicate image.
  useEffect(() => void form.trigger('associations'), [form, fields.length]);

  async function removeAssociation(index: number): Promise<void> {
    const isConfirmed =
      form.getValues(`associations.${index}.text`).trim() === '' ||
      (await requestConfirmation({
        title: t('dreams.associations.removeTitle'),
        message: t('dreams.associations.removeMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      remove(index);
    }
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionHeading icon="link" title={t('dreams.associations.title')} />
        <ThemedText variant="bodySmall" color="textSecondary">
          {t('dreams.associations.hint')}
        </ThemedText>
      </View>
      {fields.map(({ id }, index) => (
        <AssociationRow
          key={id}
          form={form}
          index={index}
          onRemove={() => removeAssociation(index)}
        />
      ))}
      {!isFull ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('dreams.associations.add')}
          onPress={appendAssociation}
        />
      ) : (
        <Notice message={t('dreams.associations.limit', { maxCount: MAX_ASSOCIATION_COUNT })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { gap: spacing.xs },
});
