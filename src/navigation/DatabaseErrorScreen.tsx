import type { ReactNode } from 'react';

import { DialogProvider, ErrorState, Screen, ScrollContent, ToastProvider } from '@/components';
import { ExitLinks } from '@/features/lock/unlock/ExitLinks';
import type { TranslationKey } from '@/i18n';
import { isDamagedFileError, NewerSchemaError } from '@/storage/errors';

import { DamagedJournalNotice } from './DamagedJournalNotice';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
  onStartNewJournal: () => Promise<void>;
}

export function DatabaseErrorScreen({
  error,
  onRetry,
  onStartNewJournal,
}: DatabaseErrorScreenProps): ReactNode {
  return (
    <ToastProvider>
      <DialogProvider>
        <Screen hasStars>
          <ScrollContent>
            <ErrorState messageKey={getMessageKey(error)} onRetry={onRetry} />
            {isDamagedFileError(error) && (
              <DamagedJournalNotice onStartNewJournal={onStartNewJournal} />
            )}
            <ExitLinks />
          </ScrollContent>
        </Screen>
      </DialogProvider>
    </ToastProvider>
  );
}

function getMessageKey(error: unknown): TranslationKey {
  if (error instanceof NewerSchemaError) {
    return 'errors.journalTooNew';
  }
  return isDamagedFileError(error) ? 'errors.journalDamaged.message' : 'errors.journalOpenFailed';
}
