import { getErrorMessage } from '@/services/api/ApiError';

import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

interface InlineConfirmationProps {
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a destructive action inside an open sheet, where a `ConfirmSheet` would stack on it. */
export function InlineConfirmation({
  message,
  confirmLabel,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: InlineConfirmationProps) {
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      {error && <Banner color="danger" message={getErrorMessage(error)} />}
      <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}
