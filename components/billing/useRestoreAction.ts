import { showToast } from '@/components/ui/Toast';
import { useRestorePurchases } from '@/hooks/billing/useRestorePurchases';
import { ApiError } from '@/services/api/ApiError';

/** Backs a Restore button, and reports the result in a toast. */
export function useRestoreAction() {
  const { mutateAsync, isPending } = useRestorePurchases();

  // Success can unmount the caller, and the callbacks of `mutate` would then never run.
  async function restoreAndReport() {
    try {
      if (await mutateAsync()) showToast('Pro restored');
      else showToast('This store account has no active Pro subscription.', 'info');
    } catch (error) {
      showToast(error instanceof ApiError ? error.message : "The store didn't answer. Try again.", 'error');
    }
  }

  return { restorePurchases: () => void restoreAndReport(), isRestoring: isPending };
}
