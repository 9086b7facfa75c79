import { useState } from 'react';

import { MessageHero } from '@/components/account/MessageHero';
import { Button } from '@/components/ui/Button';
import { Contours } from '@/components/ui/Contours';
import { StackHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SIGN_IN_CODE_LENGTH } from '@/domain/accountForms';
import { useFinishSignIn, useVerifySignIn } from '@/hooks/account/useSignIn';
import { getErrorMessage } from '@/services/api/ApiError';

import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CheckMailScreen({ email }: { email: string }) {
  const [code, setCode] = useState('');
  const verify = useVerifySignIn();
  const finishSignIn = useFinishSignIn();

  const submitCode = (completeCode: string) =>
    verify.mutate({ email, code: completeCode }, { onSuccess: finishSignIn });

  function changeCode(nextCode: string) {
    // Each submission spends one of five attempts, so a ninth digit must not repeat it.
    if (nextCode === code || verify.isPending) return;
    setCode(nextCode);
    verify.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <Screen backdrop={<Contours />} header={<StackHeader />}>
      <MessageHero
        artwork={<IconTile icon="email-fast-outline" size={72} isRound />}
        title="Check your e-mail"
      >
        Tap the link we sent to{'\n'}
        <Text weight="semibold">{email}</Text>
      </MessageHero>
      <CodeInput
        value={code}
        error={verify.isError ? getErrorMessage(verify.error) : undefined}
        onChange={changeCode}
      />
      <Button
        label="Sign in"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verify.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendButton email={email} onSent={() => changeCode('')} />
      <Text variant="secondary" align="center">
        Nothing yet? Look in your spam folder, or go back and check the address.
      </Text>
    </Screen>
  );
}
