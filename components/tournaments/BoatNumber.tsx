import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, getTint, radius, spacing } from '@/constants/theme';

export function BoatNumber({ value, isWeighed }: { value: number; isWeighed?: boolean }) {
  return (
    <View style={[styles.circle, isWeighed && styles.weighed]}>
      <Text
        aria-label={`Boat ${value}`}
        role="img"
        variant="label"
        color={isWeighed ? 'primary' : 'textPrimary'}
        isTabular
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  weighed: { backgroundColor: getTint('primary') },
});
