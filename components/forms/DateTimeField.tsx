import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { formatDate, formatInTimeZone, formatTime } from '@/domain/time';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import type { DateTimePickerProps } from '@/services/adapters/DateTimePicker';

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
      {Platform.OS === 'android' ? (
        isOpen && <DateTimePicker {...pickerProps} />
      ) : (
        <Sheet
          isOpen={isOpen}
          onClose={close}
          title={props.label}
          footer={<Button label="Done" onPress={close} />}
        >
          <View style={styles.picker}>
            <DateTimePicker {...pickerProps} />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  picker: { alignItems: 'center' },
});
