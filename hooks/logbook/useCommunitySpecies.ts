import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';

export function useCommunitySpecies(waterId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['communitySpecies', waterId],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/waters/{id}/species', { params: { path: { id: waterId } }, signal })),
  });
}
