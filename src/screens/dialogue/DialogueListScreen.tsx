import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState, PagedList, TabScreen } from '@/components';
import type { ButtonAction } from '@/components/controls/Button';
import { ConversationCard } from '@/features/dialogue/ConversationCard';
import { SearchButton } from '@/features/search/SearchButton';
import { useTranslation } from '@/i18n';
import { useConversationsQuery } from '@/queries/conversations';

export function DialogueListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversationsQuery();
  const latestActive = query.data?.find(({ status, hasReply }) => status === 'active' && hasReply);
  const newAction: ButtonAction = {
    icon: 'plus',
    label: t('dialogue.newConversation'),
    onPress: () => navigation.navigate('PersonaPicker'),
  };
  return (
    <TabScreen
      title={t('common.tabs.DialogueList')}
      subtitle={t('dialogue.list.subtitle')}
      tint="shadow"
      actions={<SearchButton />}
      primaryAction={query.data?.length ? newAction : undefined}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ConversationCard conversation={item} canOfferReflection={item === latestActive} />
        )}
        ListEmptyComponent={
          <EmptyState illustration="voices" message={t('dialogue.list.empty')} action={newAction} />
        }
      />
    </TabScreen>
  );
}
