import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { AgeGateScreen } from '@/screens/auth/AgeGateScreen';
import { AgeRestrictionScreen } from '@/screens/auth/AgeRestrictionScreen';
import { CodeEntryScreen } from '@/screens/auth/CodeEntryScreen';
import { NewPasswordScreen } from '@/screens/auth/NewPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import type { SignedOutRoutes } from './routes/signedOut';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<SignedOutRoutes>();

/** The age gate's routes exist only until it has passed, and the sign-in routes only after. */
export function SignedOutNavigator(): ReactNode {
  const { hasPassedAgeGate } = usePreferences().preferences;
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {!hasPassedAgeGate ? (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="AgeGate" component={AgeGateScreen} />
          <Stack.Screen name="AgeRestriction" component={AgeRestrictionScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
