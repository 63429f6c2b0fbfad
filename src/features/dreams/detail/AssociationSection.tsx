import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ThemedText } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Dream } from '@/types/entities';

import { useDreamConversation } from '../useDreamConversation';

export function AssociationSection({ dream }: { dream: Dream }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startConversation = useDreamConversation(dream);
  const associations = Object.entries(dream.associations);
  return (
    <SectionCard title={t('dreams.associations.title')}>
      {associations.map(([image, text]) => (
        <View key={image} style={styles.row}>
          <View style={styles.texts}>
            <ThemedText variant="bodyStrong" color="accent">
              {image}
            </ThemedText>
            {text !== '' && <ThemedText selectable>{text}</ThemedText>}
          </View>
          <IconButton
            icon="message-circle"
            accessibilityLabel={`${t('dreams.conversation.speakWithImage')}: ${image}`}
            onPress={() => startConversation(image)}
          />
        </View>
      ))}
      {associations.length === 0 && (
        <>
          <ThemedText variant="bodySmall" color="textSecondary">
            {t('dreams.associations.hint')}
          </ThemedText>
          <Button
            variant="secondary"
            size="small"
            icon="plus"
            label={t('dreams.associations.add')}
            onPress={() =>
              navigation.navigate('DreamEditor', { dreamId: dream.id, shouldAddAssociation: true })
            }
          />
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
