import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { getMatchFraction } from './buildExcerpt';
import type { SearchResult } from './matchDocument';

/** The returned function opens the screen that holds a result, scrolled to the match. */
export function useResultOpener(terms: string[]): (result: SearchResult) => void {
  const navigation = useNavigation();
  return function openResult({ document: { kind, id, ownerId }, field }) {
    Keyboard.dismiss();
    switch (kind) {
      case 'dream':
      case 'interpretation':
        return navigation.navigate('DreamDetail', {
          dreamId: ownerId,
          section: field?.section,
          sectionFraction: field && getMatchFraction(field.text, terms),
        });
      case 'message':
        return navigation.navigate('Conversation', { conversationId: ownerId, messageId: id });
      case 'associationItem':
        return navigation.navigate('AssociationResult', { sessionId: ownerId, itemId: id });
      case 'memoryItem':
        return navigation.navigate('MemoryEditor', { memoryItemId: ownerId });
    }
  };
}
