import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

export const SPOT_PIN_HEIGHT = 42;

/** Its tip is at the bottom centre. */
export function SpotPin() {
  return (
    <Svg aria-hidden width={32} height={SPOT_PIN_HEIGHT} viewBox="0 0 32 42">
      <Path
        d="M16 41C9 31 1.5 24 1.5 15.5a14.5 14.5 0 0 1 29 0C30.5 24 23 31 16 41Z"
        fill={colors.primary}
        stroke={colors.background}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cx={16} cy={15.5} r={5.5} fill={colors.background} />
    </Svg>
  );
}
