import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { playHaptic } from '@/services/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, isLargeText && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wrappingTrack: { flexWrap: 'wrap', borderRadius: sizes.touchTarget / 2 },
  // Segments grow from their label's width, so that a long label fits on a narrow phone.
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: radius.pill },
  selected: { backgroundColor: colors.primary },
});
