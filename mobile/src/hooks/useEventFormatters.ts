import { useTranslation } from 'react-i18next';

import type { Event } from '../api/generated';
import { getEventAvailableCount, isMultiDay } from '../utils/events';
import { joinDetails } from '../utils/joinDetails';
import { useFormatters } from './useFormatters';
import { useSessionFormatters } from './useSessionFormatters';

interface EventFormatters {
  /** "Sun 11:00", or "23–24 January" for an event of several days */
  formatEventTime: (event: Event) => string;
  /** "6 of 30 free" or "No limit" */
  formatCapacity: (event: Event) => string;
  /** "23 going" */
  formatSignupCount: (event: Event) => string;
  /** "6 of 30 free" or "No limit · 23 going" */
  formatAvailability: (event: Event) => string;
}

export function useEventFormatters(): EventFormatters {
  const { t } = useTranslation('events');
  const { formatDate, formatDateRange, formatNumber } = useFormatters();
  const { formatStartTime } = useSessionFormatters();

  function formatEventTime(event: Event): string {
    return isMultiDay(event)
      ? formatDateRange(event.starts_at, event.ends_at)
      : `${formatDate(event.starts_at, 'weekdayShort')} ${formatStartTime(event)}`;
  }

  function formatCapacity(event: Event): string {
    const availableCount = getEventAvailableCount(event);
    if (event.capacity === undefined || availableCount === undefined) return t('spots.unlimited');
    return t('spots.free', {
      availableCount: formatNumber(availableCount),
      capacity: formatNumber(event.capacity),
    });
  }

  function formatSignupCount(event: Event): string {
    return t('spots.going', { count: event.signup_count });
  }

  function formatAvailability(event: Event): string {
    return joinDetails(
      formatCapacity(event),
      event.capacity === undefined && formatSignupCount(event),
    );
  }

  return { formatEventTime, formatCapacity, formatSignupCount, formatAvailability };
}
