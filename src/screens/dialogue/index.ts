import type { ScreenComponents } from '@/navigation/routes';
import type { DialogueRoutes } from '@/navigation/routes/dialogue';

export const dialogueScreens: Partial<ScreenComponents<DialogueRoutes>> = {};
