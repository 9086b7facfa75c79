import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, type ColorName } from '@/constants/theme';

export interface Bar {
  label: string;
  value: number;
  /** Replaces the printed value, such as "3.1 lb". */
  valueLabel?: string;
  /** Replaces an abbreviated label in the spoken summary. */
  spokenLabel?: string;
  /** By default the tallest bars are highlighted. */
  isHighlighted?: boolean;
}

interface BarChartProps {
  /** Starts the spoken summary, which then lists every bar. */
  title: string;
  bars: readonly Bar[];
  color?: ColorName;
  height?: number;
}

const MIN_BAR_HEIGHT = 2;

export function describeBars(title: string, bars: readonly Bar[]): string {
  return `${title}: ${bars.map((bar) => `${bar.spokenLabel ?? bar.label} ${bar.valueLabel ?? bar.value}`).join(', ')}`;
}

export function BarChart({ title, bars, color = 'primary', height = 76 }: BarChartProps) {
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  return (
    <Row accessible role="img" aria-label={describeBars(title, bars)} gap="none" align="flex-end">
      {bars.map((bar, index) => {
        const hasValue = bar.value > 0;
        const isHighlighted = bar.isHighlighted ?? (hasValue && bar.value === maxValue);
        const barHeight = Math.max(MIN_BAR_HEIGHT, hasValue ? (bar.value / maxValue) * height : 0);
        return (
          <Column key={index} gap="xs" align="center" isFlexible>
            <Text
              variant="caption"
              weight="semibold"
              color={isHighlighted ? color : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
              isTabular
              style={styles.label}
            >
              {hasValue ? (bar.valueLabel ?? bar.value) : ''}
            </Text>
            <View
              style={[
                styles.bar,
                { height: barHeight, backgroundColor: colors[isHighlighted ? color : 'track'] },
              ]}
            />
            <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
              {bar.label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '78%', maxWidth: 48, borderRadius: radius.bar },
  // Wider than its column, so that a long label borrows its neighbours' margins instead of wrapping.
  label: { width: 80, textAlign: 'center', letterSpacing: -0.3 },
});
