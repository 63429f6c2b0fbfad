import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface SubscriptionTermsProps {
  onOpenPage: (page: (typeof LEGAL_PAGES)[number]) => void;
}

export function SubscriptionTerms({ onOpenPage }: SubscriptionTermsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <ThemedText variant="caption" color="textSecondary" align="center">
        {t('subscription.renewalTerms')}
      </ThemedText>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            label={t(`subscription.${page}`)}
            variant="text"
            size="small"
            onPress={() => onOpenPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
