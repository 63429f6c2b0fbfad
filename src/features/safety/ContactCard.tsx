import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Button, Card, InlineError, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

const METHOD_ICONS = { call: 'phone', text: 'message-circle', open: 'external-link' } as const;

interface ContactRowProps {
  method: keyof typeof METHOD_ICONS;
  /** The phone number or host name as it is shown. */
  address: string;
  url: string;
  caption?: string;
  isPrimary?: boolean;
}

type ContactCardProps = PropsWithChildren<{ title: string; description: string }>;

export function ContactCard({ title, description, children }: ContactCardProps): ReactNode {
  return (
    <Card>
      <View>
        <ThemedText role="heading" variant="bodyStrong">
          {title}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {description}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

/** The address is selectable, because a phone may refuse to dial a number that starts with "*". */
export function ContactRow({
  method,
  address,
  url,
  caption,
  isPrimary,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.address}>
          <ThemedText selectable variant="bodyStrong" style={styles.addressText}>
            {address}
          </ThemedText>
          {caption !== undefined && (
            <ThemedText variant="caption" color="textSecondary">
              {caption}
            </ThemedText>
          )}
        </View>
        <Button
          size="small"
          variant={isPrimary ? 'primary' : 'secondary'}
          icon={METHOD_ICONS[method]}
          label={t(`safety.contact.${method}.label`)}
          accessibilityLabel={t(`safety.contact.${method}.accessibilityLabel`, { address })}
          onPress={() => Linking.openURL(url).catch(() => setHasFailed(true))}
          style={styles.button}
        />
      </View>
      {hasFailed && <InlineError message={t(`safety.contact.${method}.failure`, { address })} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  address: { flexGrow: 1, flexShrink: 1 },
  addressText: { fontSize: 18 },
  button: { minWidth: 116 },
});
