import { create } from 'zustand';

import type { Billing, StoreStatus } from '@/services/adapters/Billing';
import type { Receipt, User } from '@/services/api/schema';
import { setSessionUser, useSessionStore } from '@/store/session';

import { callDevRoute } from '../control/devServer';

export type FakeOutcome = 'succeed' | 'cancel' | 'pending' | 'fail';

interface FakeBillingState {
  outcome: FakeOutcome;
  /** What the store has told this phone. */
  receipt: Receipt | null;
}

export const useFakeBillingStore = create<FakeBillingState>(() => ({ outcome: 'succeed', receipt: null }));

/** The dev server's store signs receipts under a root that only that server trusts. */
function getStorePath(): string {
  const accountId = useSessionStore.getState().user?.id;
  if (!accountId) throw new Error('The fake store requires a signed-in user');
  return `/store/${accountId}`;
}

function readStatus(): StoreStatus {
  const { receipt } = useFakeBillingStore.getState();
  return receipt ? { isSubscribed: true, receipt } : { isSubscribed: false };
}

/** Subscribes without telling this phone, as another phone would. Restoring then finds it. */
export function purchaseInStore(): Promise<Receipt> {
  return callDevRoute<Receipt>(`${getStorePath()}/purchase`, {});
}

export async function lapseInStore(): Promise<void> {
  useFakeBillingStore.setState({ receipt: null });
  setSessionUser(await callDevRoute<User>(`${getStorePath()}/lapse`, {}));
}

export const fakeBilling: Billing = {
  getPrice: () => Promise.resolve('$29.99'),
  async purchaseSubscription() {
    const { outcome } = useFakeBillingStore.getState();
    if (outcome === 'fail') throw new Error('The fake store is set to fail');
    if (outcome === 'cancel') return { outcome: 'cancelled' };
    if (outcome === 'pending') return { outcome: 'pending' };

    const receipt = await purchaseInStore();
    useFakeBillingStore.setState({ receipt });
    return { outcome: 'purchased', receipt };
  },
  async restorePurchases() {
    if (useFakeBillingStore.getState().outcome === 'fail') throw new Error('The fake store is set to fail');
    useFakeBillingStore.setState({ receipt: await callDevRoute<Receipt | null>(getStorePath()) });
    return readStatus();
  },
  getStatus: () => Promise.resolve(readStatus()),
};
