import type { ScreenComponents } from '@/navigation/routes';
import type { DreamRoutes } from '@/navigation/routes/dreams';

export const dreamScreens: Partial<ScreenComponents<DreamRoutes>> = {};
