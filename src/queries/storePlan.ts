import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { StorePlan } from '@/types/billing';

export function useStorePlanQuery({ enabled }: { enabled: boolean }): UseQueryResult<StorePlan> {
  const { billing } = useDependencies();
  return useQuery({ queryKey: ['storePlan'], queryFn: () => billing.getPlan(), enabled });
}
