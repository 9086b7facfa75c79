import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';

import { socialKeys } from './queryKeys';

export const MIN_SEARCH_LENGTH = 2;

const listPaths = {
  suggested: '/suggested-anglers',
  followed: '/followed-anglers',
  blocked: '/blocked-anglers',
} as const;

export function useAnglerList(name: keyof typeof listPaths) {
  const api = useApi();
  return useQuery({
    queryKey: socialKeys[name],
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET(listPaths[name], { signal }))).anglers,
  });
}

export function useAnglerSearch(searchText: string) {
  const api = useApi();
  return useQuery({
    queryKey: socialKeys.search(searchText),
    queryFn: async ({ signal }) =>
      (await unwrapResponse(api.GET('/anglers', { params: { query: { q: searchText } }, signal }))).anglers,
    enabled: searchText.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useAnglerProfile(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: socialKeys.profile(id),
    queryFn: ({ signal }) => unwrapResponse(api.GET('/anglers/{id}', { params: { path: { id } }, signal })),
  });
}
