import { useCurrentUserQuery } from '@/hooks/account/useCurrentUser';

/** Rendered once, so that the account refreshes on launch, foreground and reconnect. */
export function CurrentUserRefresher() {
  useCurrentUserQuery();
  return null;
}
