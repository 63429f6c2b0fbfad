import type { ScreenComponents } from '@/navigation/routes';
import type { DialogueRoutes } from '@/navigation/routes/dialogue';

import { ConversationScreen } from './ConversationScreen';
import { PersonaPickerScreen } from './PersonaPickerScreen';

export const dialogueScreens: ScreenComponents<DialogueRoutes> = {
  PersonaPicker: PersonaPickerScreen,
  Conversation: ConversationScreen,
};
