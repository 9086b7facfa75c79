export const socialKeys = {
  all: ['social'],
  posts: ['social', 'posts'],
  feed: ['social', 'posts', 'feed'],
  anglerPosts: (anglerId: string) => ['social', 'posts', anglerId],
  profile: (anglerId: string) => ['social', 'profile', anglerId],
  search: (searchText: string) => ['social', 'search', searchText],
  suggested: ['social', 'suggested'],
  followed: ['social', 'followed'],
  blocked: ['social', 'blocked'],
} as const;
