import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { StyleProp, TextStyle } from 'react-native';

import { FormField, SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';
import { useCurrentNarrativeQuery } from '@/queries/memoryItems';
import type { MemoryItem } from '@/types/entities';
import { countCodePoints } from '@/utils/codePoints';

import { MAX_TEXT_LENGTHS, MEMORY_KINDS } from '../memoryKinds';

export type MemoryItemValues = Pick<MemoryItem, 'kind' | 'text'>;

interface MemoryItemFieldsProps {
  control: Control<MemoryItemValues>;
  /** The item being edited, if it is already stored. */
  memoryItemId?: string;
  autoFocus?: boolean;
  inputStyle?: StyleProp<TextStyle>;
}

export function MemoryItemFields({
  control,
  memoryItemId,
  autoFocus,
  inputStyle,
}: MemoryItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { data: narrative } = useCurrentNarrativeQuery();
  // A journal has one narrative, so no other item can become a second one.
  const canBeNarrative =
    kind === 'narrative' || narrative === null || (narrative && narrative.id === memoryItemId);
  const kinds = MEMORY_KINDS.filter((option) => option !== 'narrative' || canBeNarrative);

  function validateText(text: string, values: MemoryItemValues): string | undefined {
    const length = countCodePoints(text.trim());
    const maxLength = MAX_TEXT_LENGTHS[values.kind];
    if (length === 0) {
      return t('memory.form.textRequired');
    }
    return length > maxLength ? t('memory.form.textTooLong', { length, maxLength }) : undefined;
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('memory.form.kind')}
        options={kinds.map((value) => ({ value, label: t(`memory.kinds.${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      <FormField
        control={control}
        name="text"
        rules={{ validate: validateText }}
        label={t('memory.form.text')}
        hint={t(`memory.kinds.${kind}.hint`)}
        multiline
        autoFocus={autoFocus}
        style={inputStyle}
      />
    </>
  );
}
