import type {
  DateTimePickerProps,
  DateTimePickerService,
} from '@matspot/mobile/src/services/dateTimePicker';
import { radius, spacing, useTheme } from '@matspot/mobile/src/theme';
import type { ReactNode } from 'react';

function BrowserPicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        padding: spacing.lg,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radius.control,
        background: colors.background,
        color: colors.text,
        font: '22px system-ui',
      }}
    />
  );
}

export const previewDateTimePicker: DateTimePickerService = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
