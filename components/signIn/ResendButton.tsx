import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useRequestSignInLink } from '@/hooks/account/useSignIn';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage } from '@/services/api/ApiError';

// An address gets 5 mails an hour, so a slow inbox must not use them all up.
const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const requestLink = useRequestSignInLink();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.max(0, Math.round((now - sentAt) / 1000));

  const resend = () =>
    requestLink.mutate(email, {
      onSuccess() {
        setSentAt(Date.now());
        showToast('We sent a new e-mail.');
        onSent();
      },
    });

  return (
    <>
      {requestLink.isError && <Banner color="danger" message={getErrorMessage(requestLink.error)} />}
      <Button
        label={remainingSeconds > 0 ? `Send again in ${remainingSeconds} s` : 'Send again'}
        variant="secondary"
        isDisabled={remainingSeconds > 0}
        isLoading={requestLink.isPending}
        onPress={resend}
      />
    </>
  );
}
