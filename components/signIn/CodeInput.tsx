import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/accountForms';

interface CodeInputProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One cell per digit, under a single invisible input that keeps paste, autofill and screen readers working. */
export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;

  return (
    <Field label="Or type the 8-digit code" error={error}>
      <View>
        <Row aria-hidden gap="xs">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === SIGN_IN_CODE_LENGTH / 2 && styles.secondHalf,
                index === activeIndex && styles.active,
                error !== undefined && styles.invalid,
              ]}
            >
              <Text variant="figure">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="8-digit code"
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          caretHidden
          onChangeText={(text) => onChange(normalizeSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  secondHalf: { marginLeft: spacing.sm },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view at or below 1% opacity.
  input: { opacity: 0.02, color: colors.surface },
});
