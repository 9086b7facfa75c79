import { Platform } from 'react-native';

import type { StoreBillingModule } from '@/modules/store-billing';
import type { Store } from '@/services/api/schema';

import type { Billing, StoreStatus } from './Billing';

/** The same in App Store Connect, the Play Console and the server. */
const PRODUCT_ID = 'weighpoint_pro_yearly';

export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  const store: Store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

  async function getStatus(): Promise<StoreStatus> {
    const token = await nativeModule.getActiveToken(PRODUCT_ID);
    return token ? { isSubscribed: true, receipt: { store, token } } : { isSubscribed: false };
  }

  return {
    getPrice: () => nativeModule.getPrice(PRODUCT_ID),
    async purchaseSubscription(accountId) {
      const result = await nativeModule.purchaseSubscription(PRODUCT_ID, accountId);
      if (result.outcome !== 'purchased') return result;
      return { outcome: 'purchased', receipt: { store, token: result.token } };
    },
    async restorePurchases() {
      await nativeModule.syncPurchases();
      return getStatus();
    },
    getStatus,
  };
}
