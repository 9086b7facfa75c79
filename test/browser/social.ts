import { type Account, createAccount } from './fixtures';
import { saveTrip } from './logbookRecords';

/** Creates a Pro angler who has shared one catch of `species` at Lake Guntersville. */
export async function createSharingAngler(displayName: string, species: string): Promise<Account> {
  const account = await createAccount({ isPro: true });
  await account.api.PATCH('/me', { body: { displayName } });
  await saveTrip(account, [{ species, weightLb: 6.12, lengthIn: 22, bait: 'Swimbait', isPublic: true }]);
  return account;
}

export async function followAngler(follower: Account, angler: Account): Promise<void> {
  await follower.api.PUT('/anglers/{id}/follow', { params: { path: { id: angler.user.id } } });
}
