import type { Receipt } from '@/services/api/schema';

type PurchaseResult = { outcome: 'purchased'; receipt: Receipt } | { outcome: 'cancelled' | 'pending' };

/** What the store holds. Only the server, given the receipt, decides who has Pro. */
export type StoreStatus = { isSubscribed: true; receipt: Receipt } | { isSubscribed: false };

/** The yearly Pro subscription in the phone's store. Each call rejects if the store fails. */
export interface Billing {
  /** The price in the store's currency and format, such as "$29.99". */
  getPrice: () => Promise<string>;
  /** `accountId` is recorded in the purchase, which ties the receipt to that account. */
  purchaseSubscription: (accountId: string) => Promise<PurchaseResult>;
  /** Asks the store account, which can prompt the user. Call it only from a button. */
  restorePurchases: () => Promise<StoreStatus>;
  /** Reads what this phone already knows, without a prompt. */
  getStatus: () => Promise<StoreStatus>;
}
