import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';

import { associationTestScreens } from '@/screens/associationTest';
import { backupScreens } from '@/screens/backup';
import { dialogueScreens } from '@/screens/dialogue';
import { dreamScreens } from '@/screens/dreams';
import { encryptionScreens } from '@/screens/encryption';
import { memoryScreens } from '@/screens/memory';
import { searchScreens } from '@/screens/search';
import { settingsScreens } from '@/screens/settings';
import { subscriptionScreens } from '@/screens/subscription';

import { HomeTabs } from './HomeTabs';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const PUSHED_SCREENS = {
  ...associationTestScreens,
  ...backupScreens,
  ...dialogueScreens,
  ...dreamScreens,
  ...encryptionScreens,
  ...memoryScreens,
  ...searchScreens,
  ...settingsScreens,
  ...subscriptionScreens,
};

export function SignedInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {Object.entries(PUSHED_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
