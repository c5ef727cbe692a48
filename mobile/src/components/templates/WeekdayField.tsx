import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { toggleItem } from '../../utils/toggleItem';
import { Chip, CIRCLE_CHIP_PADDING, Field, WeekdayRow } from '../ui';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayFieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error: string | undefined;
  isMultiple: boolean;
}

export function WeekdayField({ value, onChange, error, isMultiple }: WeekdayFieldProps): ReactNode {
  const { t } = useTranslation('templates');
  const { formatWeekday } = useFormatters();
  const label = isMultiple ? t('fields.weekdays') : t('fields.weekday');

  return (
    <Field label={label} error={error && t('fields.weekdayRequired')}>
      <WeekdayRow
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        childPadding={CIRCLE_CHIP_PADDING}
      >
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            shape="circle"
            role={isMultiple ? 'checkbox' : 'radio'}
            label={formatWeekday(weekday, 'weekdayNarrow')}
            aria-label={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => onChange(isMultiple ? toggleItem(value, weekday).sort() : [weekday])}
          />
        ))}
      </WeekdayRow>
    </Field>
  );
}
