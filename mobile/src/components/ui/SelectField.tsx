import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Dropdown, type DropdownProps } from './Dropdown';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerField';

export interface SelectFieldProps<Value>
  extends FieldProps, Pick<DropdownProps<Value>, 'options' | 'value' | 'onChange' | 'actions'> {
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string | number | null>({
  label,
  error,
  hint,
  style,
  placeholder,
  disabled,
  ...dropdownProps
}: SelectFieldProps<Value>): ReactNode {
  const selectedOption = dropdownProps.options.find(({ value }) => value === dropdownProps.value);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Dropdown
        {...dropdownProps}
        label={label}
        renderTrigger={(openMenu) => (
          <PickerBox
            label={label}
            error={error}
            value={selectedOption?.label}
            placeholder={placeholder}
            disabled={disabled}
            onPress={openMenu}
            style={styles.trigger}
          />
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1 },
});
