import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { FileChoiceStep } from '@/features/backup/restore/FileChoiceStep';
import { PreviewStep } from '@/features/backup/restore/PreviewStep';
import { SummaryStep } from '@/features/backup/restore/SummaryStep';
import { useRestore } from '@/features/backup/restore/useRestore';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function RestoreScreen({ navigation }: RouteProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const { state, chooseFile, confirmRestore } = useRestore();
  return (
    <Screen hasStars title={t('backup.restore.title')} onBack={navigation.goBack}>
      {state.step === 'choice' && <FileChoiceStep error={state.error} onChooseFile={chooseFile} />}
      {state.step === 'preview' && (
        <PreviewStep comparison={state.comparison} onConfirm={confirmRestore} />
      )}
      {state.step === 'summary' && (
        <SummaryStep comparison={state.comparison} onDone={navigation.goBack} />
      )}
    </Screen>
  );
}
