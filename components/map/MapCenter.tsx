import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

import { SPOT_PIN_HEIGHT, SpotPin } from './SpotPin';

/** Marks the centre of the map behind it. */
export function MapCenter({ variant }: { variant: 'crosshair' | 'pin' }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, variant === 'pin' && styles.raised]}>
      {variant === 'pin' ? <SpotPin /> : <Icon name="plus" size={22} color="textPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  raised: { paddingBottom: SPOT_PIN_HEIGHT },
});
