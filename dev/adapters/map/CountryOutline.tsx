import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { getOffset, type Camera } from '@/domain/mapCamera';

const MAX_OUTLINE_ZOOM = 5;
const CANVAS_RADIUS = 600;

// A sketch of the contiguous states, as longitude,latitude pairs.
const outline =
  `-124.7,48.4 -123,48.2 -123,49 -95.2,49 -89.5,48 -88.3,48.3 -84.6,46.5 -82.5,45.3 -82.4,43 -83.1,42
  -82.4,41.7 -79,42.8 -79.1,43.4 -76.8,43.6 -74.8,45 -71.5,45 -70.3,45.9 -69.2,47.4 -67.8,47.1 -67.8,45.7 -67,44.8
  -70.2,43.6 -71,42.3 -70,41.7 -73.9,40.6 -74.1,39.7 -75.9,37.2 -75.5,35.2 -77.9,33.9 -80.9,32 -81.5,30.8 -80.5,28.4
  -80,26.7 -80.4,25.2 -81.1,25.1 -82.8,27.8 -82.8,29.1 -84.1,30.1 -85.3,29.7 -86.4,30.4 -89.4,30.2 -89.1,29.1
  -91.2,29.2 -93.8,29.7 -96.9,28.1 -97.4,27.2 -97.2,25.9 -99.1,26.4 -101.4,29.8 -102.6,29.8 -103.2,29 -104.4,29.6
  -106.5,31.8 -108.2,31.8 -108.2,31.3 -111.1,31.3 -114.8,32.5 -117.1,32.5 -118.4,33.9 -120.6,34.6 -122.5,37.6
  -124.4,40.4 -124.1,41.5 -124.5,42.8 -123.9,45.9`
    .split(/\s+/)
    .map((pair) => {
      const [lon = 0, lat = 0] = pair.split(',').map(Number);
      return { lat, lon };
    });

/** Gives a fake map its bearings when zoomed out. */
export function CountryOutline({ camera }: { camera: Camera }) {
  if (camera.zoom > MAX_OUTLINE_ZOOM) return null;
  const points = outline
    .map((position) => getOffset(camera, position))
    .map(({ x, y }) => `${x + CANVAS_RADIUS},${y + CANVAS_RADIUS}`);
  return (
    <View style={styles.canvas}>
      <Svg aria-hidden width={2 * CANVAS_RADIUS} height={2 * CANVAS_RADIUS}>
        <Polygon
          points={points.join(' ')}
          fill={colors.border}
          stroke={colors.textMuted}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -CANVAS_RADIUS,
    marginTop: -CANVAS_RADIUS,
    pointerEvents: 'none',
  },
});
