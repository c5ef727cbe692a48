import { format } from 'date-fns/format';

import type { Language } from '../api/generated';
import {
  addDaysToDate,
  countDaysFromToday,
  getLocalDate,
  getLocalTime,
  parseLocalDate,
  toDeviceTimestamp,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '../utils/dates';
import { DATE_LOCALES, DATE_PATTERNS, type DateStyle, type WeekdayStyle } from './datePatterns';
import { i18n, resources } from './i18n';

const REFERENCE_MONDAY: LocalDate = '2024-01-01';

interface FormatOptions {
  language: Language;
  uses24HourClock: boolean;
}

export type Formatters = ReturnType<typeof createDateFormatters> &
  ReturnType<typeof createValueFormatters>;

export function createFormatters(options: FormatOptions): Formatters {
  return { ...createDateFormatters(options), ...createValueFormatters(options) };
}

function createDateFormatters({ language, uses24HourClock }: FormatOptions) {
  const t = i18n.getFixedT(language, 'common');

  /** "18:00" or "6:00 PM". It builds no Date, which would shift a time in the device's DST gap. */
  function formatTime(value: Timestamp | LocalTime): string {
    const time = value.includes('T') ? getLocalTime(value) : value;
    if (uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
  }

  /** "18:00–19:15" */
  function formatTimeRange(start: Timestamp | LocalTime, end: Timestamp | LocalTime): string {
    return `${formatTime(start)}–${formatTime(end)}`;
  }

  function formatDate(date: Timestamp | LocalDate, style: DateStyle = 'medium'): string {
    const pattern = DATE_PATTERNS[style][language];
    return format(parseLocalDate(date), pattern, { locale: DATE_LOCALES[language] });
  }

  /** "12 January", "11–17 January" or "28 Dec – 3 Jan" */
  function formatDateRange(start: Timestamp | LocalDate, end: Timestamp | LocalDate): string {
    if (getLocalDate(start) === getLocalDate(end)) return formatDate(end, 'dayAndMonth');
    const isSameMonth = formatDate(start, 'monthAndYear') === formatDate(end, 'monthAndYear');
    return isSameMonth
      ? `${formatDate(start, 'rangeStartDay')}–${formatDate(end, 'dayAndMonth')}`
      : `${formatDate(start, 'short')} – ${formatDate(end, 'short')}`;
  }

  /** Returns the name of weekday, where 1 is Monday. */
  function formatWeekday(weekday: number, style: WeekdayStyle = 'weekday'): string {
    return formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), style);
  }

  /** "Today", "Tomorrow" or "Yesterday" at the timestamp's own offset, or else the date. */
  function formatRelativeDay(timestamp: Timestamp, currentTime: Date, style?: DateStyle): string {
    const dayCount = countDaysFromToday(timestamp, currentTime);
    if (dayCount === 0) return t('dates.today');
    if (dayCount === 1) return t('dates.tomorrow');
    if (dayCount === -1) return t('dates.yesterday');
    return formatDate(timestamp, style);
  }

  /** "15:42", "Yesterday 15:42" or "9 Jan 15:42", in the device's zone. */
  function formatRecentTime(instant: Timestamp | number, currentTime: Date): string {
    const timestamp = toDeviceTimestamp(instant);
    if (countDaysFromToday(timestamp, currentTime) === 0) return formatTime(timestamp);
    return `${formatRelativeDay(timestamp, currentTime, 'short')} ${formatTime(timestamp)}`;
  }

  return {
    formatTime,
    formatTimeRange,
    formatDate,
    formatDateRange,
    formatWeekday,
    formatRelativeDay,
    formatRecentTime,
  };
}

function createValueFormatters({ language }: FormatOptions) {
  const t = i18n.getFixedT(language, 'common');
  const disciplineNames = new Map(Object.entries(resources[language].common.disciplines));

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return value.toLocaleString(language, { maximumFractionDigits });
  }

  /** "78%" for a ratio of 0.78 */
  function formatPercent(ratio: number): string {
    return ratio.toLocaleString(language, { style: 'percent' });
  }

  /** "3.2 km" below 10 km, and "27 km" above */
  function formatDistance(distanceKm: number): string {
    return t('units.kilometers', { distance: formatNumber(distanceKm, distanceKm < 10 ? 1 : 0) });
  }

  /** "75 min" */
  function formatMinutes(minutes: number): string {
    return t('units.minutes', { minutes });
  }

  /** "40 min", "2 h" or "1 h 40 min" */
  function formatDuration(totalMinutes: number): string {
    const hours = formatNumber(Math.floor(totalMinutes / 60));
    const minutes = totalMinutes % 60;
    if (totalMinutes < 60) return formatMinutes(minutes);
    if (minutes === 0) return t('units.hours', { hours });
    return t('units.hoursAndMinutes', { hours, minutes });
  }

  /** Translates a built-in discipline and returns a gym's own discipline unchanged. */
  function formatDiscipline(discipline: string): string {
    return disciplineNames.get(discipline) ?? discipline;
  }

  return {
    formatNumber,
    formatPercent,
    formatDistance,
    formatMinutes,
    formatDuration,
    formatDiscipline,
  };
}
