import type { User } from '@/services/api/schema';
import { startSession } from '@/store/session';

export const freeUser: User = {
  id: '7b0c1c9e-3f5a-4d1e-9a57-0c6f1e2d3a41',
  email: 'dana@example.com',
  displayName: 'Dana Reyes',
  avatarUrl: null,
  weightUnit: 'decimalPounds',
  isPro: false,
  proUntil: null,
  createdAt: '2025-03-01T12:00:00Z',
};

export const proUser: User = { ...freeUser, isPro: true, proUntil: '2099-03-01T12:00:00Z' };

export const lapsedUser: User = { ...freeUser, proUntil: '2026-03-01T12:00:00Z' };

/** Call before rendering. Every test starts as a guest. */
export function signInAs(user: User): void {
  startSession({ token: 'test-token', user });
}
