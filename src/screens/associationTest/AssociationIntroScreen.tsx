import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Illustration,
  RowContent,
  RowGroup,
  Screen,
  ScrollContent,
  ThemedText,
  useToasts,
} from '@/components';
import { useStartSessionMutation } from '@/features/associationTest/session/sessionMutations';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function AssociationIntroScreen({ navigation }: RouteProps<'AssociationIntro'>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { mutate: startSession, isPending, isSuccess } = useStartSessionMutation();

  function beginTest(): void {
    startSession(undefined, {
      onSuccess: (sessionId) => navigation.replace('AssociationTest', { sessionId }),
      onError: showError,
    });
  }

  return (
    <Screen title={t('associationTest.title')} tint="anima" hasStars onBack={navigation.goBack}>
      <ScrollContent
        footer={
          <Button
            label={t('associationTest.intro.begin')}
            isLoading={isPending || isSuccess}
            onPress={beginTest}
          />
        }
      >
        <View style={styles.header}>
          <Illustration name="ripples" />
          <ThemedText role="heading" variant="title" align="center">
            {t('associationTest.intro.title')}
          </ThemedText>
          <ThemedText color="textSecondary" align="center">
            {t('associationTest.intro.about')}
          </ThemedText>
        </View>
        <RowGroup>
          <RowContent icon="edit-3" label={t('associationTest.intro.oneWord')} />
          <RowContent icon="skip-forward" label={t('associationTest.intro.noAnswer')} />
          <RowContent icon="clock" label={t('associationTest.intro.practice')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
});
