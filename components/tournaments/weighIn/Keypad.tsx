import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes } from '@/constants/theme';
import type { KeypadKey } from '@/domain/tournament/keypad';
import type { WeightUnit } from '@/domain/weight';
import { useIsShortScreen } from '@/hooks/tournaments/useIsShortScreen';
import { playHaptic } from '@/services/haptics';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['separator', '0', 'backspace'],
];
const SEPARATOR_KEYS = {
  decimalPounds: { text: '.', label: 'Decimal point' },
  poundsOunces: { text: 'lb', label: 'Pounds' },
};

interface KeypadProps {
  unit: WeightUnit;
  isDisabled: boolean;
  onPress: (key: KeypadKey) => void;
}

export function Keypad({ unit, isDisabled, onPress }: KeypadProps) {
  const isShortScreen = useIsShortScreen();
  const gap = isShortScreen ? 'xs' : 'sm';
  const separator = SEPARATOR_KEYS[unit];
  const labels: Partial<Record<KeypadKey, string>> = { separator: separator.label, backspace: 'Backspace' };

  return (
    <Column role="group" aria-label="Keypad" gap={gap}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={gap}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key]}
              disabled={isDisabled}
              onPress={() => {
                playHaptic('selection');
                onPress(key);
              }}
              style={[styles.key, isShortScreen && styles.shortKey]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={24} color="textPrimary" />
              ) : (
                <Text variant="figure">{key === 'separator' ? separator.text : key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  shortKey: { height: sizes.touchTarget },
});
