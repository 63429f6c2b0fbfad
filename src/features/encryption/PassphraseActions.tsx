import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import type { KeyRecord } from '@/storage/journalKey';

import { usePassphrasePrompt } from './usePassphrasePrompt';
import { useRekey } from './useRekey';

interface PassphraseActionsProps {
  keyRecord: KeyRecord;
  /** True if the lock is on and has no account password to fall back to. */
  isOnlyLockFallback: boolean;
}

/** The rows that change the passphrase and turn encryption off. */
export function PassphraseActions({
  keyRecord,
  isOnlyLockFallback,
}: PassphraseActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runRekey = useRekey();
  const requestPassphrase = usePassphrasePrompt();

  async function changePassphrase(): Promise<void> {
    const key = await requestPassphrase(keyRecord, {
      title: t('encryption.change.action'),
      message: t('encryption.change.confirmMessage'),
      submitLabel: t('common.continue'),
    });
    if (key) {
      navigation.navigate('NewPassphrase', { action: 'change' });
    }
  }

  async function disableEncryption(): Promise<void> {
    const key = await requestPassphrase(keyRecord, {
      title: t('encryption.disable.confirmTitle'),
      message: t('encryption.disable.confirmMessage'),
      warning: isOnlyLockFallback ? t('encryption.disable.lockWarning') : undefined,
      submitLabel: t('encryption.disable.submit'),
      isDestructive: true,
    });
    if (key) {
      await runRekey('disable', null);
    }
  }

  return (
    <RowGroup footnote={t('encryption.on.footnote')}>
      <ActionRow icon="key" label={t('encryption.change.action')} onPress={changePassphrase} />
      <ActionRow
        isDestructive
        icon="shield-off"
        label={t('encryption.disable.action')}
        onPress={disableEncryption}
      />
    </RowGroup>
  );
}
