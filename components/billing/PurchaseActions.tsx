import { router } from 'expo-router';

import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useSession } from '@/hooks/account/useSession';
import { usePrice } from '@/hooks/billing/usePrice';
import { usePurchaseSubscription } from '@/hooks/billing/usePurchaseSubscription';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ApiError } from '@/services/api/ApiError';

import { useRestoreAction } from './useRestoreAction';

/** The Upgrade screen's main button, under whatever stands in the way of a purchase. */
export function PurchaseActions() {
  const { user, proStatus } = useSession();
  const isOnline = useIsOnline();
  const price = usePrice();
  const purchase = usePurchaseSubscription(() => showToast('Welcome to Weighpoint Pro'));
  const { restorePurchases, isRestoring } = useRestoreAction();

  if (!user) return <Button label="Sign in to start Pro" onPress={() => router.push('/sign-in')} />;

  if (purchase.data === 'unconfirmed') {
    return (
      <>
        <Banner
          icon="cloud-sync-outline"
          message="You've paid, but we couldn't confirm it yet. There's no need to pay twice."
        />
        <Button label="Confirm purchase" isLoading={isRestoring} onPress={restorePurchases} />
      </>
    );
  }

  const action = proStatus === 'lapsed' ? 'Renew Pro' : 'Start Pro';
  return (
    <>
      <OfflineBanner message="You're offline. Connect to subscribe." />
      {isOnline && price.isError && !price.data && (
        <Banner
          color="danger"
          message="The store didn't send the price."
          action={{ label: 'Retry', onPress: () => void price.refetch() }}
        />
      )}
      {purchase.data === 'pending' && (
        <Banner
          color="info"
          icon="clock-outline"
          message="Your payment is waiting for approval. Pro starts when it clears."
        />
      )}
      {purchase.isError && <Banner color="danger" message={describePurchaseError(purchase.error)} />}
      <Button
        label={price.data ? `${action} · ${price.data} a year` : action}
        isDisabled={!isOnline || !price.data}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(user.id)}
      />
    </>
  );
}

function describePurchaseError(error: Error): string {
  return error instanceof ApiError ? error.message : "The store couldn't complete the purchase. Try again.";
}
