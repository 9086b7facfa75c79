import { create } from 'zustand';

import type { Billing, StoreStatus } from '@/services/adapters/Billing';
import type { Receipt, User } from '@/services/api/schema';
import { setSessionUser, useSessionStore } from '@/store/session';

import { getDevServerUrl } from '../getDevServerUrl';

export type FakeOutcome = 'succeed' | 'cancel' | 'pending' | 'fail';

interface FakeBillingState {
  outcome: FakeOutcome;
  /** What the store has told this phone. */
  receipt: Receipt | null;
}

export const useFakeBillingStore = create<FakeBillingState>(() => ({ outcome: 'succeed', receipt: null }));

/** Calls the dev server's store, which signs receipts under a root that only that server trusts. */
async function requestStore<Body>(method: 'GET' | 'POST', action = ''): Promise<Body> {
  const accountId = useSessionStore.getState().user?.id;
  if (!accountId) throw new Error('The fake store requires a signed-in user');
  const response = await fetch(`${getDevServerUrl()}/dev/store/${accountId}/${action}`, { method });
  if (!response.ok) throw new Error(`The fake store answered with status ${String(response.status)}`);
  return (await response.json()) as Body;
}

function readStatus(): StoreStatus {
  const { receipt } = useFakeBillingStore.getState();
  return receipt ? { isSubscribed: true, receipt } : { isSubscribed: false };
}

/** Subscribes without telling this phone, as another phone would. Restoring then finds it. */
export function purchaseInStore(): Promise<Receipt> {
  return requestStore<Receipt>('POST', 'purchase');
}

export async function lapseInStore(): Promise<void> {
  useFakeBillingStore.setState({ receipt: null });
  setSessionUser(await requestStore<User>('POST', 'lapse'));
}

export const fakeBilling: Billing = {
  manageUrl: 'https://apps.apple.com/account/subscriptions',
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
    useFakeBillingStore.setState({ receipt: await requestStore<Receipt | null>('GET') });
    return readStatus();
  },
  getStatus: () => Promise.resolve(readStatus()),
};
