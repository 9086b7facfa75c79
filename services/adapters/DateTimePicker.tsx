import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The IANA zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when Android's dialog is cancelled. */
  onDismiss: () => void;
}

/** A dialog that opens on mount on Android, and an inline control on iOS. */
export function DeviceDateTimePicker({ timeZone, onChange, ...props }: DateTimePickerProps) {
  const iosDisplay = props.mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      {...props}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      themeVariant="dark"
      timeZoneName={timeZone}
      onValueChange={(_event, value) => {
        onChange(value);
      }}
    />
  );
}
