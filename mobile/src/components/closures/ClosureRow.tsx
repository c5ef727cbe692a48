import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GymClosure } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { countDaysBetween, type LocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { isDateInClosure } from '../../utils/schedule';
import { DateTile, IconButton, ListRow, Text } from '../ui';

interface ClosureRowProps {
  closure: GymClosure;
  /** The current date at the gym. */
  today: LocalDate;
  onDelete: () => void;
}

export function ClosureRow({ closure, today, onDelete }: ClosureRowProps): ReactNode {
  const { t } = useTranslation('closures');
  const { formatDateRange } = useFormatters();
  const { first_date: firstDate, last_date: lastDate, reason } = closure;
  const isCurrent = isDateInClosure(today, closure);

  return (
    <ListRow
      title={reason}
      subtitle={joinDetails(
        formatDateRange(firstDate, lastDate),
        t('list.dayCount', { count: countDaysBetween(firstDate, lastDate) + 1 }),
      )}
      leading={<DateTile date={firstDate} tone={isCurrent ? 'warning' : 'indigo'} />}
      inlineActions
      actions={
        <IconButton
          icon="trash-outline"
          color="danger"
          size={22}
          label={t('delete.action', { reason })}
          onPress={onDelete}
        />
      }
    >
      {isCurrent && (
        <Text variant="captionStrong" color="warning">
          {t('list.current')}
        </Text>
      )}
    </ListRow>
  );
}
