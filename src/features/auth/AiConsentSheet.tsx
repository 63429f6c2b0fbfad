import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Sheet, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { useLegalPageOpener } from './useLegalPageOpener';

const TOPICS = [
  { name: 'content', icon: 'file-text' },
  { name: 'recipient', icon: 'send' },
  { name: 'choice', icon: 'sliders' },
] as const;

interface AiConsentSheetProps {
  providerName: string;
  onClose: (hasAgreed: boolean) => void;
}

export function AiConsentSheet({ providerName, onClose }: AiConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useLegalPageOpener();
  return (
    <Sheet title={t('auth.consent.title')} onClose={() => onClose(false)}>
      <ThemedText>{t('auth.consent.message', { providerName })}</ThemedText>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} style={styles.topic}>
          <View style={styles.topicTitle}>
            <Icon name={icon} size={18} color="accent" />
            <ThemedText role="heading" variant="bodyStrong" style={styles.topicTitleText}>
              {t(`auth.consent.${name}.title`)}
            </ThemedText>
          </View>
          <ThemedText variant="bodySmall" color="textSecondary">
            {t(`auth.consent.${name}.message`)}
          </ThemedText>
        </View>
      ))}
      <Button label={t('auth.consent.agree')} onPress={() => onClose(true)} />
      <Button variant="secondary" label={t('common.notNow')} onPress={() => onClose(false)} />
      <Button
        variant="text"
        size="small"
        icon="external-link"
        label={t('auth.legal.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.xs, marginBottom: spacing.xs },
  topicTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topicTitleText: { flex: 1 },
});
