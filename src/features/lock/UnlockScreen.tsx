import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, EclipseMark, Screen, ScrollContent, ThemedText } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useTranslation } from '@/i18n';
import type { JournalKey } from '@/storage/journalKey';
import { spacing } from '@/theme';

import { AuthenticationForm } from './AuthenticationForm';
import { ForgotSecretButton } from './ForgotSecretButton';
import { useAuthentication } from './useAuthentication';

interface UnlockScreenProps {
  onUnlock: (key: JournalKey | null) => Promise<void>;
}

export function UnlockScreen({ onUnlock }: UnlockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const signOut = useSignOut();
  const authentication = useAuthentication('unlock', onUnlock);
  const { fallbackKind } = authentication;
  // Back leaves the app. It must not reach the navigator below.
  useBackHandler(() => BackHandler.exitApp());

  return (
    <Screen hasStars>
      <ScrollContent>
        <View style={styles.content}>
          <View style={styles.mark}>
            <EclipseMark size={height / (fallbackKind ? 6 : 4)} />
          </View>
          <ThemedText role="heading" variant="title" align="center">
            {t('lock.unlock.title')}
          </ThemedText>
          <AuthenticationForm
            authentication={authentication}
            submitLabel={t('lock.unlock.submit')}
            messageStyle={styles.message}
          />
          {fallbackKind && <ForgotSecretButton kind={fallbackKind} />}
        </View>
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
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  mark: { alignItems: 'center' },
  message: { marginBottom: spacing.md, textAlign: 'center' },
});
