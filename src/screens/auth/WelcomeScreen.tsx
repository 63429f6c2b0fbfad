import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Screen, ScrollContent, ThemedText } from '@/components';
import { WelcomeEclipse } from '@/features/auth/firstRun/WelcomeEclipse';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useTranslation } from '@/i18n';
import type { SignedOutRouteProps } from '@/navigation/routes/signedOut';
import { spacing } from '@/theme';

// The eclipse takes the height that the texts and buttons leave, within these bounds.
const TEXT_HEIGHT = 410;
const MIN_ECLIPSE_SIZE = 150;
const MAX_ECLIPSE_SIZE = 350;

export function WelcomeScreen({ navigation }: SignedOutRouteProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = Math.max(height - top - bottom - TEXT_HEIGHT, MIN_ECLIPSE_SIZE);
  return (
    <Screen hasStars>
      <ScrollContent>
        <View style={styles.introduction}>
          <WelcomeEclipse size={Math.min(freeHeight, width, MAX_ECLIPSE_SIZE)} />
          <ThemedText role="heading" variant="display" style={styles.name}>
            {t('auth.welcome.appName')}
          </ThemedText>
          <ThemedText variant="heading" color="accent" align="center">
            {t('auth.welcome.tagline')}
          </ThemedText>
          <ThemedText color="textSecondary" align="center" style={styles.purpose}>
            {t('auth.welcome.purpose')}
          </ThemedText>
        </View>
        <View>
          <ThemedText variant="caption" color="textSecondary" align="center">
            {t('auth.disclaimer')}
          </ThemedText>
          <Button
            label={t('auth.welcome.begin')}
            onPress={() => navigation.navigate('AgeGate')}
            style={styles.begin}
          />
          <CrisisLink />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  name: { fontSize: 56, lineHeight: 64, letterSpacing: 1.5 },
  purpose: { maxWidth: 320, marginTop: spacing.md },
  begin: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
