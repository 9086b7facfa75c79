import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, MAX_FONT_SCALE, radius, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { describeBars, type Bar } from './BarChart';

interface HorizontalBarsProps {
  /** Starts the spoken summary, which then lists every bar. */
  title: string;
  bars: readonly Bar[];
  color?: ColorName;
}

const CHARACTER_WIDTH = 9;

export function HorizontalBars({ title, bars, color = 'primary' }: HorizontalBarsProps) {
  const maxValue = Math.max(Number.MIN_VALUE, ...bars.map((bar) => bar.value));
  const isLargeText = useIsLargeText();
  const valueLength = Math.max(0, ...bars.map((bar) => String(bar.valueLabel ?? bar.value).length));
  // Equal value columns give every bar the same scale.
  const valueWidth =
    valueLength * CHARACTER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Column accessible role="img" aria-label={describeBars(title, bars)} gap="sm">
      {bars.map((bar) => (
        <Row key={bar.label} isWrapping={isLargeText} style={styles.row}>
          <Text variant="label" weight="regular" style={isLargeText ? styles.stackedLabel : styles.label}>
            {bar.label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { width: `${(bar.value / maxValue) * 100}%`, backgroundColor: colors[color] },
              ]}
            />
          </View>
          <Text variant="secondary" align="right" isTabular style={{ minWidth: valueWidth }}>
            {bar.valueLabel ?? bar.value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { width: '47%' },
  stackedLabel: { width: '100%' },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: 8, borderRadius: radius.pill },
});
