import type { ScreenComponents } from '@/navigation/routes';
import type { MemoryRoutes } from '@/navigation/routes/memory';

export const memoryScreens: Partial<ScreenComponents<MemoryRoutes>> = {};
