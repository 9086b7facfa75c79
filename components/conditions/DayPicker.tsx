import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, radius, sizes, spacing } from '@/constants/theme';
import { formatDate, formatInTimeZone, getStartOfDay } from '@/domain/time';
import { playHaptic } from '@/services/haptics';

const MAX_DAY_OFFSET = 7;

interface DayPickerProps {
  /** Days after today. */
  value: number;
  onChange: (dayOffset: number) => void;
  timeZone: string;
  now: number;
}

export function DayPicker({ value, onChange, timeZone, now }: DayPickerProps) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.days}
    >
      {Array.from({ length: MAX_DAY_OFFSET + 1 }, (_, dayOffset) => {
        const day = getStartOfDay(now, timeZone, dayOffset);
        const isSelected = dayOffset === value;
        return (
          <Touchable
            key={dayOffset}
            role="tab"
            aria-label={dayOffset === 0 ? 'Today' : formatDate(day, timeZone, 'long')}
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(dayOffset);
            }}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="caption" weight="semibold" color={isSelected ? 'primary' : 'textMuted'}>
              {dayOffset === 0 ? 'Today' : formatDate(day, timeZone, 'weekday')}
            </Text>
            <Text variant="label" color={isSelected ? 'primary' : 'textPrimary'}>
              {formatInTimeZone(day, timeZone, 'd')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls from edge to edge of its card.
  scroller: { marginHorizontal: -spacing.lg },
  days: { flexGrow: 1, paddingHorizontal: spacing.lg },
  day: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs + 2,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: getTint('primary') },
});
