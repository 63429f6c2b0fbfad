import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useTranslation } from '@/i18n';

/** Crisis help and sign-out, for a screen that stands in place of the journal. */
export function ExitLinks(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <View style={styles.links}>
      <CrisisLink />
      <Button
        variant="text"
        size="small"
        icon="log-out"
        label={t('auth.signOut.action')}
        onPress={signOut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
