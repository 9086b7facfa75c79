import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import type { Pin } from '@/domain/mapPins';
import { formatCount, formatNumber } from '@/domain/numbers';

import { SpotPin } from './SpotPin';

// Larger text would make pins cover each other; each one opens a sheet that scales fully.
const MAX_FONT_SCALE = 1.2;

function describePin(pin: Pin): string {
  switch (pin.kind) {
    case 'spot':
      return `Spot: ${pin.spot.name}`;
    case 'temperature':
      return `Water ${formatNumber(pin.cell.waterTempF)}°F, ${formatCount(pin.cell.readingCount, 'reading')}`;
    case 'ramp':
      return pin.ramp.name ? `Ramp: ${pin.ramp.name}` : 'Boat ramp';
    case 'cluster':
      return `${formatCount(pin.cluster.rampCount, 'ramp')}, zoom in`;
  }
}

function PinArtwork({ pin }: { pin: Pin }) {
  switch (pin.kind) {
    case 'spot':
      return <SpotPin />;
    case 'temperature':
      return (
        <View style={[styles.badge, styles.temperature]}>
          <Text variant="label" weight="bold" color="background" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatNumber(pin.cell.waterTempF)}°F
          </Text>
        </View>
      );
    case 'ramp':
      return (
        <View style={[styles.badge, styles.ramp]}>
          <Icon name="anchor" size={17} color="background" />
        </View>
      );
    case 'cluster':
      return (
        <View style={[styles.badge, styles.cluster]}>
          <Icon name="anchor" size={13} color="info" />
          <Text variant="caption" weight="bold" color="textPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatNumber(pin.cluster.rampCount)}
          </Text>
        </View>
      );
  }
}

export function PinButton({ pin, onPress }: { pin: Pin; onPress: (pin: Pin) => void }) {
  return (
    <Touchable aria-label={describePin(pin)} onPress={() => onPress(pin)} style={styles.button}>
      <PinArtwork pin={pin} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  temperature: { paddingHorizontal: spacing.sm + 1, paddingVertical: 3, backgroundColor: colors.warning },
  ramp: {
    width: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.textPrimary,
    backgroundColor: colors.info,
  },
  cluster: {
    height: 30,
    gap: 2,
    paddingHorizontal: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.info,
    backgroundColor: colors.background,
  },
});
