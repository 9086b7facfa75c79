import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius, spacing } from '@/constants/theme';
import { getOffset, type Camera } from '@/domain/mapCamera';
import type { MapMarker, MapViewProps } from '@/services/adapters/MapView';

import { CountryOutline } from './CountryOutline';

export const GROUND_COLOR = '#18271E';

// Each marker is aligned inside a box of this size, so it needs no measuring.
const BOX_SIZE = 120;
const alignments = {
  top: { justifyContent: 'flex-start', shift: 0 },
  center: { justifyContent: 'center', shift: BOX_SIZE / 2 },
  bottom: { justifyContent: 'flex-end', shift: BOX_SIZE },
} as const;

type FakeMapOverlayProps = Pick<MapViewProps, 'markers' | 'userPosition'> & { camera: Camera };

/** The markers, the user's position and the caption of both fake maps. */
export function FakeMapOverlay({ camera, markers, userPosition }: FakeMapOverlayProps) {
  const userMarkers: MapMarker[] = userPosition
    ? [{ id: 'user', position: userPosition, anchor: 'center', view: <View style={styles.userDot} /> }]
    : [];
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <CountryOutline camera={camera} />
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        Sample map, no imagery
      </Text>
      {[...userMarkers, ...markers].map(({ id, position, anchor, view }) => {
        const { x, y } = getOffset(camera, position);
        const { justifyContent, shift } = alignments[anchor];
        const transform = [{ translateX: x - BOX_SIZE / 2 }, { translateY: y - shift }];
        return (
          <View key={id} style={[styles.box, { transform, justifyContent }]}>
            {view}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'box-none' },
  box: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  caption: { position: 'absolute', left: spacing.md, bottom: spacing.sm, pointerEvents: 'none' },
  userDot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    backgroundColor: colors.info,
  },
});
