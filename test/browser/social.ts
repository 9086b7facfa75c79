import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/domain/time';

import { type Account, createAccount } from './fixtures';

export const GUNTERSVILLE = { waterId: 'gnis-1286448', lat: 34.54, lon: -86.12 };

/** Creates a Pro angler who has shared one catch of `species` at Lake Guntersville. */
export async function createSharingAngler(displayName: string, species: string): Promise<Account> {
  const account = await createAccount({ isPro: true });
  const caughtAt = new Date(Date.now() - HOUR_MS).toISOString();
  const updatedAt = new Date().toISOString();
  await account.api.PATCH('/me', { body: { displayName } });
  await account.api.POST('/trips', {
    body: {
      ...GUNTERSVILLE,
      id: randomUUID(),
      spotId: null,
      start: caughtAt,
      end: updatedAt,
      timeZone: 'America/Chicago',
      conditions: null,
      notes: '',
      updatedAt,
      catches: [
        {
          id: randomUUID(),
          species,
          weightLb: 6.12,
          lengthIn: 22,
          caughtAt,
          bait: 'Swimbait',
          photoId: null,
          isPublic: true,
          updatedAt,
        },
      ],
      deletedCatches: [],
    },
  });
  return account;
}

export async function followAngler(follower: Account, angler: Account): Promise<void> {
  await follower.api.PUT('/anglers/{id}/follow', { params: { path: { id: angler.user.id } } });
}
