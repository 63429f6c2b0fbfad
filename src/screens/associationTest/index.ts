import type { ScreenComponents } from '@/navigation/routes';
import type { AssociationTestRoutes } from '@/navigation/routes/associationTest';

import { AssociationIntroScreen } from './AssociationIntroScreen';
import { AssociationResultScreen } from './AssociationResultScreen';
import { AssociationTestScreen } from './AssociationTestScreen';

export const associationTestScreens: ScreenComponents<AssociationTestRoutes> = {
  AssociationIntro: AssociationIntroScreen,
  AssociationTest: AssociationTestScreen,
  AssociationResult: AssociationResultScreen,
};
