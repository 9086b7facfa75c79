import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, spacing } from '@/constants/theme';
import { useSession } from '@/hooks/account/useSession';
import type { Insights } from '@/services/api/schema';

export function LockedInsights({ insights }: { insights: Insights }) {
  const { loggedTripCount, requiredTripCount } = insights;
  const { isPro } = useSession();
  const progress = `${loggedTripCount} of ${requiredTripCount} trips logged`;

  return (
    <HeroCard style={styles.card}>
      <Column align="center">
        <IconTile icon="chart-bar" size={60} isRound />
        <Text role="heading" variant="heading" align="center">
          {`Log ${requiredTripCount} trips to unlock insights`}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary" align="center">
          See the time of day, bait, pressure and moon that put the most fish in your boat.
        </Text>
      </Column>
      <Column
        accessible
        role="progressbar"
        aria-label={progress}
        aria-valuemin={0}
        aria-valuemax={requiredTripCount}
        aria-valuenow={loggedTripCount}
        gap="sm"
      >
        <Row gap="xs">
          {Array.from({ length: requiredTripCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < loggedTripCount && styles.filledSegment]} />
          ))}
        </Row>
        <Text variant="secondary" align="center">
          {progress}
        </Text>
      </Column>
      {isPro && <Button label="Log a trip" icon="plus" onPress={() => router.push('/trips/new')} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.track },
  filledSegment: { backgroundColor: colors.primary },
});
