import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { Layer, MessageDialog } from '@/components';
import { useTranslation } from '@/i18n';
import { createRequiredContext } from '@/utils/createRequiredContext';

type DeletionOutcome = 'data' | 'account' | 'phoneOnly' | 'dataFailed' | 'accountOnly';

const [DeletionNoticeContext, useDeletionNotice] =
  createRequiredContext<(outcome: DeletionOutcome) => void>('DeletionNoticeContext');
export { useDeletionNotice };

/** Reports how a deletion ended. Erasing a journal unmounts that journal's dialogs and toasts. */
export function DeletionNoticeProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<DeletionOutcome | null>(null);
  return (
    <DeletionNoticeContext value={setOutcome}>
      <Layer isCovered={outcome !== null}>{children}</Layer>
      {outcome !== null && (
        <MessageDialog
          title={t(`backup.outcomes.${outcome}.title`)}
          message={t(`backup.outcomes.${outcome}.message`)}
          onClose={() => setOutcome(null)}
        />
      )}
    </DeletionNoticeContext>
  );
}
