import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';

export function useNotificationPermissionQuery(): UseQueryResult<boolean> {
  const { reminderScheduler } = useDependencies();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminderScheduler.hasPermission(),
  });
}
