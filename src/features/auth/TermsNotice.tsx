import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';

import { useLegalPageOpener } from './useLegalPageOpener';

const PAGES = ['terms', 'privacy'] as const;

/** Small print at the foot of a screen, with links to the terms and the privacy policy. */
export function TermsNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useLegalPageOpener();
  return (
    <View style={styles.notice}>
      <ThemedText variant="caption" color="textSecondary" align="center">
        {message}
      </ThemedText>
      <View style={styles.links}>
        {PAGES.map((page) => (
          <Button
            key={page}
            variant="text"
            size="small"
            label={t(`auth.legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
