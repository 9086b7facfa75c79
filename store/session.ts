import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Session, User } from '@/services/api/schema';

export interface SavedSession {
  token: string | null;
  /** The last known account, which decides access while offline. */
  user: User | null;
  /** Whose data is on this phone. It outlives an expired token, so that unsent writes survive. */
  accountId: string | null;
}

interface SessionState extends SavedSession {
  status: 'restoring' | 'ready';
}

const signedOutSession: SavedSession = { token: null, user: null, accountId: null };

export const useSessionStore = create<SessionState>(() => ({
  ...signedOutSession,
  status: 'restoring',
}));

export function restoreSession(savedSession: SavedSession | null) {
  useSessionStore.setState({ ...(savedSession ?? signedOutSession), status: 'ready' });
}

export function startSession({ token, user }: Pick<Session, 'token' | 'user'>) {
  useSessionStore.setState({ token, user, accountId: user.id, status: 'ready' });
}

/** Ignores a response that arrives after its user has signed out. */
export function setSessionUser(user: User) {
  const currentUser = useSessionStore.getState().user;
  if (currentUser?.id !== user.id) return;
  // An unchanged user keeps its identity, so that a refresh re-renders nothing.
  useSessionStore.setState({ user: replaceEqualDeep(currentUser, user) });
}

export function expireSession() {
  useSessionStore.setState({ token: null, user: null });
}

export function endSession() {
  useSessionStore.setState(signedOutSession);
}
