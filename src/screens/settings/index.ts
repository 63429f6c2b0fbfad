import type { ScreenComponents } from '@/navigation/routes';
import type { SettingsRoutes } from '@/navigation/routes/settings';

import { PasswordScreen } from './PasswordScreen';

export const settingsScreens: ScreenComponents<SettingsRoutes> = { Password: PasswordScreen };
