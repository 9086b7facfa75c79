import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatCount } from '@/domain/numbers';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUnsentWriteCount } from '@/hooks/sync/useQueuedWrites';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const signOut = useSignOut();
  const unsentCount = useUnsentWriteCount();
  const hasUnsentWrites = unsentCount > 0;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out?"
      message="Your data is removed from this phone. Everything already sent comes back when you sign in again."
      confirmLabel={hasUnsentWrites ? 'Discard and sign out' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive={hasUnsentWrites}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {hasUnsentWrites && (
        <Banner
          icon="cloud-upload-outline"
          message={`You will lose ${formatCount(unsentCount, 'unsent change')}. Stay signed in until you have signal.`}
        />
      )}
    </ConfirmSheet>
  );
}
