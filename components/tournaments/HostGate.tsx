import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/account/useSession';

interface HostGateProps {
  /** Omitted for a new record, which any signed-in user may create. */
  hostId?: string | null;
  children: ReactNode;
}

/** Explains a host's screen to anyone else who opens its link. */
export function HostGate({ hostId, children }: HostGateProps) {
  const router = useRouter();
  const { user } = useSession();
  if (user && (hostId === undefined || hostId === user.id)) return children;

  return (
    <Screen header={<StackHeader title="For hosts" />}>
      {user ? (
        <EmptyState
          icon="lock-outline"
          title="Only the host can do this"
          message="Go back to follow the results."
        />
      ) : (
        <EmptyState
          icon="trophy-outline"
          title="Sign in to host"
          message="Hosting a tournament or a series is free."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      )}
    </Screen>
  );
}
