import type { ComponentType } from 'react';

import type { LocalDate, LocalTime } from '../utils/dates';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (value: LocalDate | LocalTime) => void;
  /** Called when the user cancels a dialog. */
  onDismiss: () => void;
}

export interface DateTimePickerService {
  /**
   * A `dialog` opens when Picker mounts and reports one confirmed value. An `inline` Picker is a
   * view that reports every change.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
