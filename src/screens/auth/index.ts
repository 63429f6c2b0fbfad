import type { ScreenComponents } from '@/navigation/routes';
import type { AuthRoutes } from '@/navigation/routes/auth';

export const authScreens: Partial<ScreenComponents<AuthRoutes>> = {};
