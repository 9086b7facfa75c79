import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, sizes, spacing, typography } from '@/constants/theme';

import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A unit such as "lb", or a control. */
  suffix?: ReactNode;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isFlexible,
  icon,
  suffix,
  isDisabled,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={22} />}
        <TextInput
          aria-label={label}
          aria-disabled={isDisabled}
          readOnly={isDisabled}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {typeof suffix === 'string' ? <Text variant="secondary">{suffix}</Text> : suffix}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  disabled: { opacity: 0.55 },
});
