import type { Post, ReactionKind } from '@/services/api/schema';

/** Returns `post` with the viewer's one reaction replaced by `kind`; null removes it. */
export function applyReaction(post: Post, kind: ReactionKind | null): Post {
  const reactionCounts = { ...post.reactionCounts };
  if (post.ownReaction) reactionCounts[post.ownReaction] -= 1;
  if (kind) reactionCounts[kind] += 1;
  return { ...post, reactionCounts, ownReaction: kind };
}
