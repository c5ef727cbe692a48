import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

interface FormDateTimeFieldProps<Input extends FieldValues, Output> extends Omit<
  DateTimeFieldProps,
  'value' | 'error' | 'onChange' | 'onClear'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Adds a button that sets the field to null. */
  isClearable?: boolean;
}

/** A DateTimeField bound to the field called name. */
export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  ...fieldProps
}: FormDateTimeFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
    />
  );
}
