import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';

import { TRANSITION_DURATION_MS } from '@/animations/useEntranceStyle';
import { AssociationHistoryScreen } from '@/screens/associationTest/AssociationHistoryScreen';
import { DialogueListScreen } from '@/screens/dialogue/DialogueListScreen';
import { DreamListScreen } from '@/screens/dreams/DreamListScreen';
import { ReflectionScreen } from '@/screens/memory/ReflectionScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { FloatingTabBar, type Tab } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<TabRoutes>();

const TABS: (Tab & { component: ComponentType })[] = [
  { name: 'DialogueList', icon: 'message-circle', component: DialogueListScreen },
  { name: 'DreamList', icon: 'moon', component: DreamListScreen },
  { name: 'AssociationHistory', icon: 'droplet', component: AssociationHistoryScreen },
  { name: 'Reflection', icon: 'feather', component: ReflectionScreen },
  { name: 'Settings', icon: 'sliders', component: SettingsScreen },
];

const FADE_SPEC = { animation: 'timing', config: { duration: TRANSITION_DURATION_MS } } as const;

const CROSS_FADE: StackNavigationOptions = {
  animation: 'fade',
  transitionSpec: { open: FADE_SPEC, close: FADE_SPEC },
};

export function HomeTabs(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ ...useStackOptions(CROSS_FADE), gestureEnabled: false }}
      layout={({ children, state, navigation }) => (
        <>
          {children}
          <FloatingTabBar
            tabs={TABS}
            selectedName={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        </>
      )}
    >
      {/* With getId, navigating moves a visited tab to the top and keeps its scroll position. */}
      {TABS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} getId={() => name} />
      ))}
    </Stack.Navigator>
  );
}
