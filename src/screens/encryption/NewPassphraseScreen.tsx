import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { NewPassphraseForm } from '@/features/encryption/NewPassphraseForm';
import type { RouteProps } from '@/navigation/routes';

export function NewPassphraseScreen({ navigation, route }: RouteProps<'NewPassphrase'>): ReactNode {
  return (
    <Screen hasStars onBack={navigation.goBack}>
      <NewPassphraseForm action={route.params.action} onSuccess={navigation.goBack} />
    </Screen>
  );
}
