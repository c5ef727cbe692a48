import { usePrefetchQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Gym, Schedule } from '../api/generated';
import { getWeekQueryOptions, useWeekSchedule } from '../api/sessions';
import { useProfileId } from '../store/authStore';
import { addDaysToDate, getDateAtOffset, getWeekStartDate, type LocalDate } from '../utils/dates';
import { useCurrentTime } from './useCurrentTime';

export interface ScheduleWeek {
  /** The current date at the gym. */
  today: LocalDate;
  startDate: LocalDate;
  selectedDate: LocalDate;
  selectDate: (date: LocalDate) => void;
  query: UseQueryResult<Schedule>;
}

/** Holds the selected date, which follows today until the user picks another, and loads its week. */
export function useScheduleWeek(gym: Gym): ScheduleWeek {
  const today = getDateAtOffset(useCurrentTime(), gym.utc_offset_min);
  const [pickedDate, setPickedDate] = useState<LocalDate>();
  const selectedDate = pickedDate ?? today;
  const startDate = getWeekStartDate(selectedDate);

  const query = useWeekSchedule(gym.id, startDate);
  usePrefetchQuery(getWeekQueryOptions(useProfileId(), gym.id, addDaysToDate(startDate, 7)));

  const selectDate = (date: LocalDate) => setPickedDate(date === today ? undefined : date);
  return { today, startDate, selectedDate, selectDate, query };
}
