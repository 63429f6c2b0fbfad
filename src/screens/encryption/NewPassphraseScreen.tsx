import type { ReactNode } from 'react';

import { FormHeading, Screen, ScrollContent } from '@/components';
import { NewPassphraseForm } from '@/features/encryption/NewPassphraseForm';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function NewPassphraseScreen({ navigation, route }: RouteProps<'NewPassphrase'>): ReactNode {
  const { t } = useTranslation();
  const { action } = route.params;
  return (
    <Screen hasStars onBack={navigation.goBack}>
      <ScrollContent>
        <FormHeading
          icon="key"
          title={t(`encryption.${action}.title`)}
          message={t('encryption.form.message')}
        />
        <NewPassphraseForm action={action} onSuccess={navigation.goBack} />
      </ScrollContent>
    </Screen>
  );
}
