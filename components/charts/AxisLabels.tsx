import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

export interface AxisLabel {
  /** From 0 at the left edge to 1 at the right. */
  position: number;
  text: string;
}

const LABEL_WIDTH = 56;

function getPlacement(position: number) {
  if (position <= 0) return { left: 0, textAlign: 'left' } as const;
  if (position >= 1) return { right: 0, textAlign: 'right' } as const;
  return { left: `${position * 100}%`, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' } as const;
}

/** The horizontal axis of a chart. Labels at the edges align inwards. */
export function AxisLabels({
  labels,
  isEmphasized,
}: {
  labels: readonly AxisLabel[];
  isEmphasized?: boolean;
}) {
  return (
    <View style={styles.axis}>
      {labels.map(({ position, text }) => (
        <Text
          key={position}
          variant="caption"
          {...(isEmphasized && { color: 'textPrimary', weight: 'semibold' })}
          maxFontSizeMultiplier={1.2}
          style={[styles.label, getPlacement(position)]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 20 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
