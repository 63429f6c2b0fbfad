import type { ScreenComponents } from '@/navigation/routes';
import type { AssociationTestRoutes } from '@/navigation/routes/associationTest';

export const associationTestScreens: Partial<ScreenComponents<AssociationTestRoutes>> = {};
