import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { unwrapResponse } from '@/services/api/client';
import type { PostPage } from '@/services/api/schema';

import { socialKeys } from './queryKeys';

const pagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: PostPage) => page.nextCursor,
  select: (data: InfiniteData<PostPage>) => data.pages.flatMap((page) => page.posts),
};

export function useFeedPosts() {
  const api = useApi();
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: socialKeys.feed,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/feed', { params: { query: { cursor } }, signal })),
  });
}

export function useAnglerPosts(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: socialKeys.anglerPosts(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/anglers/{id}/posts', { params: { path: { id }, query: { cursor } }, signal })),
  });
}

export type PostsQuery = ReturnType<typeof useFeedPosts>;
