import type { AppDependencies } from '@/types/dependencies';
import { createRequiredContext } from '@/utils/createRequiredContext';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');
