import { useState, type ReactNode } from 'react';

import { ListRow, RadioRow, RowGroup, Sheet, type DropdownOption } from '../ui';

interface OptionRowProps<Value> {
  title: string;
  leading: ReactNode;
  options: readonly DropdownOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet of all options. */
export function OptionRow<Value extends string>({
  title,
  leading,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(optionValue: Value): void {
    setIsOpen(false);
    onChange(optionValue);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              selected={option.value === value}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
