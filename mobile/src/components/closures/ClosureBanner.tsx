import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GymClosure } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';

export function ClosureBanner({ closure }: { closure: GymClosure }): ReactNode {
  const { t } = useTranslation('closures');
  const { formatDateRange } = useFormatters();
  const dates = formatDateRange(closure.first_date, closure.last_date);
  return (
    <Banner tone="warning" icon="moon" message={t('banner', { dates, reason: closure.reason })} />
  );
}
