import { StyleSheet, View } from 'react-native';

import { colors, radius, MAX_PINNED_FONT_SCALE } from '@/constants/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface StepProgressProps {
  steps: readonly string[];
  currentIndex: number;
}

export function StepProgress({ steps, currentIndex }: StepProgressProps) {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex] ?? ''}`}
      align="flex-start"
    >
      {steps.map((step, index) => (
        <Column key={step} gap="sm" isFlexible>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            {...(index === currentIndex && { color: 'textPrimary', weight: 'semibold' })}
          >
            {step}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  reached: { backgroundColor: colors.primary },
});
