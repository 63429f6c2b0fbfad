import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonaEmblem, ThemedText } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';
import type { PaywallReason } from '@/navigation/routes/subscription';
import { spacing } from '@/theme';

import { describePaywallReason } from './describePaywallReason';
import { usePlan } from './usePlan';

const EMBLEM_SIZE = 56;

export function PaywallHero({ reason }: { reason: PaywallReason }): ReactNode {
  const localization = useTranslation();
  const { limits } = useAccount();
  const plan = usePlan();
  return (
    <View style={styles.hero}>
      <View style={styles.emblems}>
        {limits.premium.personaIds.map((personaId) => (
          <PersonaEmblem key={personaId} personaId={personaId} size={EMBLEM_SIZE} />
        ))}
      </View>
      <ThemedText role="heading" variant="title" align="center">
        {localization.t(`subscription.reasons.${reason}.title`)}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {describePaywallReason(reason, plan, localization)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  emblems: { flexDirection: 'row', justifyContent: 'center' },
});
