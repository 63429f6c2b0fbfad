import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Button, Dialog, TextField } from '@/components';
import { useActiveDatabase } from '@/contexts/DatabaseContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useTranslation } from '@/i18n';
import { normalizeText } from '@/utils/normalizeText';

/** The typed confirmation. Erasing replaces the whole tree, with an error screen if it fails. */
export function EraseJournalDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { eraseJournal } = useActiveDatabase();
  const eraseMutation = useMutation({ mutationFn: () => eraseJournal({ shouldSignOut: false }) });
  const [typedText, setTypedText] = useState('');
  const word = t('lock.erase.word');

  // The device authentication that opened this dialog must not serve whoever opens the app next.
  useAppStateChange((status) => {
    if (status === 'background') {
      onCancel();
    }
  });

  return (
    <Dialog title={t('lock.erase.title')} message={t('lock.erase.message')} onDismiss={onCancel}>
      <TextField
        label={t('lock.erase.label', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label={t('lock.erase.submit')}
        variant="danger"
        disabled={normalizeText(typedText) !== normalizeText(word)}
        isLoading={eraseMutation.isPending}
        onPress={eraseMutation.mutate}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
