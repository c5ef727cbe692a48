import { usePrefetchQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Gym, Schedule } from '../api/generated';
import { getWeekQueryOptions, useWeekSchedule } from '../api/sessions';
import { useProfileId } from '../store/accountStore';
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

/** Holds the selected date, which returns to today on each new day, and loads its week. */
export function useScheduleWeek(gym: Gym): ScheduleWeek {
  const today = getDateAtOffset(useCurrentTime(), gym.utc_offset_min);
  const [selection, setSelection] = useState<{ date: LocalDate; selectedOn: LocalDate }>();
  const selectedDate = selection?.selectedOn === today ? selection.date : today;
  const startDate = getWeekStartDate(selectedDate);

  const query = useWeekSchedule(gym.id, startDate);
  usePrefetchQuery(getWeekQueryOptions(useProfileId(), gym.id, addDaysToDate(startDate, 7)));

  const selectDate = (date: LocalDate) => setSelection({ date, selectedOn: today });
  return { today, startDate, selectedDate, selectDate, query };
}
