import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EclipseMark, ScrollContent, ThemedText } from '@/components';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useTranslation } from '@/i18n';
import type { JournalKey } from '@/storage/journalKey';
import { spacing } from '@/theme';

import { ExitLinks } from './ExitLinks';
import { ForgotSecretButton } from './ForgotSecretButton';
import { AuthenticationForm } from '../authentication/AuthenticationForm';
import { useAuthentication } from '../authentication/useAuthentication';
import { BlurBackground } from '../BlurBackground';

interface UnlockScreenProps {
  /** False at launch, when the journal has not been rendered yet. */
  hasContentBelow: boolean;
  onUnlock: (key: JournalKey | null) => Promise<void>;
}

export function UnlockScreen({ hasContentBelow, onUnlock }: UnlockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const authentication = useAuthentication('unlock', onUnlock);
  const { fallbackKind } = authentication;
  // Back leaves the app. It must not reach the navigator below.
  useBackHandler(() => BackHandler.exitApp());

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <BlurBackground isOpaque={!hasContentBelow} />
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
        <ExitLinks />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  mark: { alignItems: 'center' },
  message: { marginBottom: spacing.md, textAlign: 'center' },
});
