import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components';
import { useSourceDeletion } from '@/features/memory/useSourceDeletion';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { deleteDream } from '@/storage/dreamRepository';

export function DeleteDreamRow({ dreamId }: { dreamId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useSourceDeletion();

  const deleteAndClose = useSingleFlight(async () => {
    const isDeleted = await requestDeletion({
      sourceId: dreamId,
      title: t('dreams.deletion.title'),
      message: t('dreams.deletion.message'),
      deleteSource: (transaction) => deleteDream(transaction, dreamId),
    });
    if (isDeleted && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <RowGroup>
      <ActionRow
        icon="trash-2"
        label={t('dreams.deletion.action')}
        isDestructive
        onPress={deleteAndClose}
      />
    </RowGroup>
  );
}
