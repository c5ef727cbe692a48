import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { parseLocalDate, toLocalDate } from '../../utils/dates';
import type { DateTimePickerProps, DateTimePickerService } from '../dateTimePicker';

/** No time zone changes its offset on this date, so every wall-clock time exists on it. */
const TIME_REFERENCE_DATE = '2024-01-15';

function getPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: mode === 'date' ? parseLocalDate(value) : parseISO(`${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate ? parseLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseLocalDate(maximumDate) : undefined,
  };
}

function reportChange({ mode, onChange }: DateTimePickerProps, date: Date): void {
  onChange(mode === 'date' ? toLocalDate(date) : format(date, 'HH:mm'));
}

/** Opens the dialog once: opening it on every render would reset the user's selection. */
function AndroidPickerDialog(props: DateTimePickerProps): ReactNode {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange: (_event, date) => reportChange(props, date),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      aria-label={props.label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={colors.primary}
      onValueChange={(_event, date) => reportChange(props, date)}
      style={styles.inlinePicker}
    />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});

export const nativeDateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPickerDialog }
    : { presentation: 'inline', Picker: IosInlinePicker };
