import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { ActivityIndicator, Platform } from 'react-native';

import { useRestoreAction } from '@/components/billing/useRestoreAction';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors } from '@/constants/theme';
import { formatInTimeZone, getDeviceTimeZone } from '@/domain/time';
import { useRequireSignIn } from '@/hooks/account/useRequireSignIn';
import { useSession } from '@/hooks/account/useSession';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function ProSection() {
  const { isPro } = useSession();
  const requireSignIn = useRequireSignIn();
  const { restorePurchases, isRestoring } = useRestoreAction();

  return (
    <>
      <SectionHeader title="Membership" />
      <ListGroup>
        <ProStatusRow />
        {isPro && (
          <ListRow
            title="Manage subscription"
            leading={<IconTile icon="credit-card-outline" color="info" />}
            subtitle="Opens the store"
            onPress={() => void openURL(STORE_SUBSCRIPTIONS_URL)}
          />
        )}
        <ListRow
          title="Restore purchase"
          leading={<IconTile icon="restore" color="info" />}
          trailing={isRestoring ? <ActivityIndicator aria-label="Restoring" color={colors.primary} /> : null}
          onPress={isRestoring ? undefined : () => requireSignIn(restorePurchases)}
        />
      </ListGroup>
    </>
  );
}

function ProStatusRow() {
  const { user, isPro } = useSession();
  const endDate = user?.proUntil && formatInTimeZone(user.proUntil, getDeviceTimeZone(), 'MMM d, yyyy');

  if (isPro) {
    return (
      <ListRow
        title="Weighpoint Pro"
        subtitle={endDate ? `Paid through ${endDate}` : undefined}
        leading={<IconTile icon="star-four-points" />}
        trailing={<Badge label="Active" color="primary" />}
      />
    );
  }
  return (
    <ListRow
      title={endDate ? 'Renew Pro' : 'Get Weighpoint Pro'}
      subtitle={endDate ? `Ended ${endDate}. Your logbook is read-only.` : 'Map, trip log, insights and feed'}
      leading={<IconTile icon="star-four-points-outline" color={endDate ? 'warning' : 'primary'} />}
      onPress={() => router.push('/upgrade')}
    />
  );
}
