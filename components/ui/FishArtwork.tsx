import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, type ColorName } from '@/constants/theme';

import { getFishShape } from './fishShapes';

interface FishArtworkProps {
  /** Selects the closest body shape; a bass by default. */
  species?: string;
  width?: number;
  color?: ColorName;
}

/** Shown for a catch without a photo. */
export function FishArtwork({ species, width = 208, color = 'primary' }: FishArtworkProps) {
  const { body, fins, lines, spots, eye } = getFishShape(species);
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 90) / 208} viewBox="0 0 208 90">
        <Path d={fins} fill={colors[color]} opacity={0.55} />
        <Path d={body} fill={colors[color]} />
        <G fill="none" stroke={colors.background} strokeOpacity={0.45} strokeLinecap="round">
          <Path d={lines} strokeWidth={1.5} />
          {spots !== undefined && <Path d={spots} strokeWidth={3.5} />}
        </G>
        <Circle {...eye} r={3.2} fill={colors.background} />
      </Svg>
    </View>
  );
}
