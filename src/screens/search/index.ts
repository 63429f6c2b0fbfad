import type { ScreenComponents } from '@/navigation/routes';
import type { SearchRoutes } from '@/navigation/routes/search';

import { SearchScreen } from './SearchScreen';

export const searchScreens: ScreenComponents<SearchRoutes> = { Search: SearchScreen };
