import type { ScreenComponents } from '@/navigation/routes';
import type { SearchRoutes } from '@/navigation/routes/search';

export const searchScreens: Partial<ScreenComponents<SearchRoutes>> = {};
