import type { ScreenComponents } from '@/navigation/routes';
import type { BackupRoutes } from '@/navigation/routes/backup';

export const backupScreens: Partial<ScreenComponents<BackupRoutes>> = {};
