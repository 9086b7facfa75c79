import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const TICK_ANGLES = [-100, -75, -50, -25, 0, 25, 50, 75, 100];

/** The mark: a map pin that holds a scale dial. `size` is its height. */
export function Logo({ size = 96 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size * 0.75} height={size} viewBox="0 0 72 96">
        <Path d="M36 96C24 80 0 59 0 36a36 36 0 0 1 72 0c0 23-24 44-36 60Z" fill={colors.primary} />
        <Circle cx={36} cy={36} r={25} fill={colors.background} />
        {TICK_ANGLES.map((angle) => (
          <Line
            key={angle}
            x1={36}
            y1={16}
            x2={36}
            y2={19}
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            transform={`rotate(${angle} 36 36)`}
          />
        ))}
        <Line
          x1={36}
          y1={39}
          x2={46}
          y2={25}
          stroke={colors.warning}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Circle cx={36} cy={39} r={4.5} fill={colors.warning} />
      </Svg>
    </View>
  );
}
