import type { Session } from '../../api/generated';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AddToCalendarRow } from '../calendar/AddToCalendarRow';
import { RowGroup } from '../ui';

interface SessionOptionsProps {
  session: Session;
}

/** A member's secondary actions on a future session. */
export function SessionOptions({ session }: SessionOptionsProps) {
  const { formatInstructor, formatSessionName } = useSessionFormatters();
  return (
    <RowGroup>
      <AddToCalendarRow
        subject={session}
        title={formatSessionName(session)}
        notes={joinDetails(formatInstructor(session), session.room)}
      />
    </RowGroup>
  );
}
