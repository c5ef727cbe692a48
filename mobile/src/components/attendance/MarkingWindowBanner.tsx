import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CachedRoster } from '../../api/attendance';
import { useFormatters } from '../../hooks/useFormatters';
import type { MarkingState } from '../../utils/teachingSessions';
import { Banner } from '../ui';

interface MarkingWindowBannerProps {
  roster: CachedRoster;
  state: Exclude<MarkingState, 'open'>;
}

/** Explains why the roster is read-only. */
export function MarkingWindowBanner({ roster, state }: MarkingWindowBannerProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDate, formatTime } = useFormatters();
  if (state === 'cancelled') return <Banner tone="warning" message={t('window.cancelled')} />;

  const boundary = state === 'closed' ? roster.marking_closes_at : roster.marking_opens_at;
  return (
    <Banner
      tone="neutral"
      icon={state === 'closed' ? 'lock-closed' : 'time'}
      message={t(`window.${state}`, { date: formatDate(boundary), time: formatTime(boundary) })}
    />
  );
}
