import Constants from 'expo-constants';
import { router } from 'expo-router';

import { LegalLinks } from '@/components/account/LegalLinks';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { OfflineBanner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRefreshUser } from '@/hooks/account/useCurrentUser';
import { useSession } from '@/hooks/account/useSession';

import { AccountSection } from './AccountSection';
import { IdentityCard } from './IdentityCard';
import { ProSection } from './ProSection';
import { WeightUnitSection } from './WeightUnitSection';

export function ProfileScreen() {
  const { user } = useSession();
  const refreshUser = useRefreshUser();

  return (
    <Screen header={<StackHeader title="Profile" />} onRefresh={refreshUser}>
      {user ? (
        <>
          <OfflineBanner message="You're offline. Profile changes need a connection." />
          <SyncBanner />
          <IdentityCard user={user} />
          <ProSection />
          <WeightUnitSection />
          <AccountSection />
        </>
      ) : (
        <>
          <EmptyState
            icon="account-outline"
            title="You're fishing as a guest"
            message="Sign in free to join or host tournaments. Conditions never need an account."
            action={{ label: 'Sign in', icon: 'email-outline', onPress: () => router.push('/sign-in') }}
          />
          <ProSection />
        </>
      )}
      <Column gap="none">
        <LegalLinks />
        <Text variant="caption" align="center">
          Weighpoint {Constants.expoConfig?.version}
        </Text>
      </Column>
    </Screen>
  );
}
