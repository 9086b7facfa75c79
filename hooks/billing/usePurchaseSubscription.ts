import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/services/adapters/AdaptersContext';
import { ApiError } from '@/services/api/ApiError';

import { useSubmitReceipt } from './useSubmitReceipt';

/** `unconfirmed` means that the store took payment and our server has not yet verified it. */
type PurchaseOutcome = 'active' | 'cancelled' | 'pending' | 'unconfirmed';

/** Buys Pro for an account id. It rejects when the store fails or the server refuses the receipt. */
export function usePurchaseSubscription(onActivated: () => void) {
  const { billing } = useAdapters();
  const submitReceipt = useSubmitReceipt();

  return useMutation({
    async mutationFn(accountId: string): Promise<PurchaseOutcome> {
      const result = await billing.purchaseSubscription(accountId);
      if (result.outcome !== 'purchased') return result.outcome;
      try {
        return (await submitReceipt(result.receipt)).isPro ? 'active' : 'pending';
      } catch (error) {
        // The store keeps the receipt, and useReceiptSync submits it again.
        if (error instanceof ApiError && (error.status === 0 || error.status >= 500)) return 'unconfirmed';
        throw error;
      }
    },
    onSuccess(outcome) {
      if (outcome === 'active') onActivated();
    },
  });
}
