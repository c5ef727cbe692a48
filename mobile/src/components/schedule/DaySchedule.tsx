import type { ReactNode } from 'react';

import type { ScheduleWeek } from '../../hooks/useScheduleWeek';
import {
  filterSessionsByDate,
  filterSessionsByDiscipline,
  findClosure,
} from '../../utils/schedule';
import { ClosureBanner } from '../closures/ClosureBanner';
import { QueryState } from '../query/QueryState';
import { Card, Skeleton, SkeletonCards } from '../ui';
import { EmptyDay } from './EmptyDay';
import { GymTimeNote } from './GymTimeNote';
import { SessionCard } from './SessionCard';
import { SessionSummary } from './SessionSummary';

interface DayScheduleProps {
  week: ScheduleWeek;
  discipline?: string | null;
  /** Shows the sessions without booking controls or links. */
  readOnly?: boolean;
}

/** The sessions of the selected day. */
export function DaySchedule({
  week,
  discipline = null,
  readOnly = false,
}: DayScheduleProps): ReactNode {
  const skeleton = (
    <Skeleton>
      <SkeletonCards />
    </Skeleton>
  );
  return (
    <QueryState query={week.query} skeleton={skeleton}>
      {(schedule) => {
        const closure = findClosure(schedule, week.selectedDate);
        // The banner replaces the sessions that the closure cancelled.
        const daySessions = filterSessionsByDate(schedule.items, week.selectedDate).filter(
          ({ state }) => !closure || state !== 'cancelled',
        );
        const sessions = filterSessionsByDiscipline(daySessions, discipline);
        return (
          <>
            {closure && <ClosureBanner closure={closure} />}
            <GymTimeNote sessions={sessions} />
            {sessions.map((session) =>
              readOnly ? (
                <Card key={session.id} accessible>
                  <SessionSummary session={session} />
                </Card>
              ) : (
                <SessionCard key={session.id} session={session} />
              ),
            )}
            {sessions.length === 0 && (
              <EmptyDay week={week} schedule={schedule} discipline={discipline} />
            )}
          </>
        );
      }}
    </QueryState>
  );
}
