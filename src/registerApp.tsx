import { registerRootComponent } from 'expo';

import type { AppDependencies } from '@/types/dependencies';

import { App } from './App';

export function registerApp(dependencies: AppDependencies): void {
  registerRootComponent(() => <App dependencies={dependencies} />);
}
