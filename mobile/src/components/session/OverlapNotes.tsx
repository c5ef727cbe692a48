import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyBookings } from '../../api/bookings';
import type { Session } from '../../api/generated';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { findOverlappingBookings } from '../../utils/sessions';
import { Banner } from '../ui';

interface OverlapNotesProps {
  session: Session;
}

/** Names each of the user's bookings that overlaps `session`. */
export function OverlapNotes({ session }: OverlapNotesProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatSessionName, formatSessionTimeRange } = useSessionFormatters();
  const { data: bookedSessions = [] } = useMyBookings('upcoming');

  return findOverlappingBookings(session, bookedSessions).map((overlappingSession) => (
    <Banner
      key={overlappingSession.id}
      tone="warning"
      title={t('session.overlap')}
      message={joinDetails(
        formatSessionTimeRange(overlappingSession),
        formatSessionName(overlappingSession),
      )}
    />
  ));
}
