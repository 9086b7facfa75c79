import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value?: string | null;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like a `TextField` and opens a sheet or screen. Its accessible name is "label, value". */
export function PickerField({
  value,
  placeholder,
  icon,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={[fieldProps.label, text].filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} size={22} />}
        <Text color={value ? 'textPrimary' : 'textMuted'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
