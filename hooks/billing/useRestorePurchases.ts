import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/services/adapters/AdaptersContext';

import { useSubmitReceipt } from './useSubmitReceipt';

/** Applies the store account's subscription to the signed-in user. It resolves to whether that gave Pro. */
export function useRestorePurchases() {
  const { billing } = useAdapters();
  const submitReceipt = useSubmitReceipt();

  return useMutation({
    async mutationFn() {
      const status = await billing.restorePurchases();
      return status.isSubscribed && (await submitReceipt(status.receipt)).isPro;
    },
  });
}
