import { router } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AnglerAvatar } from '@/components/account/AnglerAvatar';
import { MessageHero } from '@/components/account/MessageHero';
import { Button } from '@/components/ui/Button';
import { Contours } from '@/components/ui/Contours';
import { StackHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useSession } from '@/hooks/account/useSession';
import { useCloseSignIn, useFinishSignIn, useVerifySignIn } from '@/hooks/account/useSignIn';
import { ApiError, getErrorMessage } from '@/services/api/ApiError';

/** Opened by a sign-in link. A signed-in user confirms before the token is used. */
export function VerifyLinkScreen({ token }: { token: string }) {
  const [previousUser] = useState(useSession().user);
  const { mutate, status, error } = useVerifySignIn();
  const finishSignIn = useFinishSignIn();
  const closeSignIn = useCloseSignIn();
  const verifyToken = useCallback(
    () => mutate({ token }, { onSuccess: finishSignIn }),
    [mutate, token, finishSignIn],
  );

  useEffect(() => {
    if (!previousUser) verifyToken();
  }, [previousUser, verifyToken]);

  if (error instanceof ApiError && (error.code === 'gone' || error.code === 'invalid'))
    return <ExpiredLinkScreen />;

  if (error) {
    return (
      <LinkScreen footer={<Button label="Try again" icon="refresh" onPress={verifyToken} />}>
        <MessageHero
          isCentered
          artwork={<IconTile icon="cloud-off-outline" color="warning" size={88} isRound />}
          title="We couldn't sign you in"
        >
          {getErrorMessage(error)}
        </MessageHero>
      </LinkScreen>
    );
  }

  if (previousUser && status === 'idle') {
    return (
      <LinkScreen
        footer={
          <>
            <Button label="Switch accounts" onPress={verifyToken} />
            <Button label="Stay signed in" variant="secondary" onPress={closeSignIn} />
          </>
        }
      >
        <MessageHero
          isCentered
          artwork={<AnglerAvatar angler={previousUser} size={88} />}
          title="Switch accounts?"
        >
          You&apos;re signed in as <Text weight="semibold">{previousUser.email}</Text>. Switch only if you
          asked for this link. Anything not sent yet waits on this phone until you sign back in.
        </MessageHero>
      </LinkScreen>
    );
  }

  return (
    <LinkScreen>
      <MessageHero
        isCentered
        artwork={<ActivityIndicator aria-hidden size="large" color={colors.primary} />}
        title="Signing you in"
      >
        This takes a moment.
      </MessageHero>
    </LinkScreen>
  );
}

export function ExpiredLinkScreen() {
  return (
    <LinkScreen
      footer={
        <Button
          label="Send me a new link"
          icon="email-outline"
          onPress={() => router.dismissTo('/sign-in')}
        />
      }
    >
      <MessageHero
        isCentered
        artwork={<IconTile icon="timer-sand-complete" color="warning" size={88} isRound />}
        title="This link no longer works"
      >
        A sign-in link works once, for 15 minutes. This one has expired or was already used.
      </MessageHero>
    </LinkScreen>
  );
}

function LinkScreen({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const closeSignIn = useCloseSignIn();
  return (
    <Screen
      backdrop={<Contours origin="center" />}
      header={<StackHeader variant="close" onBack={closeSignIn} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
