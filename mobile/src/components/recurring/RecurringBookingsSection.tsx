import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecurringBooking } from '../../api/generated';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getDisciplineTone } from '../../theme';
import { RowGroup, SectionHeader } from '../ui';
import { RecurringBookingRow } from './RecurringBookingRow';

interface RecurringBookingsSectionProps {
  recurringBookings: RecurringBooking[];
}

export function RecurringBookingsSection({
  recurringBookings,
}: RecurringBookingsSectionProps): ReactNode {
  const { t } = useTranslation('recurring');
  const { formatSessionName } = useSessionFormatters();
  return (
    <>
      <SectionHeader variant="overline" title={t('listTitle')} />
      <RowGroup>
        {recurringBookings.map((recurringBooking) => (
          <RecurringBookingRow
            key={recurringBooking.id}
            templateId={recurringBooking.template_id}
            title={formatSessionName(recurringBooking)}
            weekday={recurringBooking.weekday}
            startTime={recurringBooking.start_time}
            tone={getDisciplineTone(recurringBooking.discipline)}
          />
        ))}
      </RowGroup>
      <SectionHeader variant="overline" title={t('datesTitle')} />
    </>
  );
}
