import type { ScreenComponents } from '@/navigation/routes';
import type { SettingsRoutes } from '@/navigation/routes/settings';

export const settingsScreens: Partial<ScreenComponents<SettingsRoutes>> = {};
