import type { ReactNode } from 'react';

import { Button, Dialog } from '@/components';
import { useTranslation } from '@/i18n';

export type AssociationPromptChoice = 'addAssociation' | 'interpret' | 'cancel';

interface AssociationPromptProps {
  onClose: (choice: AssociationPromptChoice) => void;
}

export function AssociationPrompt({ onClose }: AssociationPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('dreams.associationPrompt.title')}
      message={t('dreams.associationPrompt.message')}
      onDismiss={() => onClose('cancel')}
    >
      <Button label={t('dreams.associations.add')} onPress={() => onClose('addAssociation')} />
      <Button
        variant="secondary"
        label={t('dreams.associationPrompt.skip')}
        onPress={() => onClose('interpret')}
      />
      <Button variant="text" label={t('common.cancel')} onPress={() => onClose('cancel')} />
    </Dialog>
  );
}
