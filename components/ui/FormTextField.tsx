import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  /** The path of a string value. Numbers stay text until the form's schema parses them. */
  name: FieldPath<Input>;
}

/** A `TextField` bound to react-hook-form. */
export function FormTextField<Input extends FieldValues, Output = Input>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={typeof value === 'string' ? value : ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}
