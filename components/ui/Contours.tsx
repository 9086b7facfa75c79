import { curveBasisClosed, lineRadial } from 'd3-shape';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors, getTint, type ColorName } from '@/constants/theme';

const RING_COUNT = 10;
const POINTS_PER_RING = 28;

function buildRingPath(ringIndex: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex): [number, number] => {
    const angle = (pointIndex / POINTS_PER_RING) * 2 * Math.PI;
    const distortion =
      0.13 * Math.sin(3 * angle + ringIndex * 0.22) + 0.07 * Math.sin(5 * angle - ringIndex * 0.3);
    return [angle, (16 + ringIndex * 15 + ringIndex ** 2 * 0.6) * (1 + distortion)];
  });
  return lineRadial().curve(curveBasisClosed)(points) ?? '';
}

const ringPaths = Array.from({ length: RING_COUNT }, (_, ringIndex) => buildRingPath(ringIndex));

const origins = {
  corner: {
    transform: 'translate(305 45) scale(1.3 0.9)',
    aspectRatio: 'xMaxYMin slice',
    gradientX: [0.15, 0.6],
  },
  center: {
    transform: 'translate(180 180) scale(1.3 0.9)',
    aspectRatio: 'xMidYMid slice',
    gradientX: [0.5, 0.5],
  },
} as const;

interface ContoursProps {
  color?: ColorName;
  origin?: keyof typeof origins;
  hasGradient?: boolean;
}

/** Depth contours that fill the parent, behind its other children. */
export function Contours({ color = 'primary', origin = 'corner', hasGradient = true }: ContoursProps) {
  const { transform, aspectRatio, gradientX } = origins[origin];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {hasGradient && (
        <LinearGradient
          colors={[getTint(color, 0.16), getTint(color, 0)]}
          start={{ x: gradientX[0], y: 0 }}
          end={{ x: gradientX[1], y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio={aspectRatio}
        style={StyleSheet.absoluteFill}
      >
        <G transform={transform} fill="none" stroke={colors[color]} strokeWidth={0.8}>
          {ringPaths.map((path, ringIndex) => (
            <Path key={path} d={path} strokeOpacity={0.17 * (1 - ringIndex / RING_COUNT)} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none', overflow: 'hidden' },
});
