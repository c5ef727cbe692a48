import type { ReactNode } from 'react';

import type { Gym } from '../../api/generated';
import { useScheduleWeek } from '../../hooks/useScheduleWeek';
import { Column } from '../ui';
import { DaySchedule } from './DaySchedule';
import { WeekPicker } from './WeekPicker';

interface ReadOnlyScheduleProps {
  gym: Gym;
}

/** A gym's week strip and sessions without booking controls, for use inside a scrolling screen. */
export function ReadOnlySchedule({ gym }: ReadOnlyScheduleProps): ReactNode {
  const week = useScheduleWeek(gym);
  return (
    <Column gap="md">
      <WeekPicker week={week} />
      <DaySchedule readOnly week={week} />
    </Column>
  );
}
