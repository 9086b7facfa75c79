import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { playHaptic } from '@/services/haptics';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

/** An integer with "Decrease {label}" and "Increase {label}" buttons. */
export function Stepper({ label, description, value, min, max, onChange, isDisabled = false }: StepperProps) {
  const isLargeText = useIsLargeText();
  const changeBy = (step: number) => {
    playHaptic('selection');
    onChange(value + step);
  };
  return (
    <Row isWrapping={isLargeText}>
      <Column gap="none" isFlexible style={isLargeText && styles.fullWidth}>
        <Text weight="semibold">{label}</Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </Column>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeBy(-1)}
      />
      <Text aria-live="polite" variant="figure" align="center" isTabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { minWidth: '100%' },
  value: { minWidth: 32 },
});
