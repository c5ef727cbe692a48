import { useTranslation } from 'react-i18next';

import type { GymClosure } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalDate } from '../../utils/dates';
import { Banner } from '../ui';

interface ClosureBannerProps {
  closures: GymClosure[];
  date: LocalDate;
}

/** Shows the dates and the reason of the closure that includes date, if any. */
export function ClosureBanner({ closures, date }: ClosureBannerProps) {
  const { t } = useTranslation('closures');
  const { formatDateRange } = useFormatters();
  const closure = closures.find(
    ({ first_date, last_date }) => first_date <= date && date <= last_date,
  );
  if (!closure) return null;

  const dates = formatDateRange(closure.first_date, closure.last_date);
  return (
    <Banner tone="warning" icon="moon" message={t('banner', { dates, reason: closure.reason })} />
  );
}
