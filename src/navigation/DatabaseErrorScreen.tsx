import type { ReactNode } from 'react';

import { DialogProvider, ErrorState, Screen, ScrollContent, ToastProvider } from '@/components';
import { ExitLinks } from '@/features/lock/unlock/ExitLinks';
import { NewerSchemaError } from '@/storage/errors';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const messageKey =
    error instanceof NewerSchemaError ? 'errors.journalTooNew' : 'errors.journalOpenFailed';
  return (
    <ToastProvider>
      <DialogProvider>
        <Screen hasStars>
          <ScrollContent>
            <ErrorState messageKey={messageKey} onRetry={onRetry} />
            <ExitLinks />
          </ScrollContent>
        </Screen>
      </DialogProvider>
    </ToastProvider>
  );
}
