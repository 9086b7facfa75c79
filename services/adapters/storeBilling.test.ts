import { Platform } from 'react-native';

import type { StoreBillingModule } from '@/modules/store-billing';

import { createStoreBilling } from './storeBilling';

const receipt = { store: Platform.select({ ios: 'appStore', android: 'googlePlay' }), token: 'token' };

/** A phone that learns of its subscription only by syncing. */
function createNativeModule(): StoreBillingModule {
  let activeToken: string | null = null;
  return {
    getPrice: () => Promise.resolve('$29.99'),
    purchaseSubscription: () => Promise.resolve({ outcome: 'purchased', token: 'token' }),
    getActiveToken: () => Promise.resolve(activeToken),
    syncPurchases() {
      activeToken = 'token';
      return Promise.resolve();
    },
  };
}

test("a purchase gives a receipt of this platform's store", async () => {
  const actual = await createStoreBilling(createNativeModule()).purchaseSubscription('account');

  expect(actual).toEqual({ outcome: 'purchased', receipt });
});

test('restoring syncs with the store account first', async () => {
  expect(await createStoreBilling(createNativeModule()).restorePurchases()).toEqual({
    isSubscribed: true,
    receipt,
  });
});

test('reading the status never syncs, because that can prompt', async () => {
  expect(await createStoreBilling(createNativeModule()).getStatus()).toEqual({ isSubscribed: false });
});
