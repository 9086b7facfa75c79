import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useSession } from '@/hooks/account/useSession';
import { useDeleteAccount } from '@/hooks/account/useSignOut';
import { getErrorMessage } from '@/services/api/ApiError';

export function DeleteAccountSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { isPro } = useSession();
  const deleteAccount = useDeleteAccount({ onDeleted: () => showToast('Your account is deleted') });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Delete your account?"
      message="Your spots, trips, catches, photos, follows and reactions are deleted for good. This can't be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      isDestructive
      isLoading={deleteAccount.isPending}
      error={deleteAccount.isError ? getErrorMessage(deleteAccount.error) : undefined}
      onConfirm={() => deleteAccount.mutate()}
      onClose={onClose}
      onHidden={deleteAccount.reset}
    >
      <Text color="textSecondary">
        Tournaments you published close and stay under “Former host”. Your entries keep only the team name.
      </Text>
      {isPro && (
        <Banner message="This doesn't cancel Pro. Use Manage subscription first, or the store keeps charging you." />
      )}
    </ConfirmSheet>
  );
}
