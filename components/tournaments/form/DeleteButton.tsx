import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { getErrorMessage } from '@/services/api/ApiError';

interface DeleteButtonProps {
  label: string;
  message: string;
  recordId: string;
  mutation: UseMutationResult<unknown, Error, string>;
}

/** Runs `mutation` after a confirmation. The caller leaves the screen on success. */
export function DeleteButton({ label, message, recordId, mutation }: DeleteButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const open = () => {
    mutation.reset();
    setIsOpen(true);
  };

  return (
    <>
      <Button label={label} icon="trash-can-outline" variant="danger" onPress={open} />
      <ConfirmSheet
        isOpen={isOpen && !mutation.isSuccess}
        isDestructive
        title={`${label}?`}
        message={message}
        confirmLabel={label}
        isLoading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={() => mutation.mutate(recordId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
