import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { SelectField, TextField } from '../ui';

const COMMON_DURATIONS_MIN = [30, 45, 60, 75, 90, 120];

interface DurationFieldProps {
  /** The duration in minutes, as text. */
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

/** A menu of common durations that becomes a text field for any other one. */
export function DurationField({ value, onChange, error }: DurationFieldProps): ReactNode {
  const { t } = useTranslation('templates');
  const { formatMinutes } = useFormatters();
  const [isCustom, setIsCustom] = useState(!COMMON_DURATIONS_MIN.includes(Number(value)));

  if (isCustom) {
    return (
      <TextField
        label={t('fields.durationMinutes')}
        value={value}
        error={error}
        onChangeText={onChange}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
    );
  }
  return (
    <SelectField
      label={t('fields.duration')}
      value={value}
      error={error}
      onChange={onChange}
      options={COMMON_DURATIONS_MIN.map((minutes) => ({
        value: String(minutes),
        label: formatMinutes(minutes),
      }))}
      actions={[{ label: t('fields.otherDuration'), onPress: () => setIsCustom(true) }]}
    />
  );
}
