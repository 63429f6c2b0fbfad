import type { ScreenComponents } from '@/navigation/routes';
import type { BackupRoutes } from '@/navigation/routes/backup';

import { RestoreScreen } from './RestoreScreen';

export const backupScreens: ScreenComponents<BackupRoutes> = {
  Restore: RestoreScreen,
};
