import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeightFigure } from '@/components/account/WeightFigure';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, spacing } from '@/constants/theme';
import { joinDetails } from '@/domain/numbers';
import { formatDate, formatTime, toMilliseconds } from '@/domain/time';
import { isSameDay } from '@/domain/tripTimes';
import type { Catch, Trip } from '@/services/api/schema';

import { CatchPhoto } from './CatchPhoto';

// A trip can hold 500 catches, too many photos to mount at once.
const PAGE_SIZE = 25;

/** The catches in time order. `children` follow the last one. */
export function CatchTimeline({ trip, children }: { trip: Trip; children: ReactNode }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const catches = trip.catches.slice(0, visibleCount);

  return (
    <Card title="Catches">
      {catches.length === 0 ? (
        <Text color="textSecondary">No fish this time. The hours still count in your insights.</Text>
      ) : (
        <View role="list">
          {catches.map((fish, index) => (
            <CatchEntry key={fish.id} fish={fish} trip={trip} isLast={index === catches.length - 1} />
          ))}
        </View>
      )}
      {visibleCount < trip.catches.length && (
        <Button
          label="Show more"
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {children}
    </Card>
  );
}

function CatchEntry({ fish, trip, isLast }: { fish: Catch; trip: Trip; isLast: boolean }) {
  const { timeZone } = trip;
  const time = toMilliseconds(fish.caughtAt);
  const solunarWindow = trip.conditions?.solunar.find(
    ({ start, end }) => time >= toMilliseconds(start) && time < toMilliseconds(end),
  );
  const day = isSameDay(time, trip.start, timeZone) ? '' : `${formatDate(time, timeZone, 'weekday')} `;

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column gap="xs" align="center">
        <View style={styles.dot} />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column gap="sm" isFlexible style={!isLast && styles.entry}>
        <Row align="flex-start">
          <Column gap="none" isFlexible>
            <Text weight="semibold">{fish.species}</Text>
            <Text variant="secondary">
              {joinDetails(
                day + formatTime(time, timeZone),
                fish.lengthIn !== null && `${fish.lengthIn} in`,
                fish.bait,
                fish.isPublic && 'Shared',
              )}
            </Text>
          </Column>
          {fish.weightLb !== null && <WeightFigure weightLb={fish.weightLb} align="right" />}
        </Row>
        {solunarWindow && (
          <Row>
            <Badge
              icon="moon-waning-crescent"
              color="info"
              label={solunarWindow.kind === 'major' ? 'Major window' : 'Minor window'}
            />
          </Row>
        )}
        {fish.photoUrl !== null && <CatchPhoto url={fish.photoUrl} species={fish.species} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
  line: { flex: 1, width: 2, borderRadius: radius.pill, backgroundColor: colors.track },
  entry: { paddingBottom: spacing.lg },
});
