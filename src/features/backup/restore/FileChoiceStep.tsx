import type { ReactNode } from 'react';

import { Button, InlineError, RowContent, RowGroup, ScrollContent } from '@/components';
import { useTranslation } from '@/i18n';

import { StepHeader } from './StepHeader';
import type { ArchiveError } from '../archive/ArchiveError';
import { MAX_ARCHIVE_MEGABYTES } from '../archive/archiveFormat';

interface FileChoiceStepProps {
  /** Why the last file was refused. */
  error: ArchiveError | null;
  onChooseFile: () => void;
}

export function FileChoiceStep({ error, onChooseFile }: FileChoiceStepProps): ReactNode {
  const { t } = useTranslation();
  const cause =
    error &&
    t(`backup.errors.${error.code}`, { path: error.path, megabytes: MAX_ARCHIVE_MEGABYTES });
  return (
    <ScrollContent
      footer={
        <>
          {cause !== null && <InlineError message={t('backup.restore.refusal', { cause })} />}
          <Button icon="folder" label={t('backup.restore.chooseFile')} onPress={onChooseFile} />
        </>
      }
    >
      <StepHeader
        icon="book-open"
        title={t('backup.intro.title')}
        message={t('backup.intro.message')}
      />
      <RowGroup>
        <RowContent icon="eye" label={t('backup.intro.preview')} />
        <RowContent icon="shield" label={t('backup.intro.noOverwrite')} />
        <RowContent icon="feather" label={t('backup.intro.memory')} />
      </RowGroup>
    </ScrollContent>
  );
}
