import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, type ColorName } from '@/constants/theme';

import { describeBars, type Bar } from './BarChart';

interface HorizontalBarsProps {
  /** Starts the spoken summary, which then lists every bar. */
  title: string;
  bars: readonly Bar[];
  color?: ColorName;
}

export function HorizontalBars({ title, bars, color = 'primary' }: HorizontalBarsProps) {
  const maxValue = Math.max(Number.MIN_VALUE, ...bars.map((bar) => bar.value));
  const valueWidth = 9 * Math.max(0, ...bars.map((bar) => String(bar.valueLabel ?? bar.value).length));
  return (
    <Column accessible role="img" aria-label={describeBars(title, bars)} gap="sm">
      {bars.map((bar) => (
        <Row key={bar.label}>
          <Text variant="label" weight="regular" style={styles.label}>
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
  label: { width: '47%' },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: 8, borderRadius: radius.pill },
});
