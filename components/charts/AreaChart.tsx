import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, type ColorName } from '@/constants/theme';

import { AxisLabels } from './AxisLabels';

interface ChartPoint {
  x: number;
  y: number;
}

interface AreaChartProps {
  /** Spoken in place of the drawing. */
  summary: string;
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
  /** The range of `x` to draw; by default that of the points. */
  domain?: readonly [number, number];
  /** The least range of `y` that fills the height, so that noise does not look like a trend. */
  minSpan?: number;
  marker?: ChartPoint;
  ticks?: readonly { x: number; text: string }[];
  color?: ColorName;
  height?: number;
}

const VERTICAL_PADDING = 7;

function getExtent(values: number[], minSpan = 0): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

type Range = readonly [number, number];

/** Maps `domain` onto `range`. A domain without width maps to the middle. */
function createLinearScale([domainStart, domainEnd]: Range, [rangeStart, rangeEnd]: Range) {
  return (value: number) => {
    const ratio = domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + ratio * (rangeEnd - rangeStart);
  };
}

export function AreaChart({
  summary,
  points,
  domain,
  minSpan,
  marker,
  ticks,
  color = 'primary',
  height = 64,
}: AreaChartProps) {
  const [width, setWidth] = useState(0);
  const gradientId = useId();
  const getPosition = createLinearScale(domain ?? getExtent(points.map((point) => point.x)), [0, 1]);
  const getY = createLinearScale(
    getExtent(
      points.map((point) => point.y),
      minSpan,
    ),
    [height - VERTICAL_PADDING, VERTICAL_PADDING],
  );
  const coordinates = points.map((point): [number, number] => [getPosition(point.x) * width, getY(point.y)]);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={
            area()
              .y0(height)
              .y1(([, y]) => y)
              .curve(curveMonotoneX)(coordinates) ?? ''
          }
          fill={`url(#${gradientId})`}
        />
        <Path
          d={line().curve(curveMonotoneX)(coordinates) ?? ''}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
        />
        {marker && (
          <Circle cx={getPosition(marker.x) * width} cy={getY(marker.y)} r={5} fill={colors.textPrimary} />
        )}
      </Svg>
      {ticks && <AxisLabels labels={ticks.map(({ x, text }) => ({ position: getPosition(x), text }))} />}
    </View>
  );
}
