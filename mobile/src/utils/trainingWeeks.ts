import type { Progress } from '../api/generated';
import { addDaysToDate, getWeekStartDate, type LocalDate } from './dates';

interface TrainingWeek {
  startDate: LocalDate;
  /** Classes per day from Monday. The current week ends at current_date. */
  dailyCounts: number[];
}

/** Returns the last weekCount weeks, oldest first, ending with the current week. */
export function listTrainingWeeks(
  { current_date, recent_days }: Pick<Progress, 'current_date' | 'recent_days'>,
  weekCount: number,
): TrainingWeek[] {
  const countsByDate = new Map(recent_days.map((day) => [day.date, day.attendance_count]));
  const firstDate = addDaysToDate(getWeekStartDate(current_date), -7 * (weekCount - 1));
  return Array.from({ length: weekCount }, (_week, weekIndex) => {
    const startDate = addDaysToDate(firstDate, 7 * weekIndex);
    const dates = Array.from({ length: 7 }, (_day, dayIndex) => addDaysToDate(startDate, dayIndex));
    const dailyCounts = dates
      .filter((date) => date <= current_date)
      .map((date) => countsByDate.get(date) ?? 0);
    return { startDate, dailyCounts };
  });
}

export function countAttendedSessions(weeks: TrainingWeek[]): number {
  return weeks.flatMap((week) => week.dailyCounts).reduce((total, count) => total + count, 0);
}
