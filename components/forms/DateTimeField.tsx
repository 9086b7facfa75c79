import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { formatDate, formatInTimeZone, formatTime } from '@/domain/time';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import type { DateTimePickerProps } from '@/services/adapters/DateTimePicker';

import { PickerDialog } from './PickerDialog';

interface DateTimeFieldProps extends FieldProps, Omit<DateTimePickerProps, 'onDismiss'> {
  label: string;
  isDisabled?: boolean;
}

function formatValue(mode: 'date' | 'time', value: Date, timeZone: string): string {
  if (mode === 'time') return formatTime(value, timeZone);
  const isThisYear = value.getFullYear() === new Date().getFullYear();
  return isThisYear ? formatDate(value, timeZone) : formatInTimeZone(value, timeZone, 'MMM d, yyyy');
}

/** Edits the date or the time of `value` with the platform's picker, and keeps the other part. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, value, timeZone, minimumDate, maximumDate, onChange, ...fieldProps } = props;
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const pickerProps = { mode, value, timeZone, minimumDate, maximumDate, onChange, onDismiss: close };

  return (
    <View style={fieldProps.isFlexible && styles.flexible}>
      <PickerField
        {...fieldProps}
        isFlexible={false}
        value={formatValue(mode, value, timeZone)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen &&
        (Platform.OS === 'android' ? (
          <DateTimePicker {...pickerProps} />
        ) : (
          <PickerDialog title={props.label} onClose={close}>
            <DateTimePicker {...pickerProps} />
          </PickerDialog>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
