import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useDeviceServices } from '../../services/deviceServices';
import { getCurrentTime } from '../../store/clockStore';
import { type LocalDate, type LocalTime, toLocalDate } from '../../utils/dates';
import { Button, Column, type FieldProps, PickerField, Row, Sheet } from '../ui';

const DEFAULT_TIME: LocalTime = '18:00';

export interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  value: LocalDate | LocalTime | null | undefined;
  placeholder?: string;
  disabled?: boolean;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
}

/** Returns the value that the picker opens on, within the field's date range. */
function getInitialValue({ mode, value, minimumDate, maximumDate }: DateTimeFieldProps): string {
  if (mode === 'time') return value || DEFAULT_TIME;
  const date = value || toLocalDate(getCurrentTime());
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** A field that opens the system's date or time picker. Its values carry no time zone. */
export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { mode, value, minimumDate, maximumDate, onChange, onClear, style, ...fieldProps } = props;
  const { label } = props;
  const { t } = useTranslation('ui');
  const { formatDate, formatTime } = useFormatters();
  const { presentation, Picker } = useDeviceServices().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState('');

  function openPicker(): void {
    setDraftValue(getInitialValue(props));
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function confirmValue(confirmedValue: string): void {
    closePicker();
    onChange(confirmedValue);
  }

  function formatValue(dateOrTime: string): string {
    return mode === 'date' ? formatDate(dateOrTime, 'withYear') : formatTime(dateOrTime);
  }

  const pickerProps = {
    mode,
    label,
    minimumDate,
    maximumDate,
    value: draftValue,
    onDismiss: closePicker,
  };

  return (
    <Column style={style}>
      <PickerField
        {...fieldProps}
        value={value ? formatValue(value) : undefined}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
      />
      {onClear && Boolean(value) && (
        <Row>
          <Button
            variant="link"
            label={t('clear')}
            aria-label={t('clearField', { label })}
            onPress={onClear}
          />
        </Row>
      )}
      {presentation === 'dialog' && isOpen && <Picker {...pickerProps} onChange={confirmValue} />}
      {presentation === 'inline' && (
        <Sheet
          visible={isOpen}
          onClose={closePicker}
          title={label}
          footer={<Button label={t('done')} onPress={() => confirmValue(draftValue)} />}
        >
          <Picker {...pickerProps} onChange={setDraftValue} />
        </Sheet>
      )}
    </Column>
  );
}
