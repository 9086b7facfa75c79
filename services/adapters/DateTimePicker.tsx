import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The IANA zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when Android's dialog closes, with or without a value. */
  onDismiss: () => void;
}

function InlinePicker({ timeZone, onChange, ...props }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.primary}
      timeZoneName={timeZone}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

// Opens once, on mount: the library's component resets the user's selection on every render.
function DialogPicker({ timeZone, onChange, ...props }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...props,
      timeZoneName: timeZone,
      onValueChange: (_event, value) => {
        props.onDismiss();
        onChange(value);
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
