import type { Billing } from '@/services/adapters/Billing';

/** A store that holds no subscription, and whose purchases the user cancels. */
export function createTestBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    getPrice: () => Promise.resolve('$29.99'),
    purchaseSubscription: () => Promise.resolve({ outcome: 'cancelled' }),
    restorePurchases: () => Promise.resolve({ isSubscribed: false }),
    getStatus: () => Promise.resolve({ isSubscribed: false }),
    ...overrides,
  };
}
