import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Illustration, Screen, ScrollContent, ThemedText } from '@/components';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { useTranslation } from '@/i18n';
import type { SignedOutRouteProps } from '@/navigation/routes/signedOut';
import { spacing } from '@/theme';

export function AgeRestrictionScreen({
  navigation,
  route,
}: SignedOutRouteProps<'AgeRestriction'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasStars>
      <ScrollContent>
        <View style={styles.explanation}>
          <Illustration name="moon" />
          <ThemedText role="heading" variant="title" align="center">
            {t('auth.ageRestriction.title')}
          </ThemedText>
          <ThemedText color="textSecondary" align="center">
            {t('auth.ageRestriction.message')}
          </ThemedText>
          <CrisisLink />
        </View>
        <ThemedText variant="bodySmall" color="textSecondary" align="center">
          {t('auth.ageRestriction.enteredYear', route.params)}
        </ThemedText>
        <Button
          variant="secondary"
          label={t('auth.ageRestriction.correctYear')}
          onPress={navigation.goBack}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
