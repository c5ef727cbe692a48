import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsGymAdmin } from '../../api/memberships';
import { useSessionBookings } from '../../api/sessionManagement';
import { useSession } from '../../api/sessions';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { BookMemberButton } from '../../components/sessionStaff/BookMemberButton';
import { SessionBookingList } from '../../components/sessionStaff/SessionBookingList';
import { Screen } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/joinDetails';
import { isOpenForBooking } from '../../utils/sessions';

export function SessionBookingsScreen({ route }: RootScreenProps<'SessionBookings'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation('templates');
  const { formatRelativeDay } = useFormatters();
  const { formatSessionName, formatStartTime } = useSessionFormatters();
  const currentTime = useCurrentTime();
  const { data: session } = useSession(sessionId);
  const query = useSessionBookings(sessionId);

  const isAdmin = useIsGymAdmin(session?.gym_id);
  const canEdit = isAdmin && session !== undefined && isOpenForBooking(session, currentTime);
  const subtitle =
    session &&
    joinDetails(
      formatSessionName(session),
      `${formatRelativeDay(session.starts_at, currentTime)} ${formatStartTime(session)}`,
    );

  return (
    <Screen
      layout="list"
      title={t('bookings.title')}
      subtitle={subtitle}
      footer={canEdit && getAccessibleData(query) && <BookMemberButton session={session} />}
    >
      <QueryState query={query}>
        {(bookings) => (
          <SessionBookingList bookings={bookings} canRemove={canEdit} onRefresh={query.refetch} />
        )}
      </QueryState>
    </Screen>
  );
}
