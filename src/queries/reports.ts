import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import type { ApiSchemas } from '@/types/api';

export function useCreateReportMutation(): UseMutationResult<
  void,
  Error,
  ApiSchemas['ReportRequest']
> {
  const { api } = useSession();
  return useMutation({ mutationFn: (report) => api.createReport(report) });
}
