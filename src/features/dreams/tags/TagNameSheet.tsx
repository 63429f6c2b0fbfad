import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, FormField, Sheet, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tag } from '@/navigation/routes/dreams';
import { collapseWhitespace } from '@/utils/normalizeText';

import { getLengthError, MAX_ASSOCIATION_LENGTH, MAX_TAG_LENGTH } from '../dreamLimits';
import { AssociationMergeError } from './AssociationMergeError';
import { TagSuggestions } from './TagSuggestions';

interface TagNameSheetProps {
  title: string;
  /** The tag to rename. Its `name` is empty for a new tag. */
  tag: Tag;
  /** Names that are not suggested. */
  excludedNames: string[];
  /** If it rejects, the sheet stays open and keeps the name. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function TagNameSheet({
  title,
  tag,
  excludedNames,
  onSave,
  onClose,
}: TagNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    mode: 'onChange',
    defaultValues: { name: tag.name },
  });
  const text = useWatch({ control, name: 'name' });
  const isNewTag = tag.name === '';

  const submitName = handleSubmit(({ name }) =>
    onSave(collapseWhitespace(name)).then(onClose, showFailure),
  );

  function showFailure(error: unknown): void {
    if (error instanceof AssociationMergeError) {
      const values = { title: error.dreamTitle, maxLength: MAX_ASSOCIATION_LENGTH };
      setError('name', { message: t('dreams.errors.mergeTooLong', values) });
    } else {
      showError(error);
    }
  }

  function validateName(name: string): string | undefined {
    return name.trim() === ''
      ? t('dreams.errors.nameRequired')
      : getLengthError(name, MAX_TAG_LENGTH, t);
  }

  function selectSuggestion(name: string): void {
    setValue('name', name, { shouldValidate: true });
    // A rename can merge two tags, so it waits for Save.
    if (isNewTag) {
      void submitName();
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={t(`dreams.tags.${tag.kind}.name`)}
        hint={isNewTag ? undefined : t(`patterns.${tag.kind}.renameHint`)}
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <TagSuggestions
        kind={tag.kind}
        text={text}
        excludedNames={excludedNames}
        onSelect={selectSuggestion}
      />
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={submitName} />
    </Sheet>
  );
}
