import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** An RFC 3339 time with its UTC offset, such as 2027-03-30T18:00:00+02:00. */
export type Timestamp = string;
/** A calendar date, such as 2027-03-30. */
export type LocalDate = string;
/** A 24-hour wall-clock time, such as 18:00. */
export type LocalTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the wall-clock date of timestamp as sent, without time zone conversion. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the wall-clock time of timestamp as sent, without time zone conversion. */
export function getLocalTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

export function getUtcOffsetMinutes(timestamp: Timestamp): number {
  const wallClockMs = Date.parse(timestamp.replace(/[+-]\d\d:\d\d$/, 'Z'));
  return (wallClockMs - Date.parse(timestamp)) / MINUTE_MS;
}

/** Returns the calendar date at instant in a zone that is utcOffsetMinutes ahead of UTC. */
export function getDateAtOffset(instant: Date, utcOffsetMinutes: number): LocalDate {
  return getLocalDate(new Date(instant.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString());
}

/** Reports whether the device's UTC offset at timestamp differs from the timestamp's own. */
export function differsFromDeviceOffset(timestamp: Timestamp): boolean {
  return getUtcOffsetMinutes(timestamp) !== -new Date(timestamp).getTimezoneOffset();
}

/** Returns instant with the device's offset, for times that belong to no gym (created_at). */
export function toDeviceTimestamp(instant: Date | Timestamp | number): Timestamp {
  return formatISO(new Date(instant));
}

/** Returns the start of the given calendar date in the device's zone, for date-fns and pickers. */
export function parseLocalDate(date: LocalDate | Timestamp): Date {
  return parseISO(getLocalDate(date));
}

/** Returns the calendar date of date in the device's zone. It is the inverse of parseLocalDate. */
export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns the calendar days from startDate to endDate, negative when endDate is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns the calendar days from today to timestamp, both taken at the timestamp's offset. */
export function countDaysFromToday(timestamp: Timestamp, currentTime: Date): number {
  const today = getDateAtOffset(currentTime, getUtcOffsetMinutes(timestamp));
  return countDaysBetween(today, getLocalDate(timestamp));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: LocalDate | Timestamp): number {
  return getISODay(parseLocalDate(date));
}

/** Returns the Monday of the week that contains date. */
export function getWeekStartDate(date: LocalDate): LocalDate {
  return addDaysToDate(date, 1 - getWeekday(date));
}
