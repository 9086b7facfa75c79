import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { formatInTimeZone, type Instant } from '@/domain/time';

import { Text } from './Text';

interface DateTileProps {
  date: Instant;
  timeZone: string;
  /** The text above the day of the month. */
  heading?: 'month' | 'weekday';
}

export function DateTile({ date, timeZone, heading = 'month' }: DateTileProps) {
  return (
    <View style={styles.tile}>
      <Text variant="overline" maxFontSizeMultiplier={1.3} style={styles.heading}>
        {formatInTimeZone(date, timeZone, heading === 'month' ? 'MMM' : 'EEE')}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3} isTabular>
        {formatInTimeZone(date, timeZone, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 46,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceRaised,
  },
  heading: { letterSpacing: 0 },
});
