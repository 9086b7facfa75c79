import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { Contours } from '@/components/ui/Contours';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { useAdapters } from '@/services/adapters/AdaptersContext';

import { MessageHero } from './MessageHero';

/** The root error boundary. It renders outside the root layout's providers. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <Screen
      backdrop={<Contours color="warning" origin="center" />}
      footer={<Button label="Restart Weighpoint" icon="refresh" onPress={() => void retry()} />}
    >
      <MessageHero
        isCentered
        artwork={<IconTile icon="hook-off" color="warning" size={88} isRound />}
        title="We hit a snag"
      >
        Something went wrong, and we&apos;ve been told. Your saved trips and weights are safe, even those not
        sent yet.
      </MessageHero>
    </Screen>
  );
}
