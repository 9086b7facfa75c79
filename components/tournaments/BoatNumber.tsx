import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, getTint, radius, sizes, spacing } from '@/constants/theme';

/** Labelled, so that it is not mistaken for a place. */
export function BoatNumber({ value, isWeighed }: { value: number; isWeighed?: boolean }) {
  const color = isWeighed ? 'primary' : undefined;
  return (
    <View style={[styles.tile, isWeighed && styles.weighed]}>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        Boat
      </Text>
      <Text weight="bold" color={color} maxFontSizeMultiplier={1.3} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceRaised,
  },
  weighed: { backgroundColor: getTint('primary') },
});
