import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { getErrorMessage } from '@/services/api/ApiError';

interface SaveFooterProps {
  label: string;
  mutation: { isPending: boolean; error: Error | null };
  hasFieldErrors?: boolean;
  onPress: () => void;
}

/** A form's pinned button. It names a failure, because the field at fault may be off screen. */
export function SaveFooter({ label, mutation, hasFieldErrors, onPress }: SaveFooterProps) {
  const serverMessage = mutation.error && getErrorMessage(mutation.error);
  const message = hasFieldErrors ? 'Check the fields marked in red.' : serverMessage;
  return (
    <>
      {message && <Banner color="danger" message={message} />}
      <Button label={label} isLoading={mutation.isPending} onPress={onPress} />
    </>
  );
}
