import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { AssociationTestRoutes } from './associationTest';
import type { BackupRoutes } from './backup';
import type { DialogueRoutes } from './dialogue';
import type { DreamRoutes } from './dreams';
import type { EncryptionRoutes } from './encryption';
import type { MemoryRoutes } from './memory';
import type { SearchRoutes } from './search';
import type { SettingsRoutes } from './settings';
import type { SubscriptionRoutes } from './subscription';

export type TabRouteName =
  'DialogueList' | 'DreamList' | 'AssociationHistory' | 'Reflection' | 'Settings';

export type TabRoutes = Record<TabRouteName, undefined>;

/** The routes of the signed-in stack. */
export type RootRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
} & AssociationTestRoutes &
  BackupRoutes &
  DialogueRoutes &
  DreamRoutes &
  EncryptionRoutes &
  MemoryRoutes &
  SearchRoutes &
  SettingsRoutes &
  SubscriptionRoutes;

export type RouteProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export type ScreenComponents<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<RouteProps<Name>>;
};

// Types `useNavigation()` without a type argument.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
