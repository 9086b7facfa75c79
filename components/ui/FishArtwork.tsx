import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, type ColorName } from '@/constants/theme';

const FIN_PATHS = [
  'M66 20l4-13 5 7 4-12 5 10 5-11 4 11 6-9 3 11 6-6 2 14Z',
  'M113 22c3-12 17-18 32-14 3 8 3 16 0 24Z',
  'M170 37c11-4 20-14 36-18-1 11-3 20-9 28 6 8 8 17 9 28-16-3-25-13-36-18Z',
  'M120 68c3 11 13 16 24 14 3-7 3-13 1-20Z',
  'M64 72c3 10 11 16 21 17 2-6 2-10 0-15Z',
];

interface FishArtworkProps {
  width?: number;
  color?: ColorName;
}

/** Stands in for a catch photo. */
export function FishArtwork({ width = 208, color = 'primary' }: FishArtworkProps) {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 90) / 208} viewBox="0 0 208 90">
        <G fill={colors[color]}>
          {FIN_PATHS.map((path) => (
            <Path key={path} d={path} opacity={0.55} />
          ))}
          <Path d="M1 42C20 25 50 16 84 16c36 0 60 19 88 21v20c-28 1-50 19-88 19-34 0-62-7-81-22l21-4Z" />
        </G>
        <G
          fill="none"
          stroke={colors.background}
          strokeOpacity={0.45}
          strokeWidth={1.5}
          strokeLinecap="round"
        >
          <Path d="M47 27c9 11 9 27-1 39" />
          <Path d="M58 40c34-9 70 5 110 7" />
          <Path d="M60 53c10-3 20 0 27 7-10 4-21 1-27-7Z" />
        </G>
        <Circle cx={26} cy={38} r={3.4} fill={colors.background} />
      </Svg>
    </View>
  );
}
