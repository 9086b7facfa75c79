import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, radius, sizes, spacing } from '@/constants/theme';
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
    <View style={styles.picker}>
      <ScrollView
        horizontal
        role="tablist"
        aria-label="Day"
        showsHorizontalScrollIndicator={false}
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
      <LinearGradient
        colors={[getTint('surface', 0), colors.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Scrolls from edge to edge of its card.
  picker: { marginHorizontal: -spacing.lg },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: spacing.xl, pointerEvents: 'none' },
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
