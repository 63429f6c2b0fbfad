import type { ScreenComponents } from '@/navigation/routes';
import type { DreamRoutes } from '@/navigation/routes/dreams';

import { DreamDetailScreen } from './DreamDetailScreen';
import { DreamEditorScreen } from './DreamEditorScreen';
import { PatternsScreen } from './PatternsScreen';
import { TagHistoryScreen } from './TagHistoryScreen';

export const dreamScreens: ScreenComponents<DreamRoutes> = {
  DreamEditor: DreamEditorScreen,
  DreamDetail: DreamDetailScreen,
  Patterns: PatternsScreen,
  TagHistory: TagHistoryScreen,
};
