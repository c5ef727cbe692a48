import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { Dropdown, type DropdownProps } from './Dropdown';
import type { IconName } from './Icon';

interface PillDropdownProps<Value> extends Omit<DropdownProps<Value>, 'renderTrigger'> {
  icon?: IconName;
  /** Highlights the pill, as when a filter narrows a list. */
  active?: boolean;
}

/** A filter. Its accessible name is "label: selected option". */
export function PillDropdown<Value extends string | number | null>({
  icon,
  active = false,
  align = 'right',
  ...dropdownProps
}: PillDropdownProps<Value>): ReactNode {
  const { label, options, value } = dropdownProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Dropdown
      {...dropdownProps}
      align={align}
      renderTrigger={(openMenu) => (
        <Chip
          role="button"
          label={selectedLabel ?? label}
          aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
          icon={icon}
          trailingIcon="chevron-down"
          selected={active}
          onPress={openMenu}
        />
      )}
    />
  );
}
