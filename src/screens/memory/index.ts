import type { ScreenComponents } from '@/navigation/routes';
import type { MemoryRoutes } from '@/navigation/routes/memory';

import { MemoryEditorScreen } from './MemoryEditorScreen';
import { MemorySuggestionsScreen } from './MemorySuggestionsScreen';

export const memoryScreens: ScreenComponents<MemoryRoutes> = {
  MemoryEditor: MemoryEditorScreen,
  MemorySuggestions: MemorySuggestionsScreen,
};
