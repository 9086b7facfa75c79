import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import type { ReportInput } from '@/services/api/schema';

import { socialKeys } from './queryKeys';

export function useSetBlocked() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, isBlocked }: { id: string; isBlocked: boolean }) =>
      isBlocked
        ? api.PUT('/anglers/{id}/block', { params: { path: { id } } })
        : api.DELETE('/anglers/{id}/block', { params: { path: { id } } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: socialKeys.all }),
  });
}

export function useCreateReport() {
  const api = useApi();
  return useMutation({ mutationFn: (body: ReportInput) => api.POST('/reports', { body }) });
}
