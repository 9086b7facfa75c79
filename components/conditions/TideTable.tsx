import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { containsTime, type Interval } from '@/domain/astronomy';
import { formatNumber } from '@/domain/numbers';
import { formatDate, formatTime, toMilliseconds } from '@/domain/time';
import type { TideEvent } from '@/services/api/schema';

export const tideTypes = {
  H: { name: 'High', approachName: 'Rising', icon: 'arrow-up' },
  L: { name: 'Low', approachName: 'Falling', icon: 'arrow-down' },
} as const;

interface TideTableProps {
  events: TideEvent[];
  /** Events outside it are marked with their weekday. */
  day: Interval;
  timeZone: string;
}

export function TideTable({ events, day, timeZone }: TideTableProps) {
  return (
    <Column role="list" gap="sm">
      {events.map(({ time, type, heightFt }) => (
        <Row key={time} role="listitem" accessible>
          <Icon name={tideTypes[type].icon} size={18} color="info" />
          <Text variant="label" weight="regular" color="textSecondary" style={styles.type}>
            {tideTypes[type].name}
          </Text>
          <Text variant="label" isTabular style={styles.time}>
            {formatTime(time, timeZone)}
            {!containsTime(day, toMilliseconds(time)) && (
              <Text variant="secondary"> {formatDate(time, timeZone, 'weekday')}</Text>
            )}
          </Text>
          <Text variant="label" isTabular>
            {formatNumber(heightFt, 1)} ft
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  type: { minWidth: 52 },
  time: { flex: 1 },
});
