import { type InfiniteData, useMutation, useQueryClient } from '@tanstack/react-query';

import { applyReaction } from '@/domain/reactions';
import { useApi } from '@/hooks/useApi';
import type { Post, PostPage, ReactionKind } from '@/services/api/schema';

import { socialKeys } from './queryKeys';
import { usePendingVariables } from './usePendingVariables';

interface ReactionChange {
  kind: ReactionKind | null;
}

/** Returns a post's reactions, including the viewer's unsent one, and the function that changes it. */
export function useReaction(post: Post, onError: (error: Error) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: post.id } };
  const mutation = {
    mutationKey: ['reaction', post.id],
    mutationFn: ({ kind }: ReactionChange) =>
      kind
        ? api.PUT('/catches/{id}/reaction', { params, body: { kind } })
        : api.DELETE('/catches/{id}/reaction', { params }),
  };

  const { mutate } = useMutation({
    ...mutation,
    // A scope sends quick taps in order.
    scope: { id: post.id },
    onSuccess: (_, { kind }) => {
      const updatePage = (page: PostPage) => ({
        ...page,
        posts: page.posts.map((cached) => (cached.id === post.id ? applyReaction(cached, kind) : cached)),
      });
      queryClient.setQueriesData<InfiniteData<PostPage>>(
        { queryKey: socialKeys.posts },
        (data) => data && { ...data, pages: data.pages.map(updatePage) },
      );
    },
    onError,
  });

  const pending = usePendingVariables(mutation);
  const { reactionCounts, ownReaction } = pending ? applyReaction(post, pending.kind) : post;
  const toggleReaction = (kind: ReactionKind) => mutate({ kind: kind === ownReaction ? null : kind });
  return { reactionCounts, ownReaction, toggleReaction };
}
