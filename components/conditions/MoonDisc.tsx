import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Moon } from '@/domain/astronomy';

/** The moon as seen from the northern hemisphere: lit on the right while it waxes. */
export function MoonDisc({ moon, size }: { moon: Moon; size: number }) {
  // The lit part is bounded by the limb, a half circle, and the terminator, a half ellipse.
  const terminatorRadius = Math.abs(50 - moon.illumination);
  const isGibbous = moon.illumination > 50;
  const limbSweep = moon.isWaxing ? 1 : 0;
  const terminatorSweep = moon.isWaxing === isGibbous ? 1 : 0;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-1 -1 102 102">
        <Circle cx={50} cy={50} r={50} fill={colors.surfaceRaised} stroke={colors.track} />
        <Path
          d={`M50 0A50 50 0 0 ${limbSweep} 50 100A${terminatorRadius} 50 0 0 ${terminatorSweep} 50 0Z`}
          fill={colors.textPrimary}
        />
      </Svg>
    </View>
  );
}
