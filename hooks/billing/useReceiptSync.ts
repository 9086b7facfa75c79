import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/hooks/account/useSession';
import { useAdapters } from '@/services/adapters/AdaptersContext';

import { useSubmitReceipt } from './useSubmitReceipt';

/**
 * Submits the phone's receipt for a user without Pro at start, on foreground and on reconnect. That
 * completes an approved pending payment, a purchase the server never heard of, and a missed renewal.
 */
export function useReceiptSync(): void {
  const { billing } = useAdapters();
  const { user, isPro } = useSession();
  const submitReceipt = useSubmitReceipt();

  useQuery({
    queryKey: ['billing', 'receiptSync', user?.id],
    enabled: user !== null && !isPro,
    staleTime: 0,
    meta: { isPersisted: false },
    async queryFn() {
      const status = await billing.getStatus();
      return status.isSubscribed ? submitReceipt(status.receipt) : null;
    },
  });
}
